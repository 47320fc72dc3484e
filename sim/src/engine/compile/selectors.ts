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

/** The keys that depend on the state of the game and are no field of `Criteria`. Other keys are facts of the top card. */
const TEST_COMPILERS: { [Key in keyof PokemonFilter]: (value: NonNullable<PokemonFilter[Key]>) => PokemonTest } = {
  exceptSelf: () => (_game, pokemon, context) => pokemon !== getSelf(context),
  hasAbility: () => hasAbility,
  hpAtMost: (hp) => (game, pokemon) => getMaxHp(game, pokemon) <= hp,
  retreatCostAtLeast: (cost) => (game, pokemon) => getRetreatCost(game, pokemon) >= cost,
  history: (history) => compileFlagTest(HISTORY_FLAGS[history]),
  condition: (condition) => compileFlagTest(condition === 'any' ? ALL_CONDITIONS : toConditionMask([condition])),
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
      .map((filter) => compileNestedFilter(filter, true))
      .reduce(
        (left, right) => (game, pokemon, context) => left(game, pokemon, context) || right(game, pokemon, context),
      ),
  not: (filter) => compileNestedFilter(filter, false),
}

function compileNestedFilter(filter: PokemonFilter, expectsMatch: boolean): PokemonTest {
  const criteria = compileCriteria({ ...filter, group: 'all' })
  return (game, pokemon, context) => (selectPokemon(game, context, criteria, 1 << pokemon) !== 0) === expectsMatch
}

function compileFilterEntry([key, value]: [string, unknown]): PokemonTest {
  const compileTest = TEST_COMPILERS[key as keyof PokemonFilter]
  if (compileTest) return compileTest(value as never)
  const getSlots = compileCardFilter({ [key]: value })
  return (game, pokemon) => (getSlots(game, getPokemonOwner(pokemon)) & getCardBit(game.getTopCardIndex(pokemon))) !== 0
}

function requireAll(tests: readonly PokemonTest[]): PokemonTest | null {
  if (tests.length === 0) return null
  return tests.reduce(
    (left, right) => (game, pokemon, context) => left(game, pokemon, context) && right(game, pokemon, context),
  )
}

/** A `Selector` whose most common keys are masks, so that they cost no call. */
interface Criteria {
  group: number
  /** Each keeps or drops all Pokémon of its kind. */
  active: number
  benched: number
  damaged: number
  undamaged: number
  /** Whether any of the fields below can rule a Pokémon out. */
  testsEachPokemon: boolean
  /** 0 matches every Pokémon. */
  stageMask: number
  typeMask: number
  test: PokemonTest | null
}

function toStageMask(stage: PokemonFilter['stage']): number {
  if (!stage) return 0
  return stage === 'evolution' ? 0b110 : 1 << STAGES.indexOf(stage)
}

export function compileCriteria(selector: Selector, isEligible?: PokemonTest): Criteria {
  const { group, spot, isDamaged, stage, types, ...filter } = selector
  const test = requireAll([...(isEligible ? [isEligible] : []), ...Object.entries(filter).map(compileFilterEntry)])
  return {
    group: Group[group],
    active: spot === 'bench' ? 0 : ALL_POKEMON,
    benched: spot === 'active' ? 0 : ALL_POKEMON,
    damaged: isDamaged === false ? 0 : ALL_POKEMON,
    undamaged: isDamaged === true ? 0 : ALL_POKEMON,
    testsEachPokemon: Boolean(stage ?? types ?? test),
    stageMask: toStageMask(stage),
    typeMask: toTypeMask(types ?? []),
    test,
  }
}

function getGroupMask(game: Game, context: Context, group: number): number {
  if (group === Group.self) return 1 << getSelf(context)
  if (group === Group.own) return getSideMask(getController(context))
  if (group === Group.opponent) return getSideMask(getController(context) ^ 1)
  if (group === Group.all) return ALL_POKEMON
  return group === Group.counterpart ? 1 << getCounterpart(context) : game.getRegister(Register.Chosen)
}

function testEachPokemon(
  game: Game,
  context: Context,
  { stageMask, typeMask, test }: Criteria,
  candidates: number,
): number {
  let selected = 0
  for (let rest = candidates; rest !== 0; rest &= rest - 1) {
    const pokemon = getLowestBit(rest)
    if (stageMask !== 0 && !hasBit(stageMask, game.getTopCard(pokemon).stage)) continue
    if (typeMask !== 0 && (getTypeMask(game, pokemon) & typeMask) === 0) continue
    if (test === null || test(game, pokemon, context)) selected |= 1 << pokemon
  }
  return selected
}

/** Returns those of the Pokémon in the mask `candidates` that meet `criteria`. */
export function selectPokemon(game: Game, context: Context, criteria: Criteria, candidates: number): number {
  const { activeMask, damagedMask } = game
  const selected =
    candidates &
    game.inPlayMask &
    getGroupMask(game, context, criteria.group) &
    ((activeMask & criteria.active) | (~activeMask & criteria.benched)) &
    ((damagedMask & criteria.damaged) | (~damagedMask & criteria.undamaged))
  return criteria.testsEachPokemon && selected !== 0 ? testEachPokemon(game, context, criteria, selected) : selected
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
