import { randomBytes } from 'node:crypto'
import { getSetCode } from '@deck/domain/cards'
import { bundledCatalogue } from '../../src/bundled/catalogue.ts'
import { bundledMeta } from '../../src/bundled/meta.ts'

const ROUND_COUNT = 5
const PLAYER_COUNT = 48
export const MATCH_COUNT = (ROUND_COUNT * PLAYER_COUNT) / 2

export const findBundledArchetype = (name) => bundledMeta.archetypes.find((archetype) => archetype.name === name)

/** Strongest first: a deck beats every later one. */
export const ARCHETYPES = [
  'Mega Lucario ex / Lucario',
  'Magnezone / Miraidon ex',
  'Vespiquen ex / Shuckle ex',
  'Lopunny / Raboot',
].map(findBundledArchetype)

function createDecklist({ decklist, energyTypes }) {
  const lines = decklist.map(({ cardId, count }) => ({
    count,
    set: getSetCode(cardId),
    number: String(Number(cardId.slice(-3))),
    name: bundledCatalogue.findCard(cardId)?.name ?? 'Unreleased card',
  }))
  const isTrainer = (index) => bundledCatalogue.findCard(decklist[index].cardId)?.type === 'trainer'
  return {
    pokemon: lines.filter((_, index) => !isTrainer(index)),
    trainer: lines.filter((_, index) => isTrainer(index)),
    energy: energyTypes.map((type) => type[0].toUpperCase() + type.slice(1)),
  }
}

/** Invents a finished Swiss event in the API's shapes. `details` overrides fields of the details response. */
export function createEvent({ date = '2027-01-05T18:00:00.000Z', decks = ARCHETYPES, details = {} } = {}) {
  const standings = Array.from({ length: PLAYER_COUNT }, (_, index) => ({
    player: `handle${index}`,
    name: `Real Name ${index}`,
    country: null,
    placing: index + 1,
    drop: null,
    deck: {},
    decklist: createDecklist(decks[index % decks.length]),
  }))
  const tableCount = PLAYER_COUNT / 2
  const pairings = Array.from({ length: MATCH_COUNT }, (_, index) => {
    const round = Math.floor(index / tableCount) + 1
    const first = index % tableCount
    const second = tableCount + ((first + round) % tableCount)
    const winner = first % decks.length <= second % decks.length ? first : second
    return {
      phase: 1,
      round,
      table: first + 1,
      player1: `handle${first}`,
      player2: `handle${second}`,
      winner: `handle${winner}`,
    }
  })
  return {
    standings,
    pairings,
    details: {
      id: randomBytes(12).toString('hex'),
      game: 'POCKET',
      format: null,
      name: "Real Name's Weekly",
      date,
      players: PLAYER_COUNT,
      organizer: { id: 1, name: 'Real Name' },
      decklists: true,
      isPublic: true,
      isOnline: true,
      phases: [{ phase: 1, type: 'SWISS', rounds: ROUND_COUNT, mode: 'BO3' }],
      ...details,
    },
  }
}
