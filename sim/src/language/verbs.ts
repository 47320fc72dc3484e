import type { PokemonType } from '@deck/domain/cards'
import { countCards, subtract, type Amount } from './amounts.ts'
import type { Condition } from './conditions.ts'
import type { Passive } from './passives.ts'
import {
  SPECIAL_CONDITIONS,
  type CardFilter,
  type CardZone,
  type Side,
  type SpecialCondition,
  type Target,
} from './selectors.ts'
import { toSteps, type CardMove, type Duration, type EnergyMove, type Step, type Steps } from './steps.ts'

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
export const choosePokemon = (target: Target): Step => ({ verb: 'choosePokemon', target })
export const chooseBranch = (...branches: Steps[]): Step => ({ verb: 'chooseBranch', branches: branches.map(toSteps) })
export const optionally = (...steps: Step[]): Step => ({ verb: 'optionally', steps })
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

// Pokémon

/** Damage that is not attack damage: no boosts, reductions or reactions apply. */
export const hurt = (target: Target, amount: Amount, options?: { appliesWeakness: true }): Step => ({
  verb: 'hurt',
  target,
  amount,
  ...options,
})
export const heal = (target: Target, amount: Amount | 'all'): Step => ({ verb: 'heal', target, amount })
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

// Energy

export const attachFromZone = (target: Target, type: PokemonType, count: Amount = 1): Step => ({
  verb: 'attachFromZone',
  target,
  type,
  count,
})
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
export const shuffleDeck: Step = { verb: 'shuffleDeck' }
export const revealOpponentHand: Step = { verb: 'revealOpponentHand' }
/** The Trainer being played returns to the hand. */
export const returnThisCard: Step = { verb: 'returnThisCard' }
export const discardThisTool: Step = { verb: 'discardThisTool' }
export const discardStadium: Step = { verb: 'discardStadium' }
