import {
  SPECIAL_CONDITIONS,
  TIMED_EVENTS,
  type EffectKind,
  type Modifier,
  type ModifierOptions,
  type Passive,
  type Selector,
  type Trigger,
} from '../../language/index.ts'
import { getLowestBit } from '../bits.ts'
import { NEXT, STOP, type CompiledPassive, type Instruction, type Predicate, type Query } from '../compiled-card.ts'
import { createFrame, getController, getCounterpart, getSelf, getSourceCard } from '../context.ts'
import { GameEvent, internName, NONE, Stat, toEnergyIndex } from '../indices.ts'
import { hasLastingEffect } from '../rules/lasting-effects.ts'
import { hasAbility } from '../rules/pokemon-stats.ts'
import { selectPokemon } from '../rules/selection.ts'
import { MAX_RESOLVED_AMOUNT } from '../state/passive-entry.ts'
import { compileAmount } from './amounts.ts'
import { compileCondition, requireBoth } from './conditions.ts'
import { ALWAYS, type CompileScope } from './scope.ts'
import { compileCriteria, dependsOnCardsOnly } from './selectors.ts'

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

function compileModifierCondition({ when, doesNotStack }: Modifier, scope: CompileScope): Predicate | undefined {
  const holds = when && compileCondition(when)
  return doesNotStack && scope.effectKind === 'ability' ? requireBoth(isFirstCopyOfAbility, holds ?? ALWAYS) : holds
}

/** The query returns the amount, or 0 while the modifier does not apply. */
function compileModifier(modifier: Modifier, scope: CompileScope): Query {
  const holds = compileModifierCondition(modifier, scope)
  const getAmount = compileAmount(modifier.amount)
  const against = modifier.against && compileCriteria(modifier.against)
  if (!holds && !against) return getAmount
  return (game, context) => {
    if (holds && !holds(game, context)) return 0
    return !against || selectPokemon(game, context, against, 1 << getCounterpart(context)) !== 0
      ? getAmount(game, context)
      : 0
  }
}

const hasSourceAbility: Predicate = (game, context) =>
  game.getTopCardIndex(getSelf(context)) === getSourceCard(context) && hasAbility(game, getSelf(context))

const hasSourceLastingEffect: Predicate = (game, context) =>
  hasLastingEffect(game, getSelf(context), getSourceCard(context))

/** The kinds of trigger that an attack's effects can remove between an event and the reaction to it. */
const SOURCE_TESTS: Partial<Record<EffectKind, Predicate>> = {
  ability: hasSourceAbility,
  attack: hasSourceLastingEffect,
}

/**
 * The query queues the trigger's effect. The effect tests its source and its condition when it runs, because the effects
 * queued ahead of it can change both. For the same reason a timed trigger is queued behind others without a test.
 */
function compileTrigger({ event, when, steps }: Trigger, scope: CompileScope): Query {
  const holds = when ? compileCondition(when) : ALWAYS
  const stillApplies = requireBoth(SOURCE_TESTS[scope.effectKind] ?? ALWAYS, holds)
  const isTimed = TIMED_EVENTS.includes(event)
  const startEffect: Instruction = (game, context) => {
    if (!stillApplies(game, context)) return STOP
    game.observer?.onAbility?.(getSourceCard(context), getSelf(context))
    return NEXT
  }
  const entry = scope.addProgram([startEffect, ...scope.compileSteps(steps).instructions])
  return (game, context) => {
    if ((isTimed && game.hasQueuedEffect) || holds(game, context)) game.enqueueFrame(createFrame(context, entry))
    return 0
  }
}

function compileFixedModifier(modifier: Modifier, { effectKind }: CompileScope): CompiledPassive['fixedModifier'] {
  const { scope, against, amount, when, doesNotStack } = modifier
  if (when || doesNotStack || compileDetail(modifier) !== NONE) return null
  if (typeof amount !== 'number' || Math.abs(amount) > MAX_RESOLVED_AMOUNT) return null
  // The sides of a Stadium's selector are relative to the Pokémon that is looked up.
  const isFixed = (selector: Selector) =>
    dependsOnCardsOnly(selector) && (effectKind !== 'stadium' || selector.group === 'all')
  if (!isFixed(scope) || (against && !isFixed(against))) return null
  return { amount, against: against ? compileCriteria(against) : null }
}

export function compilePassive(passive: Passive, scope: CompileScope): CompiledPassive {
  const isModifier = passive.kind === 'modifier'
  return {
    hook: isModifier ? Stat[passive.stat] : GameEvent[passive.event],
    detail: compileDetail(passive),
    doesNotStack: isModifier && passive.doesNotStack === true,
    scope: compileCriteria(passive.scope),
    takeEffect: isModifier ? compileModifier(passive, scope) : compileTrigger(passive, scope),
    fixedModifier: isModifier ? compileFixedModifier(passive, scope) : null,
  }
}
