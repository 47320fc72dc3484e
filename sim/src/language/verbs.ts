import type { PokemonType } from '@deck/domain/cards'
import { countCards, subtract, type Amount } from './amounts.ts'
import type { Condition } from './conditions.ts'
import type { Passive } from './passives.ts'
import {
  SPECIAL_CONDITIONS,
  type CardFilter,
  type CardZone,
  type Selector,
  type Side,
  type SpecialCondition,
  type Target,
} from './selectors.ts'
import {
  toSteps,
  type CardMove,
  type DamageModifiers,
  type Duration,
  type EnergyMove,
  type Step,
  type Steps,
} from './steps.ts'

// Control flow

/** The attack, Ability or Trainer can be used only while `condition` holds. */
export const requireThat = (condition: Condition): Step => ({ verb: 'require', condition })
export const when = (condition: Condition, steps: Steps, otherwise?: Steps): Step => ({
  verb: 'when',
  condition,
  steps: toSteps(steps),
  otherwise: toSteps(otherwise),
})
export const flip = ({ heads, tails }: { heads?: Steps; tails?: Steps }): Step => ({
  verb: 'flip',
  heads: toSteps(heads),
  tails: toSteps(tails),
})
export const flipCoins = (count: Amount | 'untilTails'): Step => ({ verb: 'flipCoins', count })
export const forceNextHeads: Step = { verb: 'forceNextHeads' }
/** Cannot be nested. */
export const repeat = (count: Amount, ...steps: Step[]): Step => ({ verb: 'repeat', count, steps })
/** Like `repeat`, but the controller may stop before each round. `previousResult` is then the number of rounds. */
export const repeatUpTo = (count: Amount, ...steps: Step[]): Step => ({
  verb: 'repeat',
  count,
  steps,
  isOptional: true,
})
export const choosePokemon = (target: Target): Step => ({ verb: 'choosePokemon', target })
export const chooseBranch = (...branches: Steps[]): Step => ({ verb: 'chooseBranch', branches: branches.map(toSteps) })
export const optionally = (...steps: Step[]): Step => ({ verb: 'optionally', steps })
/** Usable if any of `steps` can do something. A plain sequence depends on its first step. */
export const independently = (...steps: Step[]): Step => ({ verb: 'independently', steps })
export const endTurn: Step = { verb: 'endTurn' }

// Attack damage

export const addDamage = (amount: Amount): Step => ({ verb: 'addDamage', amount })
/** Replaces the printed damage. */
export const setDamage = (amount: Amount): Step => ({ verb: 'setDamage', amount })
/** Attack damage to `target`, besides the printed damage to the opponent's Active Pokémon. */
export const dealDamage = (target: Target, amount: Amount): Step => ({ verb: 'dealDamage', target, amount })
export const ignoreWeakness: Step = { verb: 'ignore', what: 'weakness' }
export const ignoreDefenderEffects: Step = { verb: 'ignore', what: 'defenderEffects' }
export const cancelAttack: Step = { verb: 'cancelAttack' }
export const afterDamage = (...steps: Step[]): Step => ({ verb: 'afterDamage', steps })
/** While `condition` holds, `count` Energy of `type` also pays for the attack. */
export const allowCost = (condition: Condition, type: PokemonType, count: number): Step => ({
  verb: 'allowCost',
  condition,
  type,
  count,
})
/** A second hit, after the knock-outs and promotions that the first one causes. */
export const attackAgain = (damage: number): Step => ({ verb: 'attackAgain', damage })

// Copies

/** Replaces the rest of the attack with one that the controller picks from `target`. */
export const copyAttack = (target: Target, options?: { needsEnergy: true }): Step => ({
  verb: 'copyAttack',
  target,
  ...options,
})
/** Replaces the rest of the attack with a random one of the cards in the opponent's `zones`. */
export const copyRandomAttack = (...zones: CardZone[]): Step => ({ verb: 'copyRandomAttack', zones })
/** Uses the effect of a random Supporter in the opponent's `zone`. */
export const copySupporter = (zone: CardZone, cards?: CardFilter): Step => ({
  verb: 'copySupporter',
  zone,
  cards: { kind: 'supporter', ...cards },
})

// Pokémon

/** Damage outside an attack's damage step. It causes no reaction, and only `modifiedBy` changes its amount. */
export const hurt = (target: Target, amount: Amount, options?: { modifiedBy: DamageModifiers }): Step => ({
  verb: 'hurt',
  target,
  amount,
  ...options,
})
export const heal = (target: Target, amount: Amount | 'all'): Step => ({ verb: 'heal', target, amount })
export const lowerHpTo = (target: Target, amount: Amount): Step => ({ verb: 'lowerHpTo', target, amount })
/** Moves at most the damage that `target` has. This does not count as healing. */
export const moveDamage = (target: Target, to: Selector, amount: Amount | 'all'): Step => ({
  verb: 'moveDamage',
  target,
  to,
  amount,
})
export const inflict = (target: Target, ...conditions: SpecialCondition[]): Step => ({
  verb: 'inflict',
  target,
  conditions,
})
export const inflictPoison = (target: Target, poisonDamage: number): Step => ({
  verb: 'inflict',
  target,
  conditions: ['poisoned'],
  poisonDamage,
})
/** Sleep that ends only when two coins are both heads. */
export const inflictDeepSleep = (target: Target): Step => ({
  verb: 'inflict',
  target,
  conditions: ['asleep'],
  isDeepSleep: true,
})
/** Inflicts one of the `conditions` that `target` does not have yet. */
export const inflictRandom = (target: Target, conditions: readonly SpecialCondition[]): Step => ({
  verb: 'inflictRandom',
  target,
  conditions,
})
export const cureRandom = (target: Target): Step => ({ verb: 'cureRandom', target })
export const cure = (target: Target, conditions: readonly SpecialCondition[] = SPECIAL_CONDITIONS): Step => ({
  verb: 'cure',
  target,
  conditions,
})
export const knockOut = (target: Target): Step => ({ verb: 'knockOut', target })
/** Moves the Benched `target` to its owner's Active Spot. */
export const switchIn = (target: Target): Step => ({ verb: 'switchIn', target })
/** Moves the Active `target` to the Bench. Its owner picks the new Active Pokémon. */
export const switchOut = (target: Target): Step => ({ verb: 'switchOut', target })
export const removeFromPlay = (target: Target, to: CardZone): Step => ({ verb: 'removeFromPlay', target, to })
export const removeTools = (target: Target, to: CardZone, count: 1 | 'all' = 'all'): Step => ({
  verb: 'removeTools',
  target,
  to,
  count,
})
export const evolveFromDeck = (target: Target, cards?: CardFilter): Step => ({ verb: 'evolveFromDeck', target, cards })
/** Evolves the Basic `target` into a Stage 2 card from the hand. */
export const evolveSkippingStage = (target: Target): Step => ({ verb: 'evolveSkippingStage', target })
/** Returns the top card of the evolved `target` to its owner's hand. */
export const devolve = (target: Target): Step => ({ verb: 'devolve', target })

// Lasting effects

/** `target` gains `passive` and is its `self`. The effect also ends when it evolves or moves to the Bench. */
export const affectPokemon = (target: Target, duration: Duration, passive: Passive): Step => ({
  verb: 'affectPokemon',
  target,
  duration,
  passive,
})
/** Like `affectPokemon`, but `self` is whichever Pokémon is in the spot that `target` is in now. */
export const affectSpot = (target: Target, duration: Duration, passive: Passive): Step => ({
  verb: 'affectSpot',
  target,
  duration,
  passive,
})
/** The controller gains `passive`, so it outlasts switches and reaches Pokémon that enter play later. */
export const affectGame = (duration: Duration, passive: Passive): Step => ({ verb: 'affectGame', duration, passive })
export const disableRandomAttack = (target: Target, duration: Duration): Step => ({
  verb: 'disableRandomAttack',
  target,
  duration,
})

// Energy

export const attachFromZone = (target: Target, type: PokemonType, count: Amount = 1): Step => ({
  verb: 'attachFromZone',
  target,
  type,
  count,
})
export const attachRandomEnergy = (target: Target, types: readonly PokemonType[]): Step => ({
  verb: 'attachRandomEnergy',
  target,
  types,
})
/** One random Energy on `target` becomes a random one of `types`. */
export const changeEnergyType = (target: Target, types: readonly PokemonType[]): Step => ({
  verb: 'changeEnergyType',
  target,
  types,
})
/** The next Energy of the opponent's Energy Zone becomes a random one of `types`. */
export const changeNextEnergy = (types: readonly PokemonType[]): Step => ({ verb: 'changeNextEnergy', types })
export const moveEnergy = (move: EnergyMove): Step => ({ verb: 'moveEnergy', ...move })
export const discardEnergy = (from: Target, count: Amount | 'all', types?: readonly PokemonType[]): Step =>
  moveEnergy({ from, to: 'discard', count, types })
export const discardRandomEnergy = (from: Target, count: Amount): Step =>
  moveEnergy({ from, to: 'discard', count, isRandom: true })
/** Discards this turn's Energy from the Energy Zone and produces the next one. */
export const replaceZoneEnergy: Step = { verb: 'replaceZoneEnergy' }

// Cards

export const drawCards = (count: Amount, side: Side = 'own'): Step => ({ verb: 'draw', side, count })
export const drawUntil = (handSize: Amount): Step => drawCards(subtract(handSize, countCards('own', 'hand')))
export const moveCards = (move: Pick<CardMove, 'from' | 'to' | 'count'> & Partial<CardMove>): Step => ({
  verb: 'moveCards',
  side: 'own',
  by: 'random',
  ...move,
})
export const searchDeck = (cards: CardFilter, count: Amount, to: 'hand' | 'bench' = 'hand'): Step =>
  moveCards({ from: 'deck', to, cards, count })
/** Shuffles the hand into the deck and draws. In `count`, `previousResult` is the size of the old hand. */
export const redrawHand = (side: Side, count: Amount): Step => ({ verb: 'redrawHand', side, count })
/** The controller picks a `give` card in the hand and swaps it with a random `take` card in the deck. */
export const exchangeWithDeck = (give: CardFilter, take: CardFilter): Step => ({ verb: 'exchangeWithDeck', give, take })
/** One random card of both hands together goes into its owner's deck. */
export const shuffleAwayFromEitherHand: Step = { verb: 'shuffleAwayFromEitherHand' }
/** Adds a card from outside the game to the hand. */
export const rentCard = (name: string): Step => ({ verb: 'rentCard', name })
/** Moves a random card from the opponent's discard pile to the controller's hand. */
export const stealCard = (cards: CardFilter): Step => ({ verb: 'stealCard', cards })
/** The Trainer being played returns to the hand. */
export const returnThisCard: Step = { verb: 'returnThisCard' }
export const discardThisTool: Step = { verb: 'discardThisTool' }
export const discardStadium: Step = { verb: 'discardStadium' }

// Hidden cards

export const lookAtDeck = (side: Side, count: Amount): Step => ({ verb: 'lookAtDeck', side, count })
export const reorderDeck = (side: Side, count: Amount): Step => ({ verb: 'reorderDeck', side, count })
export const putTopCardOnBottom: Step = { verb: 'putTopCardOnBottom' }
export const shuffleDeck: Step = { verb: 'shuffleDeck' }
export const revealOpponentHand: Step = { verb: 'revealOpponentHand' }
/** Shows one random card of the opponent's hand. */
export const revealRandomCard: Step = { verb: 'revealRandomCard' }
export const revealOpponentDeck = (cards: CardFilter): Step => ({ verb: 'revealOpponentDeck', cards })
/** Shows the matching cards in the controller's hand to the opponent. */
export const revealFromHand = (cards: CardFilter): Step => ({ verb: 'revealFromHand', cards })
