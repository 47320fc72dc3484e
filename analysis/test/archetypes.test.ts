import { afterAll, describe, expect, test } from '@jest/globals'
import { addStrategies, buildTierList, summarizeFormat } from '../src/archetypes/index.ts'
import { createGamePool } from '../src/pool/index.ts'
import { catalogue, meta } from './support/fixtures.ts'

const findArchetype = (name) => meta.archetypes.find((archetype) => archetype.name === name)
const createList = ({ decklist, energyTypes }) => ({ archetype: 'label', cards: decklist, energyTypes })
const getCardName = (cardId) => catalogue.findCard(cardId).name

function replaceCard(list, cardName, cardId) {
  const cards = list.cards.map((entry) => (getCardName(entry.cardId) === cardName ? { ...entry, cardId } : entry))
  return { ...list, cards }
}

const lucarioArchetype = findArchetype('Mega Lucario ex / Lucario')
const lucario = createList(lucarioArchetype)
const magnezone = createList(findArchetype('Magnezone / Miraidon ex'))
const lopunny = createList(findArchetype('Lopunny / Raboot'))
const POTION_ID = 'P-A-001'

/** Each element is `count` first-round matches that `winner` wins against `loser`. */
function createResults(...series) {
  return {
    lists: series.flatMap(({ winner, loser = lopunny }) => [winner, loser]),
    matches: series.flatMap(({ count = 1, date = '2027-01-01' }, index) =>
      Array(count).fill({ event: date, date, round: 1, a: 2 * index, b: 2 * index + 1, winner: 'a', bestOf: 1 }),
    ),
    records: [],
    matchups: [],
  }
}

function summarizeWinners(...series) {
  return summarizeFormat(createResults(...series), catalogue).archetypes.filter(({ wins }) => wins > 0)
}

describe('summarizeFormat', () => {
  test('merges near-identical lists with different labels', () => {
    const similarList = { ...createList(findArchetype('Miraidon ex / Zeraora')), archetype: 'other label' }
    expect(summarizeWinners({ winner: magnezone }, { winner: similarList })).toMatchObject([{ wins: 2, share: 50 }])
  })

  test('merges lists that differ in their Magnezone', () => {
    expect(
      summarizeWinners({ winner: magnezone }, { winner: replaceCard(magnezone, 'Magnezone', 'A2-053') }),
    ).toHaveLength(1)
  })

  test('separates different Pokémon with one label', () => {
    expect(summarizeWinners({ winner: magnezone }, { winner: lucario })).toHaveLength(2)
  })

  test('takes the most entered list as the usual list', () => {
    const [summary] = summarizeWinners(
      { winner: replaceCard(lucario, 'Korrina', POTION_ID) },
      { winner: lucario, count: 3 },
    )
    expect(summary.decklist).toEqual(lucario.cards)
  })

  test('lists a card that only some entries play as flexible', () => {
    const [summary] = summarizeWinners(
      { winner: replaceCard(lucario, 'Korrina', POTION_ID) },
      { winner: lucario, count: 3 },
    )
    expect(summary.flexibleCards.map(({ cardId, share }) => [getCardName(cardId), share])).toEqual([
      ['Korrina', 75],
      ['Potion', 25],
    ])
  })

  test('infers the undeclared energy of a Dragon deck from its attack costs', () => {
    const dragons = { ...createList(findArchetype('Giratina ex / Dragonair')), energyTypes: null }
    expect(summarizeWinners({ winner: dragons })[0].energyTypes).toEqual(['grass', 'psychic'])
  })

  test('ignores a list with an unknown card', () => {
    expect(summarizeWinners({ winner: replaceCard(lucario, 'Korrina', 'Z9-001') })).toEqual([])
  })

  test('counts a list that plays several rounds as one entry', () => {
    const results = createResults({ winner: lucario })
    results.matches.push({ ...results.matches[0], round: 2 })
    expect(summarizeFormat(results, catalogue).entryCount).toBe(2)
  })

  test.each([
    { recentCount: 60, expected: { previousShare: 10, recentShare: 30 } },
    { recentCount: 24, expected: null },
  ])('20 entries of 200, then $recentCount, give the trend $expected', ({ recentCount, expected }) => {
    const summaries = summarizeWinners(
      { winner: lucario, count: 20 },
      { winner: magnezone, count: 80 },
      { winner: lucario, count: recentCount, date: '2027-01-09' },
      { winner: magnezone, count: 100 - recentCount, date: '2027-01-09' },
    )
    expect(summaries.find(({ name }) => name.includes('Lucario')).trend).toEqual(expected)
  })
})

describe('the tier list', () => {
  const TIMEOUT_MS = 60_000
  const gamePool = createGamePool({ threadCount: 1 })
  afterAll(() => gamePool.close())

  const createSettledResults = (winner) =>
    createResults({ winner, count: 1500 }, { winner, count: 1500, date: '2027-01-07' })

  test('a week of results is not early and plays no game', async () => {
    expect(await buildTierList({ catalogue, results: createSettledResults(lucario) })).toMatchObject({ isEarly: false })
  })

  test('a known strategy is dropped when the list loses a card that it names', async () => {
    const results = createSettledResults(replaceCard(lucario, 'Korrina', POTION_ID))
    const { archetypes } = await buildTierList({
      catalogue,
      results,
      knownArchetypes: [{ ...lucarioArchetype, state: 'unedited' }],
    })
    expect(archetypes[0]).toMatchObject({ id: lucarioArchetype.id, strategy: '' })
  })

  test(
    "an early list ranks the previous format's leader above one win, without its old record",
    async () => {
      const previousLeader = { ...findArchetype('Hoopa ex / Mega Absol ex'), wins: 7000, losses: 3000 }
      const results = createResults({ winner: lucario })
      const { isEarly, archetypes } = await buildTierList({
        catalogue,
        gamePool,
        results,
        previousArchetypes: [previousLeader],
      })
      expect(isEarly).toBe(true)
      expect(archetypes[0]).toMatchObject({ name: previousLeader.name, matchCount: 0, share: 0 })
    },
    TIMEOUT_MS,
  )

  test(
    'a generated strategy names the main attacker and its attack',
    async () => {
      const [{ strategy }] = await addStrategies([{ ...lucarioArchetype, strategy: '' }], { catalogue, gamePool })
      const { name, attacks } = catalogue.findCard(lucarioArchetype.keyCardIds[0])
      expect(strategy).toContain(`${name} is the main attacker`)
      expect(strategy).toContain(attacks[0].name)
    },
    TIMEOUT_MS,
  )
})
