import meta from '@deck/data/meta.json'
import { getArchetypeDeck } from '@deck/domain/meta'

export const DECK_ID = '00000000-0000-4000-8000-000000000002'
export const ANALYSIS_ID = '00000000-0000-4000-8000-000000000003'
const TIMESTAMP = '2027-01-08T12:00:00.000Z'

const [archetype] = meta.archetypes
const deck = getArchetypeDeck(archetype)
const unknownFinding = { code: 'from_a_newer_server', parameters: { card: { cardIds: ['Z9-001'] } } }
const result = {
  score: 84,
  grade: 'Platinum',
  winRate: 52.4,
  range: [49, 56],
  basis: { summary: { code: 'basis_simulation', parameters: { gameCount: 9000 } } },
  synergies: ['English text from the server'],
  synergyFindings: [unknownFinding],
  weaknesses: [],
  weaknessFindings: [],
  recommendations: [
    {
      kind: 'improvement',
      text: 'Swap',
      changes: [{ remove: deck.cards[0].cardId, add: 'A1-001' }],
      energyTypes: null,
      gain: 2.1,
      gainRange: [1, 3.2],
      reasons: [unknownFinding],
    },
  ],
  matchups: [{ ...archetype, archetypeId: archetype.id, summary: unknownFinding }],
  setup: { cardId: 'A1-036', cost: ['fire'], readyByTurn: [0, 14, 48] },
  unsimulatedCardIds: ['A1-036'],
  gameCount: 9000,
}
export const baseAnalysis = {
  id: ANALYSIS_ID,
  deckId: DECK_ID,
  deckName: 'Test deck',
  deck,
  tierAtRun: 'free',
  createdAt: TIMESTAMP,
}
export const doneAnalysis = { ...baseAnalysis, status: 'done', result }

export const DECKS_REPLY = {
  decks: [{ ...deck, id: DECK_ID, name: 'Test deck', revision: 1, updatedAt: TIMESTAMP }],
  deletedIds: [],
  revision: 1,
}

export function createOverview(usedCount) {
  return { quota: { usedCount, resetsAt: '2099-01-01T00:00:00.000Z' }, latest: [], pending: [] }
}
