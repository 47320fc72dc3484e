import { listCardsNamed } from '@deck/domain/hints'
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals'
import { createGamePool } from '../src/pool/index.ts'
import { passesDirectionCheck } from '../src/swaps/confirm.ts'
import { createEditPlanner } from '../src/swaps/edit-planner.ts'
import { createShortlist } from '../src/swaps/shortlist.ts'
import { revertsTechSwap } from '../src/swaps/tech-cards.ts'
import {
  catalogue,
  charizardDeck,
  CHARMANDER,
  createEdit,
  POKE_BALL,
  PROFESSORS_RESEARCH,
  REPEL,
  starterDeck,
  swapCards,
} from './support/fixtures.ts'
import { createStudy } from './support/small-analysis.ts'

const BULBASAUR_LINE = ['A1-001', 'A1-002', 'A1-003']
const WEEDLE_LINE = ['A1-008', 'A1-009', 'A1-010']
const RARE_CANDY = 'A3-144'
const SABRINA = 'A1-225'

const pool = createGamePool({ threadCount: 1 })
afterAll(() => pool.close())

const getIdOf = (name) => listCardsNamed(name, catalogue)[0].id
const listRemovedIds = ({ changes }) => changes.map(({ remove }) => remove).sort()
const listAddedCards = ({ changes }) => changes.map(({ add }) => catalogue.findCard(add))

async function shortlistEdits(deck) {
  return createShortlist(createEditPlanner(await createStudy(pool, deck)), Infinity)
}

function createDeck(energyType, pokemonNames) {
  const trainerNames = [
    "Professor's Research",
    'Poké Ball',
    'Potion',
    'X Speed',
    'Sabrina',
    'Giovanni',
    'Red Card',
    'Leaf',
  ]
  const cards = [...pokemonNames, ...trainerNames].slice(0, 10).map((name) => ({ cardId: getIdOf(name), count: 2 }))
  return { cards, energyTypes: [energyType] }
}

describe('the shortlist of a tier list', () => {
  let removedIds
  beforeAll(async () => {
    const edits = await shortlistEdits(charizardDeck)
    removedIds = edits.filter(({ addition }) => !addition.replacedCards).flatMap(listRemovedIds)
  })

  test.each([
    ['a needed Basic', CHARMANDER],
    ['a key Pokémon', getIdOf('Entei ex')],
    ['Poké Ball', POKE_BALL],
    ["Professor's Research", PROFESSORS_RESEARCH],
  ])('does not remove %s', (_, cardId) => {
    expect(removedIds).not.toContain(cardId)
  })
})

test('a weak evolution line is replaced as a whole', async () => {
  const removals = (await shortlistEdits(starterDeck)).map((edit) => String(listRemovedIds(edit)))
  const lineRemovals = [BULBASAUR_LINE, WEEDLE_LINE].map((line) => String([...line, ...line].sort()))
  expect(lineRemovals.some((removal) => removals.includes(removal))).toBe(true)
})

test('Rare Candy is offered to a deck without a Stage 2 only together with one', async () => {
  const additions = (await shortlistEdits(createDeck('fire', ['Charmander', 'Moltres ex']))).map(listAddedCards)
  const withRareCandy = additions.filter((cards) => cards.some(({ id }) => id === RARE_CANDY))
  expect(new Set(withRareCandy.map((cards) => cards.some(({ stage }) => stage === 'stage2')))).toEqual(new Set([true]))
})

test('a Supporter that no tournament list plays is offered to the deck that it names', async () => {
  const edits = await shortlistEdits(createDeck('fire', ['Vulpix', 'Ninetales']))
  expect(edits.flatMap(listAddedCards).map(({ name }) => name)).toContain('Blaine')
})

test('the direction check passes an edit and rejects its inverse', async () => {
  const changeEnergy = async (from, to) => {
    const study = await createStudy(pool, { ...charizardDeck, energyTypes: from })
    return passesDirectionCheck(study, { changes: [], energyTypes: to })
  }
  const mixedTypes = ['fire', 'grass', 'water']
  expect([await changeEnergy(mixedTypes, ['fire']), await changeEnergy(['fire'], mixedTypes)]).toEqual([true, false])
})

test('a trade-off on a tier list is not reverted', async () => {
  const study = await createStudy(pool, swapCards(charizardDeck, [REPEL, SABRINA]))
  expect(revertsTechSwap(study, createEdit([SABRINA, REPEL]))).toBe(true)
})
