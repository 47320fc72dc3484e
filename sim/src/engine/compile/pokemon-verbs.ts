import type { PokemonStep } from '../../language/index.ts'
import { getLowestBit, hasBit } from '../bits.ts'
import { NEXT, WAIT, type PokemonTest } from '../compiled-card.ts'
import { getController, getSelf, getSourceCard } from '../context.ts'
import { getPokemonOwner, NONE, Stat } from '../indices.ts'
import type { DamageCause } from '../observer.ts'
import { removeFromPlay, removeTools, switchActive } from '../rules/board.ts'
import { addDamage, applyWeakness, canBeHealed, healDamage, modifyAttackDamage } from '../rules/damage.ts'
import { hasStat } from '../rules/passives.ts'
import { getRemainingHp } from '../rules/pokemon-stats.ts'
import { ask, askForCard } from '../rules/questions.ts'
import { PokemonFlag, QuestionKind } from '../state/flags.ts'
import { compileAmount, compileCount } from './amounts.ts'
import type { CompileScope, VerbCompilers } from './scope.ts'
import { compileSelector, isActive } from './selectors.ts'
import { compileEffectTarget, compileTarget, forEachTarget, withSingleTarget } from './targets.ts'

const isBenched: PokemonTest = (game, pokemon) => !hasBit(game.activeMask, pokemon)
const isDamaged: PokemonTest = (game, pokemon) => game.getDamage(pokemon) > 0
const hasTool: PokemonTest = (game, pokemon) => game.getTools(pokemon) !== 0

function getDamageCause({ effectKind }: CompileScope): DamageCause {
  if (effectKind === 'attack') return 'attackEffect'
  return effectKind === 'ability' ? 'ability' : 'trainer'
}

export const POKEMON_VERBS: VerbCompilers<PokemonStep> = {
  hurt({ target, amount, modifiedBy }, scope) {
    const getAmount = compileAmount(amount, scope.attack?.cost)
    const cause = getDamageCause(scope)
    // Damage that Weakness applies to is not an effect, so `attackEffectsPrevented` does not block it.
    const targets = modifiedBy ? compileTarget(target) : compileEffectTarget(target, scope)
    return forEachTarget(targets, (game, pokemon, context) => {
      const self = getSelf(context)
      if (cause === 'ability' && hasStat(game, pokemon, Stat.abilityDamagePrevented, self)) return
      let damage = getAmount(game, context)
      if (modifiedBy === 'attackModifiers') damage = modifyAttackDamage(game, self, pokemon, damage, NONE)
      if (modifiedBy === 'weakness' && isActive(game, pokemon, context))
        damage = applyWeakness(game, self, pokemon, damage)
      addDamage(game, pokemon, damage, getSourceCard(context), cause)
    })
  },

  heal({ target, amount }, scope) {
    const getAmount = compileCount(amount, scope.attack?.cost)
    return forEachTarget(
      compileEffectTarget({ isDamaged: true, ...target }, scope, canBeHealed),
      (game, pokemon, context) => healDamage(game, pokemon, getAmount(game, context), getSourceCard(context)),
    )
  },

  lowerHpTo({ target, amount }, scope) {
    const getHp = compileAmount(amount, scope.attack?.cost)
    const cause = getDamageCause(scope)
    return forEachTarget(compileEffectTarget(target, scope), (game, pokemon, context) =>
      addDamage(game, pokemon, getRemainingHp(game, pokemon) - getHp(game, context), getSourceCard(context), cause),
    )
  },

  moveDamage({ target, to, amount }, scope) {
    const getAmount = compileCount(amount, scope.attack?.cost)
    const selectReceiver = compileSelector(to)
    const cause = getDamageCause(scope)
    return forEachTarget(compileTarget(target, isDamaged), (game, pokemon, context) => {
      const damage = Math.min(getAmount(game, context), game.getDamage(pokemon))
      game.setDamage(pokemon, game.getDamage(pokemon) - damage)
      game.observer?.onHeal?.(pokemon, damage, getSourceCard(context))
      addDamage(game, getLowestBit(selectReceiver(game, context)), damage, getSourceCard(context), cause)
      return damage
    })
  },

  knockOut({ target }, scope) {
    const cause = getDamageCause(scope)
    return forEachTarget(compileEffectTarget(target, scope), (game, pokemon, context) => {
      game.addFlags(pokemon, PokemonFlag.KnockedOutByEffect)
      addDamage(game, pokemon, getRemainingHp(game, pokemon), getSourceCard(context), cause)
    })
  },

  switchIn: ({ target }, scope) =>
    forEachTarget(compileEffectTarget(target, scope, isBenched), (game, pokemon) =>
      switchActive(game, pokemon, 'effect'),
    ),

  switchOut({ target }, scope) {
    const hasReplacement: PokemonTest = (game, pokemon, context) =>
      isActive(game, pokemon, context) && game.getBenchMask(getPokemonOwner(pokemon)) !== 0
    return withSingleTarget(compileEffectTarget(target, scope, hasReplacement), (game, pokemon) => {
      const owner = getPokemonOwner(pokemon)
      const newActive = ask(game, owner, QuestionKind.Pokemon, game.getBenchMask(owner))
      if (newActive === NONE) return WAIT
      switchActive(game, newActive, 'effect')
      return NEXT
    })
  },

  removeFromPlay: ({ target, to }, scope) =>
    forEachTarget(compileEffectTarget(target, scope), (game, pokemon, context) =>
      removeFromPlay(game, pokemon, to, getSourceCard(context)),
    ),

  removeTools({ target, to, count }, scope) {
    const holders = compileEffectTarget(target, scope, hasTool)
    if (count === 'all') {
      return forEachTarget(holders, (game, pokemon, context) =>
        removeTools(game, pokemon, game.getTools(pokemon), to, getSourceCard(context)),
      )
    }
    return withSingleTarget(holders, (game, pokemon, context) => {
      const slot = askForCard(game, getController(context), getPokemonOwner(pokemon), game.getTools(pokemon))
      if (slot === NONE) return WAIT
      removeTools(game, pokemon, 1 << slot, to, getSourceCard(context))
      return NEXT
    })
  },
}
