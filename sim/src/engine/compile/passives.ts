import {
  SPECIAL_CONDITIONS,
  type Modifier,
  type ModifierOptions,
  type Passive,
  type Trigger,
} from '../../language/index.ts'
import { getLowestBit, hasBit } from '../bits.ts'
import type { CompiledPassive, Predicate, Query } from '../compiled-card.ts'
import { createFrame, getController, getCounterpart, getSelf, getSourceCard } from '../context.ts'
import { GameEvent, internName, Stat, toEnergyIndex } from '../indices.ts'
import { compileAmount } from './amounts.ts'
import { compileCondition, requireBoth } from './conditions.ts'
import { ALWAYS, type CompileScope } from './scope.ts'
import { compileSelector } from './selectors.ts'

function compileDetail({ attackName, attackIndex, pokemonName, type, condition }: ModifierOptions): number {
  if (type) return toEnergyIndex(type)
  if (condition) return SPECIAL_CONDITIONS.indexOf(condition)
  return attackIndex ?? internName(attackName ?? pokemonName)
}

/** Among one player's working copies of an Ability, only the one with the lowest index passes. */
const isFirstCopyOfAbility: Predicate = (game, context) => {
  const abilityName = game.cards[getSourceCard(context)]!.definition.ability?.name
  const lowerIndices = (1 << getSelf(context)) - 1
  for (
    let rest = game.getPokemonMask(getController(context)) & lowerIndices & ~game.withoutAbilityMask;
    rest !== 0;
    rest &= rest - 1
  ) {
    if (game.getTopCard(getLowestBit(rest)).definition.ability?.name === abilityName) return false
  }
  return true
}

function compileModifierAmount({ amount, against }: Modifier): Query {
  const getAmount = compileAmount(amount)
  if (!against) return getAmount
  const selectAgainst = compileSelector(against)
  return (game, context) =>
    hasBit(selectAgainst(game, context), getCounterpart(context)) ? getAmount(game, context) : 0
}

function compileTriggerStart({ steps }: Trigger, scope: CompileScope): Query {
  const entry = scope.addProgram(scope.compileSteps(steps).instructions)
  return (game, context) => {
    game.observer?.onAbility?.(getSourceCard(context), getSelf(context))
    game.enqueueFrame(createFrame(context, entry))
    return 0
  }
}

export function compilePassive(passive: Passive, scope: CompileScope): CompiledPassive {
  const isModifier = passive.kind === 'modifier'
  const selectScope = compileSelector(passive.scope)
  const doesNotStack = isModifier && passive.doesNotStack === true
  const meetsCondition = passive.when && compileCondition(passive.when)
  const holds =
    doesNotStack && scope.effectKind === 'ability'
      ? requireBoth(isFirstCopyOfAbility, meetsCondition ?? ALWAYS)
      : meetsCondition
  const takeEffect = isModifier ? compileModifierAmount(passive) : compileTriggerStart(passive, scope)
  return {
    hook: isModifier ? Stat[passive.stat] : GameEvent[passive.event],
    detail: compileDetail(passive),
    doesNotStack,
    affectsOnlySelf: passive.scope.group === 'self',
    apply(game, context, subjects) {
      if ((selectScope(game, context) & subjects) === 0 || (holds && !holds(game, context))) return 0
      return takeEffect(game, context)
    },
  }
}
