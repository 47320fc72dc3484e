import type { PokemonType } from '@deck/domain/cards'
import { headsCount, multiply, previousResult, type Amount } from './amounts.ts'
import { allOf, compare, exists, isPositive, type Condition } from './conditions.ts'
import { grant, type FlagStat, type ModifierOptions, type Passive } from './passives.ts'
import {
  opponentActive,
  opponentPokemon,
  ownBench,
  pickOne,
  self,
  where,
  type CardFilter,
  type CardZone,
  type Selector,
  type Side,
  type SpecialCondition,
  type Target,
} from './selectors.ts'
import type { CardMove, Duration, Step } from './steps.ts'
import {
  addDamage,
  affectGame,
  affectPokemon,
  afterDamage,
  dealDamage,
  flip,
  inflict,
  moveCards,
  repeat,
  setDamage,
  shuffleDeck,
  when,
} from './verbs.ts'

// Combinations that many scripts share. They add nothing to what the engine must implement.

export const BENCH_SIZE = 3

export const FROM_OPPONENT: ModifierOptions = { against: opponentPokemon }
export const FROM_OPPONENT_EX: ModifierOptions = { against: where(opponentPokemon, { isEx: true }) }
export const AGAINST_ACTIVE: ModifierOptions = { against: opponentActive }

export const withEnergy = (selector: Selector, type?: PokemonType) => where(selector, { energy: { type, atLeast: 1 } })
export const hasAllOnBench = (names: readonly string[]) =>
  allOf(...names.map((name) => exists(ownBench, { names: [name] })))
export const hasHeads = (count: number) => compare(headsCount, 'equal', count)

export const onHeads = (...steps: Step[]) => flip({ heads: steps })
/** Runs `steps` if the step before did something. */
export const ifDone = (...steps: Step[]) => when(isPositive(previousResult), steps)

// Attacks

export const boostWhen = (condition: Condition, bonus: number) => when(condition, addDamage(bonus))
export const boostPer = (count: Amount, bonus: number) => addDamage(multiply(bonus, count))
export const damagePer = (count: Amount, damage: number) => setDamage(multiply(damage, count))
export const hitAtRandom = (selector: Selector, count: Amount, damage: number) =>
  repeat(count, dealDamage(pickOne(selector, 'random'), damage))
export const afflictDefender = (...conditions: SpecialCondition[]) =>
  afterDamage(inflict(opponentActive, ...conditions))

function createLastingIdiom(target: Target, duration: Duration) {
  return (...passives: Passive[]) => afterDamage(...passives.map((passive) => affectPokemon(target, duration, passive)))
}
export const affectDefenderNextTurn = createLastingIdiom(opponentActive, 'opponentNextTurn')
export const guardSelfNextTurn = createLastingIdiom(self, 'opponentNextTurn')
export const affectSelfInOwnNextTurn = createLastingIdiom(self, 'ownNextTurn')
export const lockOpponentNextTurn = (stat: FlagStat) =>
  afterDamage(affectGame('opponentNextTurn', grant(opponentPokemon, stat)))

export const preventDamageAndEffects = (duration: Duration, options?: ModifierOptions) => [
  affectPokemon(self, duration, grant(self, 'damagePrevented', options)),
  affectPokemon(self, duration, grant(self, 'attackEffectsPrevented')),
]

// Cards

export const discardTopCards = (side: Side, top: number) =>
  moveCards({ side, from: 'deck', top, to: 'discard', count: 'all' })
export const takeAllFromTop = (top: number, cards: CardFilter) => [
  moveCards({ from: 'deck', top, to: 'hand', cards, count: 'all' }),
  shuffleDeck,
]
export const recoverCards = (cards: CardFilter, count: Amount) =>
  moveCards({ from: 'discard', to: 'hand', cards, count })
export const moveFromOwnHand = (to: CardZone, count: Amount, cards?: CardFilter) =>
  moveCards({ from: 'hand', to, cards, count, by: 'controller' })
export const moveRandomFromOpponentHand = (to: CardZone, count: Amount, cards?: CardFilter) =>
  moveCards({ side: 'opponent', from: 'hand', to, cards, count })
/** Valid only after `revealOpponentHand`. */
export const moveChosenFromOpponentHand = (to: CardMove['to'], cards?: CardFilter) =>
  moveCards({ side: 'opponent', from: 'hand', to, cards, count: 1, by: 'controller' })
