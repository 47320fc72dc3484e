import { STAGES } from '@deck/domain/cards'
import type { PokemonFilter, PokemonHistory, Selector } from '../../language/index.ts'
import { getLowestBit, hasBit } from '../bits.ts'
import { Group, type Criteria, type PokemonTest, type Predicate, type Query } from '../compiled-card.ts'
import { getSelf } from '../context.ts'
import { ALL_POKEMON, getCardBit, getPokemonOwner, toConditionMask, toEnergyIndex, toTypeMask } from '../indices.ts'
import { canBeHealed } from '../rules/damage.ts'
import { countAllProvidedEnergy, countProvidedEnergy } from '../rules/energy.ts'
import { getMaxHp, getRetreatCost, hasAbility } from '../rules/pokemon-stats.ts'
import { selectPokemon } from '../rules/selection.ts'
import { ALL_CONDITIONS, PokemonFlag } from '../state/flags.ts'
import { compileCardFilter } from './card-filters.ts'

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
  canBeHealed: () => canBeHealed,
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

/** Whether the result of `selector` can change only with the top cards in play, or with their types. */
export function dependsOnCardsOnly({ group, spot, isDamaged, ...filter }: Selector): boolean {
  const hasStateKey = Object.keys(filter).some((key) => key in TEST_COMPILERS)
  return Group[group] <= Group.all && !spot && isDamaged === undefined && !hasStateKey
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
