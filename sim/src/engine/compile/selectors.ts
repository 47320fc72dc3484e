import { STAGES } from '@deck/domain/cards'
import type { PokemonFilter, PokemonHistory, Selector } from '../../language/index.ts'
import { getLowestBit, hasBit } from '../bits.ts'
import { Group, type Predicate, type Query } from '../compiled-card.ts'
import { getController, getCounterpart, getSelf, type Context } from '../context.ts'
import {
  ALL_POKEMON,
  getCardBit,
  getPokemonOwner,
  getSideMask,
  toConditionMask,
  toEnergyIndex,
  toTypeMask,
} from '../indices.ts'
import type { PokemonIndex } from '../observer.ts'
import { countAllProvidedEnergy, countProvidedEnergy } from '../rules/energy.ts'
import { getMaxHp, getRetreatCost, getTypeMask, hasAbility } from '../rules/pokemon-stats.ts'
import { ALL_CONDITIONS, PokemonFlag, Register } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { compileCardFilter } from './card-filters.ts'

export type PokemonTest = (game: Game, pokemon: PokemonIndex, context: Context) => boolean

export const isActive: PokemonTest = (game, pokemon) => hasBit(game.activeMask, pokemon)

const HISTORY_FLAGS: Record<PokemonHistory, number> = {
  enteredPlayThisTurn: PokemonFlag.EnteredPlayThisTurn,
  evolvedThisTurn: PokemonFlag.EvolvedThisTurn,
  becameActiveThisTurn: PokemonFlag.BecameActiveThisTurn,
  damagedWhileActiveLastTurn: PokemonFlag.DamagedWhileActiveLastTurn,
  attackedBefore: PokemonFlag.AttackedBefore,
  tookLethalAttackDamage: PokemonFlag.TookLethalAttackDamage,
}

export function compileFlagTest(flags: number): PokemonTest {
  return (game, pokemon) => game.hasAnyFlag(pokemon, flags)
}

/** The keys that depend on the state of the game. Every other key is a fact of the top card. */
const TEST_COMPILERS: { [Key in keyof PokemonFilter]: (value: NonNullable<PokemonFilter[Key]>) => PokemonTest } = {
  spot: (spot) => (game, pokemon) => hasBit(game.activeMask, pokemon) === (spot === 'active'),
  exceptSelf: () => (_game, pokemon, context) => pokemon !== getSelf(context),
  isDamaged: (isDamaged) => (game, pokemon) => (game.getDamage(pokemon) !== 0) === isDamaged,
  hasAbility: () => hasAbility,
  hpAtMost: (hp) => (game, pokemon) => getMaxHp(game, pokemon) <= hp,
  retreatCostAtLeast: (cost) => (game, pokemon) => getRetreatCost(game, pokemon) >= cost,
  history: (history) => compileFlagTest(HISTORY_FLAGS[history]),
  condition: (condition) => compileFlagTest(condition === 'any' ? ALL_CONDITIONS : toConditionMask([condition])),
  stage(stage) {
    const stageMask = stage === 'evolution' ? 0b110 : 1 << STAGES.indexOf(stage)
    return (game, pokemon) => hasBit(stageMask, game.getTopCard(pokemon).stage)
  },
  types(types) {
    const typeMask = toTypeMask(types)
    return (game, pokemon) => (getTypeMask(game, pokemon) & typeMask) !== 0
  },
  energy({ type, atLeast }) {
    if (!type) return (game, pokemon) => countAllProvidedEnergy(game, pokemon) >= atLeast
    const energyIndex = toEnergyIndex(type)
    return (game, pokemon) => countProvidedEnergy(game, pokemon, energyIndex) >= atLeast
  },
  tool(filter) {
    const getSlots = compileCardFilter(filter)
    return (game, pokemon) => (game.getTools(pokemon) & getSlots(game, getPokemonOwner(pokemon))) !== 0
  },
  evolvedFrom(names) {
    const getSlots = compileCardFilter({ names })
    return (game, pokemon) => {
      const earlierStages = game.getEvolutionStack(pokemon) & ~getCardBit(game.getTopCardIndex(pokemon))
      return (earlierStages & getSlots(game, getPokemonOwner(pokemon))) !== 0
    }
  },
  anyOf: (filters) =>
    filters
      .map(compilePokemonFilter)
      .reduce(
        (left, right) => (game, pokemon, context) => left(game, pokemon, context) || right(game, pokemon, context),
      ),
  not(filter) {
    const test = compilePokemonFilter(filter)
    return (game, pokemon, context) => !test(game, pokemon, context)
  },
}

function compileFilterEntry([key, value]: [string, unknown]): PokemonTest {
  const compileTest = TEST_COMPILERS[key as keyof PokemonFilter]
  if (compileTest) return compileTest(value as never)
  const getSlots = compileCardFilter({ [key]: value })
  return (game, pokemon) => (getSlots(game, getPokemonOwner(pokemon)) & getCardBit(game.getTopCardIndex(pokemon))) !== 0
}

/** `filter` must have at least one key. */
function compilePokemonFilter(filter: PokemonFilter): PokemonTest {
  return Object.entries(filter)
    .map(compileFilterEntry)
    .reduce((left, right) => (game, pokemon, context) => left(game, pokemon, context) && right(game, pokemon, context))
}

/** A `Selector` whose most common keys are mask operations. */
interface Criteria {
  group: number
  /** Each is a mask that keeps or drops all Pokémon of its kind. */
  active: number
  benched: number
  damaged: number
  undamaged: number
  /** The remaining keys. */
  test: PokemonTest | null
  isEligible: PokemonTest | null
}

export function compileCriteria({ group, spot, isDamaged, ...filter }: Selector, isEligible?: PokemonTest): Criteria {
  return {
    group: Group[group],
    active: spot === 'bench' ? 0 : ALL_POKEMON,
    benched: spot === 'active' ? 0 : ALL_POKEMON,
    damaged: isDamaged === false ? 0 : ALL_POKEMON,
    undamaged: isDamaged === true ? 0 : ALL_POKEMON,
    test: Object.keys(filter).length === 0 ? null : compilePokemonFilter(filter),
    isEligible: isEligible ?? null,
  }
}

function getGroupMask(game: Game, context: Context, group: number): number {
  if (group === Group.self) return 1 << getSelf(context)
  if (group === Group.own) return getSideMask(getController(context))
  if (group === Group.opponent) return getSideMask(getController(context) ^ 1)
  if (group === Group.all) return ALL_POKEMON
  return group === Group.counterpart ? 1 << getCounterpart(context) : game.getRegister(Register.Chosen)
}

/** Returns those of the Pokémon in the mask `candidates` that meet `criteria`. */
export function selectPokemon(game: Game, context: Context, criteria: Criteria, candidates: number): number {
  const { activeMask, damagedMask } = game
  const { test, isEligible } = criteria
  let selected =
    candidates &
    game.inPlayMask &
    getGroupMask(game, context, criteria.group) &
    ((activeMask & criteria.active) | (~activeMask & criteria.benched)) &
    ((damagedMask & criteria.damaged) | (~damagedMask & criteria.undamaged))
  if (test === null && isEligible === null) return selected
  for (let rest = selected; rest !== 0; rest &= rest - 1) {
    const pokemon = getLowestBit(rest)
    const isMatch =
      (test === null || test(game, pokemon, context)) && (isEligible === null || isEligible(game, pokemon, context))
    if (!isMatch) selected ^= 1 << pokemon
  }
  return selected
}

export function narrowSelection(select: Query, test: PokemonTest): Query {
  return (game, context) => {
    let selected = 0
    for (let rest = select(game, context); rest !== 0; rest &= rest - 1) {
      if (test(game, getLowestBit(rest), context)) selected |= rest & -rest
    }
    return selected
  }
}

/** The query returns a mask of Pokémon indices. */
export function compileSelector(selector: Selector, isEligible?: PokemonTest): Query {
  const criteria = compileCriteria(selector, isEligible)
  return (game, context) => selectPokemon(game, context, criteria, ALL_POKEMON)
}

export function compileExistenceTest(selector: Selector, isEligible?: PokemonTest): Predicate {
  const criteria = compileCriteria(selector, isEligible)
  return (game, context) => selectPokemon(game, context, criteria, ALL_POKEMON) !== 0
}
