import type { Catalogue } from '@deck/domain/cards'
import { createEffectMatcher } from '@deck/sim/cards'
import { addMissingTranslations } from './add-missing-translations.ts'
import type { CatalogueRows } from './catalogue-diff.ts'
import { convertExpansions, isBasePrinting } from './convert-expansions.ts'
import type { ExpansionSource, SourcePrinting } from './expansion-file.ts'

const MAX_REPORTED_PROBLEMS = 10

/** An import that was refused as a whole. */
export class ImportError extends Error {
  constructor(problems: string[]) {
    const omittedCount = problems.length - MAX_REPORTED_PROBLEMS
    const suffix = omittedCount > 0 ? `; and ${omittedCount} more` : ''
    super(`Nothing was imported. ${problems.slice(0, MAX_REPORTED_PROBLEMS).join('; ')}${suffix}`)
  }
}

/** A file can present a stored card as new, as when a set reprints a promo. Such printings join the stored card. */
function linkToStoredCards(printings: SourcePrinting[], catalogue: Catalogue): SourcePrinting[] {
  const importedIds = new Set(printings.map(({ id }) => id))
  const storedCards = new Map(
    catalogue.cards.filter(({ id }) => !importedIds.has(id)).map((card) => [card.deckBuilderNr, card]),
  )
  return printings.map((printing) => {
    const storedCard = storedCards.get(printing.deckBuilderNr)
    return storedCard?.name === printing.name ? { ...printing, baseId: storedCard.id } : printing
  })
}

function findReferenceProblems({ expansions, printings }: ExpansionSource, catalogue: Catalogue): string[] {
  const importedById = new Map(printings.map((printing) => [printing.id, printing]))
  const cards = [...printings.filter(isBasePrinting), ...catalogue.cards.filter(({ id }) => !importedById.has(id))]
  const cardsByNumber = new Map(cards.map((card) => [card.deckBuilderNr, card]))
  const cardNames = new Set(cards.map(({ name }) => name))
  const problems: string[] = []

  for (const { code, cardCount } of expansions) {
    const printingCount = printings.filter(({ setCode }) => setCode === code).length
    if (cardCount !== undefined && cardCount !== printingCount)
      problems.push(`${code}: cardCount is ${cardCount}, but the files have ${printingCount} printings`)
  }
  for (const printing of printings) {
    const { id, baseId, evolvesFrom, deckBuilderNr } = printing
    const baseCard = importedById.get(baseId) ?? catalogue.findCard(baseId)
    if (importedById.get(id) !== printing) problems.push(`${id}: duplicate id`)
    if (!baseCard) problems.push(`${id}: baseId ${baseId} is neither imported nor stored`)
    else if (baseCard.deckBuilderNr !== deckBuilderNr)
      problems.push(`${id}: deckBuilderNr differs from that of ${baseId}`)
    if (!isBasePrinting(printing)) continue

    const numberOwnerId = cardsByNumber.get(deckBuilderNr)?.id
    if (numberOwnerId !== id) problems.push(`${id}: deckBuilderNr ${deckBuilderNr} belongs to ${numberOwnerId}`)
    if (evolvesFrom && !cardNames.has(evolvesFrom))
      problems.push(`${id}: no card is named "${evolvesFrom}" (evolvesFrom)`)
  }
  return problems
}

/** Validates `source` against `catalogue` and converts it. An effect without a script keeps its printed text. */
export function prepareImport({ expansions, printings }: ExpansionSource, catalogue: Catalogue): CatalogueRows {
  const source = { expansions, printings: linkToStoredCards(printings, catalogue) }
  const problems = findReferenceProblems(source, catalogue)
  if (problems.length > 0) throw new ImportError(problems)

  const matchEffect = createEffectMatcher([...catalogue.cards, ...printings].map(({ name }) => name))
  const rows = convertExpansions(source, (printedEffect) => {
    const effect = matchEffect(printedEffect)
    return effect.script ? effect : { ...effect, description: printedEffect.text }
  })
  return { ...rows, cards: addMissingTranslations(rows.cards, catalogue.cards) }
}
