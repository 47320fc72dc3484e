import {
  findCardsByName,
  formatPrintingId,
  getTextKey,
  memoizeByCatalogue,
  type Catalogue,
  type Printing,
} from '../cards/index.ts'

interface WrittenId {
  text: string
  setCode: string
  printingId: string
}

/** The parts of one list item, such as `2 Poké Ball P-A 5`. */
export interface CardReference {
  /** Null when the item states no count. */
  count: number | null
  /** Empty when the item has only an id. */
  name: string
  id: WrittenId | null
  /** The expansion of an item that states no card number, as in `Eevee (Eevee Grove)`. */
  setCode?: string
}

const SET_AND_NUMBER = /(?<![\p{L}\d])((?:promo|p)[- ]?[a-z]|[a-z]{1,4}\d{0,2}[a-z]?)[\s\-–#/_]+(\d{1,4})(?![\dx])/giu
const ID_ALONE = /^(.{1,16})[\s\p{Pd}#/_](\d{1,4})$/u
/** One digit without `#` may be a count, so it is not taken as a card number. */
const TRAILING_CARD_NUMBER = /^(?<prefix>.+?)(?:[ #]+(?<number>\d{2,4}|(?<=#)\d)[)\]]?)?$/
const POCKET_SET_CODE = /^([a-z]{1,2}\d{1,2}[a-z]?|(promo|p)-[a-z])$/i
const PAPER_SET_CODE = /^(?!EX$)[A-Z]{2,4}$/

const EXPLICIT_COUNT_PATTERNS = [
  /^(?<count>\d{1,3}) ?[x*](?: |$)(?<name>.*)$/i,
  /^(?<count>\d{1,3})(?:[ :]|$)(?<name>.*)$/,
  /^x ?(?<count>\d{1,3})(?: |$)(?<name>.*)$/i,
  /^(?<name>.*)[ (][x*] ?(?<count>\d{1,3})\)?$/i,
  /^\((?<count>\d)\)$/,
]
/** These also match ordinary sentences, so they apply only if the remainder is a card name. */
const LOOSE_COUNT_PATTERNS = [
  /^[([]?(?<count>\d{1,2})(?<name>.*)$/,
  /^[([]?(?<count>\d{1,2})(?:x| cop(?:y|ies) of)(?<name>.*)$/i,
  /^(?<name>.*)x(?<count>\d{1,2})$/i,
  /^(?<name>.*)(?<![\d#])(?<count>\d)(?:[x枚장張]| cop(?:y|ies))?[)\]]?$/i,
]

/** Set codes of the paper card game, such as `SSP`, have no digit. */
export function isPaperSetCode(setCode: string): boolean {
  return PAPER_SET_CODE.test(setCode)
}

function getSetKey(setCode: string): string {
  return getTextKey(setCode).replace('promo', 'p')
}

const getSetCodesByKey = memoizeByCatalogue(
  ({ expansions }) =>
    new Map(expansions.flatMap(({ code, name }) => [name, code].map((text) => [getSetKey(text), code]))),
)

/** Finds the printing for any spelling of an id alone, such as `A1-1` or `PROMO-A-007`. */
export function findPrintingByText(idText: string, catalogue: Catalogue): Printing | undefined {
  const [, writtenSetCode = '', number] = ID_ALONE.exec(idText) ?? []
  const setCode = findSetCode(writtenSetCode, catalogue)
  return setCode ? catalogue.findPrinting(formatPrintingId(setCode, Number(number))) : undefined
}

/** Returns the code for any spelling of a set's code or name, such as `P-A` for `promo-a`. */
export function findSetCode(text: string, catalogue: Catalogue): string | undefined {
  return getSetCodesByKey(catalogue).get(getSetKey(text))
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
  const hasCardName = ({ name }: { name: string }) => findCardsByName(name, catalogue).length > 0
  return (
    explicitSplits.find(hasCardName) ??
    [withoutCount, ...matchCountPatterns(withoutCount.name, LOOSE_COUNT_PATTERNS)].find(hasCardName) ??
    explicitSplits[0] ??
    withoutCount
  )
}

function listWrittenIds(text: string, catalogue: Catalogue): WrittenId[] {
  return [...text.matchAll(SET_AND_NUMBER)].map(([idText, writtenSetCode = '', number]) => {
    const setCode = findSetCode(writtenSetCode, catalogue) ?? writtenSetCode
    return { text: idText, setCode, printingId: formatPrintingId(setCode, Number(number)) }
  })
}

function parseNameAndId(text: string, catalogue: Catalogue): CardReference {
  if (!/\d/.test(text)) return { count: null, name: trimName(text), id: null }
  const ids = listWrittenIds(text, catalogue)
  const splitAroundId = (id: WrittenId) => ({ ...splitCountAndName(text.replace(id.text, ''), catalogue), id })
  const [knownSetId, ...otherIds] = ids.filter(({ setCode }) => catalogue.findExpansion(setCode))
  const hasSeveralIds = otherIds.some(({ printingId }) => printingId !== knownSetId?.printingId)
  if (knownSetId && !hasSeveralIds) return splitAroundId(knownSetId)

  const withoutId = { ...splitCountAndName(text, catalogue), id: null }
  if (ids.length === 0 || hasSeveralIds || findCardsByName(withoutId.name, catalogue).length > 0) return withoutId

  const withUnknownSet = ids
    .map(splitAroundId)
    .find(({ id, count }) => POCKET_SET_CODE.test(id.setCode) || (count !== null && isPaperSetCode(id.setCode)))
  return withUnknownSet ?? withoutId
}

function endsWithExpansion(text: string, catalogue: Catalogue): boolean {
  const textKey = getSetKey(text)
  return [...getSetCodesByKey(catalogue).keys()].some((setKey) => textKey.endsWith(setKey))
}

/** Parses a card name that precedes its expansion, as in `2 Eevee (A1)` or `Eevee - Genetic Apex #206 x2`. */
function parseNameAndExpansion({ count, name: text }: CardReference, catalogue: Catalogue): CardReference | null {
  const { prefix = '', number } = TRAILING_CARD_NUMBER.exec(text)?.groups ?? {}
  // This one comparison excludes most remarks, which is cheaper than trying each split.
  if (!endsWithExpansion(prefix, catalogue)) return null
  const words = prefix.split(' ')
  for (let nameLength = words.length - 1; nameLength > 0; nameLength--) {
    const name = trimName(words.slice(0, nameLength).join(' '))
    const setCode = findSetCode(words.slice(nameLength).join(' '), catalogue)
    if (!setCode || findCardsByName(name, catalogue).length === 0) continue
    if (!number) return { count, name, id: null, setCode }
    const printingId = formatPrintingId(setCode, Number(number))
    return { count, name, id: { text: printingId, setCode, printingId } }
  }
  return null
}

export function parseCardReference(text: string, catalogue: Catalogue): CardReference {
  const reference = parseNameAndId(text, catalogue)
  if (reference.id || findCardsByName(reference.name, catalogue).length > 0) return reference
  return parseNameAndExpansion(reference, catalogue) ?? reference
}
