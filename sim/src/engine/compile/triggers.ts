import { TIMED_EVENTS, type EffectKind, type Trigger } from '../../language/index.ts'
import { NEXT, STOP, type Instruction, type Predicate, type Query } from '../compiled-card.ts'
import { createFrame, getSelf, getSourceCard } from '../context.ts'
import { getCardBit } from '../indices.ts'
import { hasLastingEffect } from '../rules/lasting-effects.ts'
import { getRemainingHp, hasAbility } from '../rules/pokemon-stats.ts'
import { compileCondition, requireBoth } from './conditions.ts'
import { ALWAYS, compileSimpleStep, type CompileScope } from './scope.ts'

const hasSourceAbility: Predicate = (game, context) =>
  game.getTopCardIndex(getSelf(context)) === getSourceCard(context) && hasAbility(game, getSelf(context))

const hasSourceTool: Predicate = (game, context) =>
  (game.getTools(getSelf(context)) & getCardBit(getSourceCard(context))) !== 0

const hasSourceLastingEffect: Predicate = (game, context) =>
  hasLastingEffect(game, getSelf(context), getSourceCard(context))

const hasRemainingHp: Predicate = (game, context) => getRemainingHp(game, getSelf(context)) > 0

/** The kinds of trigger that an attack's effects can remove between an event and the reaction to it. */
const SOURCE_TESTS: Partial<Record<EffectKind, Predicate>> = {
  ability: hasSourceAbility,
  tool: hasSourceTool,
  attack: hasSourceLastingEffect,
}

/** What a queued trigger tests when it runs, because the effects queued ahead of it can have changed the result. */
function compileRunTest({ event }: Trigger, holds: Predicate, effectKind: EffectKind): Predicate {
  const tests = [SOURCE_TESTS[effectKind] ?? ALWAYS]
  // The condition of `damagedByAttack` is about the moment of the damage, so a later switch does not change it.
  if (event !== 'damagedByAttack') tests.push(holds)
  // Knock-outs are scored after the last end-of-turn effect. Until then a Pokémon at 0 HP must not heal or evolve.
  const isTurnEnd = event === 'ownTurnEnd' || event === 'opponentTurnEnd' || event === 'anyTurnEnd'
  if (isTurnEnd && (effectKind === 'ability' || effectKind === 'tool')) tests.push(hasRemainingHp)
  return tests.reduce(requireBoth)
}

/** Returns the entry of a program that moves the program at `entry` to the end of the queue. */
function addDeferredProgram(entry: number, scope: CompileScope): number {
  const { instructions } = compileSimpleStep((game, context) => game.enqueueFrame(createFrame(context, entry)))
  return scope.addProgram(instructions)
}

/**
 * The query queues the trigger's effect. A timed trigger is queued behind others without a test, because they can make
 * its condition true.
 */
export function compileTrigger(trigger: Trigger, scope: CompileScope): Query {
  const holds = trigger.when ? compileCondition(trigger.when) : ALWAYS
  const stillApplies = compileRunTest(trigger, holds, scope.effectKind)
  const isTimed = TIMED_EVENTS.includes(trigger.event)
  const startEffect: Instruction = (game, context) => {
    if (!stillApplies(game, context)) return STOP
    game.observer?.onAbility?.(getSourceCard(context), getSelf(context))
    return NEXT
  }
  const effectEntry = scope.addProgram([startEffect, ...scope.compileSteps(trigger.steps).instructions])
  // Triggers are queued by Pokémon index. Those of the event's own side must run first, whichever player that is.
  const entry = trigger.scope.group === 'opponent' ? addDeferredProgram(effectEntry, scope) : effectEntry
  return (game, context) => {
    if ((isTimed && game.hasQueuedEffect) || holds(game, context)) game.enqueueFrame(createFrame(context, entry))
    return 0
  }
}
