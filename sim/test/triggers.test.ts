import { expect, test } from '@jest/globals'
import { attackWith, BULBASAUR, DRAGONITE, SQUIRTLE } from './support/card-scenarios.ts'
import { findCard } from './support/catalogue.ts'
import { active, pokemon, scenario } from './support/scenario.ts'

const CATERPIE = 'Caterpie B3b-001'
const needleHolder = active('Darkrai ex A2-110', { tools: ['Deceptive Needle'] })

function createCaterpieSide(remainingHp) {
  const damage = findCard(CATERPIE).hp - remainingHp
  return { ...active(CATERPIE, { damage }), bench: [SQUIRTLE], deck: ['Metapod A1-006'] }
}

test.each([
  ['Rocky Helmet', active(DRAGONITE, { tools: ['Rocky Helmet'] })],
  ["Druddigon's Ability", active('Druddigon A1a-056')],
])('%s reacts to damage taken before Grapploct switches its holder out', (_source, foe) => {
  expect(attackWith('Grapploct A1-163', { foe: { ...foe, bench: [SQUIRTLE] } }).me.active.damage).toBe(20)
})

test('Rocky Helmet does not react to damage taken on the Bench', () => {
  const foe = { bench: [pokemon(DRAGONITE, { tools: ['Rocky Helmet'] })] }
  expect(attackWith('Hitmonlee A1-154', { foe }).me.active.damage).toBe(0)
})

test('a Caterpie that Deceptive Needle takes to 0 HP is Knocked Out instead of evolving', () => {
  expect(scenario({ me: needleHolder, foe: createCaterpieSide(10) }).endTurn().me.points).toBe(1)
})

test('a Caterpie that survives Deceptive Needle evolves', () => {
  expect(scenario({ me: needleHolder, foe: createCaterpieSide(20) }).endTurn().foe.active.name).toBe('Metapod')
})

test('Sitrus Berry does not heal a Pokémon that Deceptive Needle takes to 0 HP', () => {
  const foe = { ...active(SQUIRTLE, { damage: 50, tools: ['Sitrus Berry'] }), bench: [BULBASAUR] }
  expect(scenario({ me: needleHolder, foe }).endTurn().me.points).toBe(1)
})

test("Cresselia ex heals before Jolteon ex's damage, whichever player has it", () => {
  const cresselia = { active: 'Cresselia ex P-A-037', energyTypes: ['psychic'] }
  const jolteon = { active: 'Jolteon ex B1-081' }
  const asFirstDeck = scenario({ me: cresselia, foe: jolteon }).attach('Cresselia ex').me
  const asSecondDeck = scenario({ me: jolteon, foe: cresselia }).endTurn().attach('Cresselia ex').foe
  expect([asFirstDeck.active.damage, asSecondDeck.active.damage]).toEqual([20, 20])
})
