import { findCard } from './catalogue.ts'
import { pokemon, scenario } from './scenario.ts'

/** 160 HP, Stage 2, no Weakness, Retreat Cost 3. */
export const DRAGONITE = 'Dragonite A1-185'
/** 60 HP. Water Gun does 20 for one Water Energy. */
export const SQUIRTLE = 'Squirtle A1-053'
/** 70 HP. */
export const BULBASAUR = 'Bulbasaur A1-001'

export const listDamage = ({ active, bench }) => [active, ...bench].map(({ damage }) => damage)
export const listEnergy = ({ active, bench }) => [active, ...bench].map(({ energy }) => energy)
export const listNames = ({ active, bench }) => [active, ...bench].map(({ name }) => name)

/** Converts a string such as `HHT` to the `coins` option. */
export const flipCoins = (letters) => ({ coins: [...letters].map((letter) => (letter === 'H' ? 'heads' : 'tails')) })

/**
 * Has `card` use its last attack that has a text, by default against Dragonite. It has exactly the Energy for the cost,
 * unless `state`, which is as for `active`, says otherwise.
 */
export function attackWith(card, { state, me, foe, coins = '', ...setup } = {}) {
  const { name, cost } = findCard(card).attacks.findLast(({ effect }) => effect)
  const energy = Object.fromEntries(cost.map((type) => [type, cost.filter((symbol) => symbol === type).length]))
  const game = scenario({
    me: { active: pokemon(card, { ...energy, ...state }), ...me },
    foe: { active: DRAGONITE, ...foe },
    ...setup,
  })
  return game.attack(name, flipCoins(coins))
}

/** Has Squirtle attack the side `foe` for 20. */
export function attackWithSquirtle(foe, { me, coins = '' } = {}) {
  return scenario({ me: { active: pokemon(SQUIRTLE, { water: 1 }), ...me }, foe }).attack('Water Gun', flipCoins(coins))
}

/** Returns the different results of `getResult(seed)` over enough seeds to reach every likely one, sorted. */
export function collectOutcomes(getResult) {
  const results = Array.from({ length: 60 }, (_, seed) => JSON.stringify(getResult(seed)))
  return [...new Set(results)].sort().map((result) => JSON.parse(result))
}
