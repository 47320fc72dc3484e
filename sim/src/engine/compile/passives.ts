import {
  SPECIAL_CONDITIONS,
  THIS_ATTACK,
  type Modifier,
  type ModifierOptions,
  type Passive,
  type Trigger,
} from '../../language/index.ts'
import { hasBit } from '../bits.ts'
import type { CompiledPassive, Query } from '../compiled-card.ts'
import { createFrame, getCounterpart, getSelf, getSourceCard } from '../context.ts'
import { GameEvent, internName, Stat, toEnergyIndex } from '../indices.ts'
import { compileAmount } from './amounts.ts'
import { compileCondition } from './conditions.ts'
import type { CompileScope } from './scope.ts'
import { compileSelector } from './selectors.ts'

function compileDetail({ attackName, pokemonName, type, condition }: ModifierOptions, scope: CompileScope): number {
  if (type) return toEnergyIndex(type)
  if (condition) return SPECIAL_CONDITIONS.indexOf(condition)
  if (attackName === THIS_ATTACK && scope.attack) return scope.attack.nameId
  return internName(attackName ?? pokemonName)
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
  const holds = passive.when && compileCondition(passive.when)
  const takeEffect = isModifier ? compileModifierAmount(passive) : compileTriggerStart(passive, scope)
  return {
    hook: isModifier ? Stat[passive.stat] : GameEvent[passive.event],
    detail: compileDetail(passive, scope),
    affectsOnlySelf: passive.scope.group === 'self',
    apply(game, context, subjects) {
      if ((selectScope(game, context) & subjects) === 0 || (holds && !holds(game, context))) return 0
      return takeEffect(game, context)
    },
  }
}
