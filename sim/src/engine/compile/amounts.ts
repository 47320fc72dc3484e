import type {
  Amount,
  CardFilter,
  CardZone,
  PlayerMeasure,
  PokemonMeasure,
  Selector,
  Side,
} from '../../language/index.ts'
import { countBits, getLowestBit } from '../bits.ts'
import type { CompiledCost, Predicate, Query } from '../compiled-card.ts'
import { getSelf, getSourceCard } from '../context.ts'
import { getCardBit, getCardOwner, internName, toEnergyIndex } from '../indices.ts'
import type { PokemonIndex } from '../observer.ts'
import { countAttackUses } from '../rules/attacks.ts'
import { peekDeck } from '../rules/deck-order.ts'
import { countAllProvidedEnergy, countExtraEnergy, countProvidedEnergy } from '../rules/energy.ts'
import { POINTS_TO_WIN } from '../rules/knock-outs.ts'
import { getMaxHp, getRemainingHp, getRetreatCost, getTypeMask } from '../rules/pokemon-stats.ts'
import { TURN_LIMIT } from '../rules/turns.ts'
import { getZone } from '../rules/zones.ts'
import { ALL_CONDITIONS, Register } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { compileCardFilter } from './card-filters.ts'
import { ALWAYS, getPlayer, toPlayerOffset } from './scope.ts'
import { compileSelector } from './selectors.ts'

type PokemonQuery = (game: Game, pokemon: PokemonIndex) => number

const POKEMON_MEASURES: Record<PokemonMeasure, PokemonQuery> = {
  damage: (game, pokemon) => game.getDamage(pokemon),
  remainingHp: getRemainingHp,
  maxHp: getMaxHp,
  retreatCost: getRetreatCost,
  tools: (game, pokemon) => countBits(game.getTools(pokemon)),
  conditions: (game, pokemon) => countBits(game.getFlags(pokemon) & ALL_CONDITIONS),
}

const PLAYER_MEASURES: Record<PlayerMeasure, (game: Game, player: number) => number> = {
  points: (game, player) => game.getPoints(player),
  pointsNeeded: (game, player) => POINTS_TO_WIN - game.getPoints(player),
  pointsLastTurn: (game, player) => game.getTurnPoints(player),
  knockOutsSuffered: (game, player) => game.getKnockOutsSuffered(player),
}

function compileSum(selector: Selector, measure: PokemonQuery): Query {
  const select = compileSelector(selector)
  return (game, context) => {
    let total = 0
    for (let rest = select(game, context); rest !== 0; rest &= rest - 1) total += measure(game, getLowestBit(rest))
    return total
  }
}

const getEnergyTypes: PokemonQuery = (game, pokemon) => game.getEnergyTypeMask(pokemon)

function compileUnion(selector: Selector, getMask: PokemonQuery): Query {
  const select = compileSelector(selector)
  return (game, context) => {
    let union = 0
    for (let rest = select(game, context); rest !== 0; rest &= rest - 1) union |= getMask(game, getLowestBit(rest))
    return union
  }
}

/**
 * The query returns the matching slots in a zone, or in the `top` cards of a deck. The controller's own Trainer does not
 * count itself, before or after it is played.
 */
export function compileZoneQuery(side: Side, zone: CardZone, cards?: CardFilter, top?: number): Query {
  const playerOffset = toPlayerOffset(side)
  const getSlots = compileCardFilter(cards)
  return (game, context) => {
    const player = getPlayer(context, playerOffset)
    const source = getSourceCard(context)
    const slots = (top ? peekDeck(game, player, top) : getZone(game, player, zone)) & getSlots(game, player)
    return side === 'own' && getCardOwner(source) === player ? slots & ~getCardBit(source) : slots
  }
}

/** `attackCost` is the cost of the attack that `amount` belongs to, if any. */
export function compileAmount(amount: Amount, attackCost?: CompiledCost): Query {
  if (typeof amount === 'number') return () => amount
  switch (amount.kind) {
    case 'pokemonCount': {
      const select = compileSelector(amount.pokemon)
      return (game, context) => countBits(select(game, context))
    }
    case 'pokemonMeasure':
      return compileSum(amount.pokemon, POKEMON_MEASURES[amount.measure])
    case 'energyCount': {
      if (!amount.type) return compileSum(amount.pokemon, countAllProvidedEnergy)
      const type = toEnergyIndex(amount.type)
      return compileSum(amount.pokemon, (game, pokemon) => countProvidedEnergy(game, pokemon, type))
    }
    case 'energyTypeCount':
    case 'pokemonTypeCount': {
      const getTypes = compileUnion(amount.pokemon, amount.kind === 'energyTypeCount' ? getEnergyTypes : getTypeMask)
      return (game, context) => countBits(getTypes(game, context))
    }
    case 'sharedEnergyTypeCount': {
      const getTypes = compileUnion(amount.pokemon, getEnergyTypes)
      const getOtherTypes = compileUnion(amount.otherPokemon, getEnergyTypes)
      return (game, context) => countBits(getTypes(game, context) & getOtherTypes(game, context))
    }
    case 'extraEnergyCount': {
      if (!attackCost) throw new Error('extraEnergyCount is valid only inside an attack')
      const type = toEnergyIndex(amount.type)
      return (game, context) => countExtraEnergy(game, getSelf(context), attackCost, type)
    }
    case 'cardCount': {
      const getSlots = compileZoneQuery(amount.side, amount.zone, amount.cards, amount.top)
      return (game, context) => countBits(getSlots(game, context))
    }
    case 'playerMeasure': {
      const measure = PLAYER_MEASURES[amount.measure]
      const playerOffset = toPlayerOffset(amount.side)
      return (game, context) => measure(game, getPlayer(context, playerOffset))
    }
    case 'attackUseCount': {
      const nameId = internName(amount.attackName)
      return (game) => countAttackUses(game, nameId, TURN_LIMIT)
    }
    case 'headsCount':
      return (game) => game.getRegister(Register.HeadsCount)
    case 'previousResult':
      return (game) => game.getRegister(Register.Result)
    case 'damageDone':
      return (game) => game.getRegister(Register.AttackDamage)
    case 'half': {
      const getWhole = compileAmount(amount.amount, attackCost)
      return (game, context) => ((getWhole(game, context) / 20) | 0) * 10
    }
    case 'sum':
    case 'product':
    case 'difference': {
      const getLeft = compileAmount(amount.left, attackCost)
      const getRight = compileAmount(amount.right, attackCost)
      if (amount.kind === 'sum') return (game, context) => getLeft(game, context) + getRight(game, context)
      if (amount.kind === 'product')
        return (game, context) => Math.imul(getLeft(game, context), getRight(game, context))
      return (game, context) => Math.max(0, getLeft(game, context) - getRight(game, context))
    }
  }
}

/** Larger than any count of cards or Energy and any damage. */
const UNLIMITED = 9999

export function compileCount(count: Amount | 'all', attackCost?: CompiledCost): Query {
  return compileAmount(count === 'all' ? UNLIMITED : count, attackCost)
}

function dependsOnEarlierSteps(amount: Amount): boolean {
  if (typeof amount === 'number') return false
  if ('left' in amount) return dependsOnEarlierSteps(amount.left) || dependsOnEarlierSteps(amount.right)
  return amount.kind === 'headsCount' || amount.kind === 'previousResult' || amount.kind === 'damageDone'
}

/** The predicate is false if `count` is known to be 0 before its effect starts. */
export function compileMayBePositive(count: Amount | 'all', attackCost?: CompiledCost): Predicate {
  if (typeof count !== 'object' || dependsOnEarlierSteps(count)) return ALWAYS
  const getCount = compileAmount(count, attackCost)
  return (game, context) => getCount(game, context) > 0
}
