import catalogueData from '@deck/data/catalogue.json' with { type: 'json' }
import metaData from '@deck/data/meta.json' with { type: 'json' }
import { applyDeckEdit } from '@deck/domain/analyses'
import { createCatalogue } from '@deck/domain/cards'
import { getArchetypeDeck } from '@deck/domain/meta'

export const catalogue = createCatalogue(catalogueData)
export const meta = metaData

export const BLASTOISE = 'A1-055'
export const CHARMANDER = 'B2b-007'
export const CHARMELEON = 'B2b-008'
export const POKE_BALL = 'P-A-005'
export const PROFESSORS_RESEARCH = 'P-A-007'
export const REPEL = 'A3a-064'
export const X_SPEED = 'P-A-002'

export const charizardArchetype = meta.archetypes.find(({ name }) => name === 'Mega Charizard Y ex / Entei ex')
export const charizardDeck = getArchetypeDeck(charizardArchetype)

/** Two copies each of the Bulbasaur, Weedle and Rattata lines, Poké Ball and Professor's Research. */
export const starterDeck = {
  cards: [
    'A1-001',
    'A1-002',
    'A1-003',
    'A1-008',
    'A1-009',
    'A1-010',
    'A1-189',
    'A1-190',
    POKE_BALL,
    PROFESSORS_RESEARCH,
  ].map((cardId) => ({ cardId, count: 2 })),
  energyTypes: ['grass'],
}

export function createEdit(...swaps) {
  return { changes: swaps.map(([remove, add]) => ({ remove, add })), energyTypes: null }
}

export function swapCards(deck, ...swaps) {
  return applyDeckEdit(deck, createEdit(...swaps), catalogue)
}

export const strandedDeck = swapCards(charizardDeck, [PROFESSORS_RESEARCH, BLASTOISE], [PROFESSORS_RESEARCH, BLASTOISE])
