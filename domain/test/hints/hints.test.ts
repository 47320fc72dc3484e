import metaData from '@deck/data/meta.json' with { type: 'json' }
import { describe, expect, test } from '@jest/globals'
import fc from 'fast-check'
import { findDeckHints, getLoneBasicProbability, getOpeningProbability } from '../../src/hints/index.ts'
import { getArchetypeDeck } from '../../src/meta/index.ts'
import { catalogue, createEntries } from '../support/catalogue.ts'

const CHARMANDER = 'A1-033'
const CHARMELEON = 'A1-034'
const CHARIZARD_EX = 'A1-036'
const EEVEE_EX = 'A3b-056'
const FROAKIE = 'A1-087'
const GRENINJA = 'A1-089'
const HELIX_FOSSIL = 'A1-216'
const MAGNEMITE = 'A1-097'
const MAGNETON = 'A1-098'
const MAGNEZONE = 'A2-053'
const POKE_BALL = 'P-A-005'
const POTION = 'P-A-001'
const RARE_CANDY = 'A3-144'
const VAPOREON = 'A1-080'

function findHints(countsByCardId, energyTypes = ['fire']) {
  return findDeckHints({ cards: createEntries(countsByCardId), energyTypes }, metaData.archetypes, catalogue)
}

const listCodes = (findings) => findings.map(({ code }) => code)

describe('warnings', () => {
  test.each([
    ['a Stage 1 without its Basic', { [CHARMELEON]: 2 }, 'missing_stage'],
    ['a Stage 2 without its Stage 1', { [CHARMANDER]: 2, [CHARIZARD_EX]: 2 }, 'missing_stage_1'],
    ['Rare Candy without a Stage 2', { [CHARMANDER]: 2, [RARE_CANDY]: 1 }, 'missing_stage_2'],
    ['a Fossil without an Evolution', { [HELIX_FOSSIL]: 1 }, 'missing_evolution'],
    ['an attacker of another type', { [EEVEE_EX]: 1, [VAPOREON]: 1 }, 'missing_energy'],
  ])('%s is reported', (_, cards, expectedCode) => {
    expect(listCodes(findHints(cards).warnings)).toEqual([expectedCode])
  })

  test('Rare Candy replaces the Stage 1', () => {
    expect(findHints({ [CHARMANDER]: 2, [CHARIZARD_EX]: 2, [RARE_CANDY]: 2 }).warnings).toEqual([])
  })

  test('Eevee ex counts as Eevee', () => {
    expect(findHints({ [EEVEE_EX]: 2, [VAPOREON]: 2 }, ['water']).warnings).toEqual([])
  })

  test('energy is not checked before a type is chosen', () => {
    expect(findHints({ [CHARMANDER]: 2 }, []).warnings).toEqual([])
  })

  test('an unpayable Pokémon with an Ability gets a note instead', () => {
    const { warnings, notes } = findHints({ [FROAKIE]: 2, [GRENINJA]: 2, [RARE_CANDY]: 2, [CHARMANDER]: 1 })
    expect([warnings, listCodes(notes).at(-1)]).toEqual([[], 'ability_only'])
  })

  test('a Pokémon that an effect powers gets a note instead', () => {
    const { warnings, notes } = findHints({ [MAGNEMITE]: 2, [MAGNETON]: 2, [MAGNEZONE]: 2, [CHARMANDER]: 1 })
    expect([warnings, listCodes(notes).at(-1)]).toEqual([[], 'energy_from_effects'])
  })

  test('no tier list gets one', () => {
    const hints = metaData.archetypes.map((archetype) => findDeckHints(getArchetypeDeck(archetype), [], catalogue))
    expect(hints.flatMap(({ warnings }) => warnings)).toEqual([])
  })

  test('an unknown card is ignored', () => {
    expect(findHints({ 'Z9-001': 2 })).toEqual({ warnings: [], notes: [] })
  })
})

describe('opening hands', () => {
  test('a deck with 2 Basics opens with both 1 time in 19', () => {
    expect(1 - getLoneBasicProbability(2)).toBeCloseTo(1 / 19)
  })

  test('every hand holds one of the Basics', () => {
    const property = fc.property(fc.integer({ min: 1, max: 20 }), (basicCount) => {
      expect(getOpeningProbability(basicCount, basicCount)).toBeCloseTo(1)
    })
    fc.assert(property, { seed: 1 })
  })

  test('one card of 20 Basics is in a quarter of hands', () => {
    expect(getOpeningProbability(1, 20)).toBeCloseTo(0.25)
  })
})

describe('the nearest tier list', () => {
  const [archetype] = metaData.archetypes
  const tierCards = Object.fromEntries(archetype.decklist.map(({ cardId, count }) => [cardId, count]))

  test('is named with the cards that differ', () => {
    const [note] = findHints({ ...tierCards, [POKE_BALL]: 1, [POTION]: 1 }).notes
    expect(note.parameters).toMatchObject({
      archetype: archetype.name,
      sharedCardCount: 19,
      missing: { cardIds: [POKE_BALL] },
      extra: { cardIds: [POTION] },
    })
  })

  test('is omitted when only Trainers are shared', () => {
    expect(listCodes(findHints({ [CHARMANDER]: 2, [POKE_BALL]: 2 }).notes)).toEqual(['opening_odds'])
  })
})
