import type { SpecialConditionStep } from '../../language/index.ts'
import type { PokemonTest } from '../compiled-card.ts'
import { getController, getSourceCard } from '../context.ts'
import { toConditionMask } from '../indices.ts'
import { pickRandomBit } from '../rules/luck.ts'
import { cureConditions, DEFAULT_POISON_DAMAGE, inflictConditions } from '../rules/special-conditions.ts'
import { ALL_CONDITIONS, PokemonFlag } from '../state/flags.ts'
import type { VerbCompilers } from './scope.ts'
import { compileFlagTest, isActive } from './selectors.ts'
import { compileEffectTarget, compileTarget, forEachTarget } from './targets.ts'

export const SPECIAL_CONDITION_VERBS: VerbCompilers<SpecialConditionStep> = {
  inflict({ target, conditions, poisonDamage = DEFAULT_POISON_DAMAGE, isDeepSleep }, scope) {
    const conditionMask = toConditionMask(conditions)
    return forEachTarget(compileEffectTarget(target, scope, isActive), (game, pokemon, context) => {
      inflictConditions(game, pokemon, conditionMask, poisonDamage, getSourceCard(context))
      if (isDeepSleep) game.addFlags(pokemon, PokemonFlag.InDeepSleep)
    })
  },

  inflictRandom({ target, conditions }, scope) {
    const conditionMask = toConditionMask(conditions)
    const lacksCondition: PokemonTest = (game, pokemon, context) =>
      isActive(game, pokemon, context) && (conditionMask & ~game.getFlags(pokemon)) !== 0
    return forEachTarget(compileEffectTarget(target, scope, lacksCondition), (game, pokemon, context) => {
      const index = pickRandomBit(game, getController(context), conditionMask & ~game.getFlags(pokemon))
      inflictConditions(game, pokemon, 1 << index, DEFAULT_POISON_DAMAGE, getSourceCard(context))
    })
  },

  cure({ target, conditions }) {
    const conditionMask = toConditionMask(conditions)
    return forEachTarget(compileTarget(target, compileFlagTest(conditionMask)), (game, pokemon) =>
      cureConditions(game, pokemon, conditionMask),
    )
  },

  cureRandom: ({ target }) =>
    forEachTarget(compileTarget(target, compileFlagTest(ALL_CONDITIONS)), (game, pokemon, context) => {
      const index = pickRandomBit(game, getController(context), game.getFlags(pokemon) & ALL_CONDITIONS)
      cureConditions(game, pokemon, 1 << index)
    }),
}
