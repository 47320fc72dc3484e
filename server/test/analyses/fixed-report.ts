import { getArchetypeDeck } from '@deck/domain/meta'
import { bundledMeta } from '../../src/bundled/meta.ts'

/** Bulbasaur, Caterpie, Weedle, Oddish and Paras. */
const SUGGESTED_CARD_IDS = ['A1-001', 'A1-005', 'A1-008', 'A1-011', 'A1-014']

export const legalDeck = getArchetypeDeck(bundledMeta.archetypes[0]!)

const { cardId } = legalDeck.cards[0]!
const finding = {
  code: 'type_weakness',
  parameters: { cards: { cardIds: ['A1-036'] }, type: { types: ['water'] }, fieldShare: 12, winRate: 41 },
}

/** The report that the stand-in engine returns for `legalDeck`. */
export const fixedReport = {
  score: 84,
  grade: 'Platinum',
  winRate: 52.4,
  range: [49, 56],
  basis: {
    matchCount: 0,
    nearestArchetype: null,
    summary: { code: 'basis_simulation', parameters: { gameCount: 9000 } },
  },
  synergies: [],
  weaknesses: [finding],
  recommendations: SUGGESTED_CARD_IDS.map((add) => ({
    kind: 'improvement',
    changes: [{ remove: cardId, add }],
    energyTypes: null,
    gain: 2.1,
    gainRange: [1, 3.2],
    reasons: [finding],
  })),
  matchups: bundledMeta.archetypes.map(({ id, name, tier, energyTypes }) => ({
    archetypeId: id,
    name,
    tier,
    energyTypes,
    winRate: 55,
    range: [50, 60],
    summary: finding,
  })),
  setup: null,
  featuredCardIds: [cardId],
  unsimulatedCardIds: [],
  gameCount: 9000,
  seed: 1,
  engineVersion: 'fixed',
  dataVersion: 'fixed',
}
