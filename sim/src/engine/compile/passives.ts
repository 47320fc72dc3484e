import {
  SPECIAL_CONDITIONS,
  type Modifier,
  type ModifierOptions,
  type Passive,
  type Selector,
} from '../../language/index.ts'
import { getLowestBit } from '../bits.ts'
import type { CompiledPassive, Predicate, Query } from '../compiled-card.ts'
import { getController, getCounterpart, getSelf, getSourceCard } from '../context.ts'
import { GameEvent, internName, NONE, Stat, toEnergyIndex } from '../indices.ts'
import { selectPokemon } from '../rules/selection.ts'
import { MAX_RESOLVED_AMOUNT } from '../state/passive-entry.ts'
import { compileAmount } from './amounts.ts'
import { compileCondition, requireBoth } from './conditions.ts'
import { ALWAYS, type CompileScope } from './scope.ts'
import { compileCriteria, dependsOnCardsOnly } from './selectors.ts'
import { compileTrigger } from './triggers.ts'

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
