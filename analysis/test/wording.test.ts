import { describeFinding, describeRecommendation, formatFinding } from '@deck/domain/analyses'
import { expect, test } from '@jest/globals'
import { createEnglishLocale } from '../src/english-locale.ts'
import { BLASTOISE, catalogue, createEdit, POKE_BALL, REPEL, X_SPEED } from './support/fixtures.ts'

const locale = createEnglishLocale(catalogue)
const deadCard = { code: 'dead_card', parameters: { card: { cardIds: [REPEL] }, deadRate: 71 } }
const improvement = { kind: 'improvement', gain: 2, gainRange: [0.5, 3.5], reasons: [deadCard] }

test('a finding is worded with its card names and numbers', () => {
  expect(describeFinding(deadCard, locale)).toBe(
    'Repel sits in your hand: Repel goes unplayed in 71% of the games in which you draw it.',
  )
})

test('card names come from the locale', () => {
  expect(formatFinding(deadCard, { ...locale, getCardName: () => 'Schutz' }).title).toBe('Schutz sits in your hand')
})

test('a swap counts repeated cards and joins different ones', () => {
  const swap = { ...improvement, ...createEdit([BLASTOISE, X_SPEED], [BLASTOISE, POKE_BALL]) }
  expect(describeRecommendation(swap, locale)).toContain(
    'Swap 2 Blastoise for X Speed and Poké Ball: +2.0 points (likely +0.5 to +3.5).',
  )
})

test('an energy change names the new types', () => {
  const change = { ...improvement, changes: [], energyTypes: ['fire', 'lightning'] }
  expect(describeRecommendation(change, locale)).toMatch(/^Change the energy to Fire and Lightning: /)
})

test('a trade-off is labelled as one', () => {
  const tradeOff = {
    ...improvement,
    ...createEdit([REPEL, X_SPEED]),
    kind: 'trade_off',
    gain: 0.2,
    gainRange: [-1, 1.4],
  }
  expect(describeRecommendation(tradeOff, locale)).toContain(
    'Trade-off. Swap Repel for X Speed: +0.2 points overall (likely -1.0 to +1.4).',
  )
})

test('a swap between cards of one name gives their ids', () => {
  const swap = { ...improvement, ...createEdit(['A1-033', 'B2b-007']) }
  expect(describeRecommendation(swap, locale)).toContain('Swap Charmander (A1-033) for Charmander (B2b-007)')
})
