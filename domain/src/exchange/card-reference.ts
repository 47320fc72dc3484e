import { findCardsByName, formatPrintingId, getTextKey, type Catalogue, type Printing } from '../cards/index.ts'
import { memoizeByCatalogue } from '../cards/memoize-by-catalogue.ts'

/** The parts of one list item, such as `2 Poké Ball P-A 5`. */
export interface CardReference {
  /** Null when the item states no count. */
  count: number | null
  /** Empty when the item has only an id. */
  name: string
  id: { text: string; setCode: string; printingId: string } | null
}

const SET_AND_NUMBER = /(?<![\p{L}\d])((?:promo|p)[- ]?[a-z]|[a-z]{1,4}\d{0,2}[a-z]?)[\s\-–#/_]+(\d{1,4})(?![\dx])/giu
const ID_ALONE = /^(.{1,16})[\s\p{Pd}#/_](\d{1,4})$/u
const POCKET_SET_CODE = /^([a-z]{1,2}\d{1,2}[a-z]?|(promo|p)-[a-z])$/i
const PAPER_SET_CODE = /^(?!EX$)[A-Z]{2,4}$/

const EXPLICIT_COUNT_PATTERNS = [
  /^(?<count>\d{1,3}) ?[x*](?: |$)(?<name>.*)$/i,
  /^(?<count>\d{1,3})(?:[ :]|$)(?<name>.*)$/,
  /^x ?(?<count>\d{1,3})(?: |$)(?<name>.*)$/i,
  /^(?<name>.*)[ (][x*] ?(?<count>\d{1,3})\)?$/i,
]
/** These also match ordinary sentences, so they apply only if the remainder is a card name. */
const LOOSE_COUNT_PATTERNS = [
  /^(?<count>\d{1,2})(?<name>.*)$/,
  /^(?<count>\d{1,2})x(?<name>.*)$/i,
  /^(?<name>.*)x(?<count>\d{1,2})$/i,
  /^(?<name>.*)(?<![\d#])(?<count>\d)[x枚장張]?[)\]]?$/i,
]

/** Set codes of the paper card game, such as `SSP`, have no digit. */
export function isPaperSetCode(setCode: string): boolean {
  return PAPER_SET_CODE.test(setCode)
}

function getSetKey(setCode: string): string {
  return getTextKey(setCode).replace(/^promo/, 'p')
}

const getSetCodesByKey = memoizeByCatalogue(
  (catalogue) => new Map(catalogue.expansions.map(({ code }) => [getSetKey(code), code])),
)

/** Finds the printing for any spelling of an id alone, such as `A1-1` or `PROMO-A-007`. */
export function findPrintingByText(idText: string, catalogue: Catalogue): Printing | undefined {
  const [, writtenSetCode = '', number] = ID_ALONE.exec(idText) ?? []
  const setCode = getSetCodesByKey(catalogue).get(getSetKey(writtenSetCode))
  return setCode ? catalogue.findPrinting(formatPrintingId(setCode, Number(number))) : undefined
}

function trimName(name: string): string {
  return name.replace(/[([] *[)\]]/g, '').replace(/^[\s|:-]+|[\s|:-]+$/g, '')
}

function matchCountPatterns(text: string, patterns: RegExp[]) {
  return patterns.flatMap((pattern) => {
    const groups = pattern.exec(text)?.groups
    return groups ? [{ count: Number(groups.count), name: trimName(groups.name ?? '') }] : []
  })
}

/** Prefers the split that leaves a card name, because names such as `X Speed` and `Porygon2` resemble counts. */
function splitCountAndName(text: string, catalogue: Catalogue): Omit<CardReference, 'id'> {
  const withoutCount = { count: null, name: trimName(text) }
  const explicitSplits = matchCountPatterns(withoutCount.name, EXPLICIT_COUNT_PATTERNS)
  const splits = [withoutCount, ...explicitSplits, ...matchCountPatterns(withoutCount.name, LOOSE_COUNT_PATTERNS)]
  return splits.find(({ name }) => findCardsByName(name, catalogue).length > 0) ?? explicitSplits[0] ?? withoutCount
}

export function parseCardReference(text: string, catalogue: Catalogue): CardReference {
  const referencesWithId = [...text.matchAll(SET_AND_NUMBER)].map(([idText, writtenSetCode = '', number]) => {
    const setCode = getSetCodesByKey(catalogue).get(getSetKey(writtenSetCode)) ?? writtenSetCode
    return {
      ...splitCountAndName(text.replace(idText, ''), catalogue),
      id: { text: idText, setCode, printingId: formatPrintingId(setCode, Number(number)) },
    }
  })
  const [withKnownSet, ...others] = referencesWithId.filter(({ id }) => catalogue.findExpansion(id.setCode))
  const hasSeveralIds = others.some(({ id }) => id.printingId !== withKnownSet?.id.printingId)
  if (withKnownSet && !hasSeveralIds) return withKnownSet

  const withoutId = { ...splitCountAndName(text, catalogue), id: null }
  if (hasSeveralIds || findCardsByName(withoutId.name, catalogue).length > 0) return withoutId

  const withUnknownSet = referencesWithId.find(
    ({ id, count }) => POCKET_SET_CODE.test(id.setCode) || (count !== null && isPaperSetCode(id.setCode)),
  )
  return withUnknownSet ?? withoutId
}
