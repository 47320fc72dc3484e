import type { Estimate } from '@deck/analysis/estimator'
import { findListProblems, listRowSchema, parseJsonLines, type PartialDeck } from '@deck/analysis/evidence'
import type { Catalogue } from '@deck/domain/cards'
import { describeDeckProblem } from '@deck/domain/decks'
import { round } from 'es-toolkit'
import { z } from 'zod'

const DECIMAL_COUNT = 3

/** Throws an error that names the first line that is malformed or has an illegal list. */
export function parsePairs(text: string, catalogue: Catalogue): { a: PartialDeck; b: PartialDeck }[] {
  const deckSchema = listRowSchema
    .transform(({ cards, energy }) => ({ cards, energyTypes: energy }))
    .superRefine((list, context) => {
      const [problem] = findListProblems(list, catalogue)
      if (problem) context.addIssue(describeDeckProblem(problem))
    })
  return parseJsonLines(text, z.object({ a: deckSchema, b: deckSchema }))
}

export function formatPrediction({ value, range }: Estimate): string {
  const toPercentage = (probability: number) => round(100 * probability, DECIMAL_COUNT)
  return JSON.stringify({ winRate: toPercentage(value), range: range.map(toPercentage) })
}
