import type { AttackStep } from '../../language/index.ts'
import { NEXT, STOP, stopEffect, type Instruction } from '../compiled-card.ts'
import { createFrame, getController, getSelf } from '../context.ts'
import { getUsedAttackNameId } from '../rules/attacks.ts'
import { resolveAttackDamage } from '../rules/damage.ts'
import { Register, TurnFlag } from '../state/flags.ts'
import { compileAmount } from './amounts.ts'
import { compileTurnFlag } from './control-verbs.ts'
import { compileSimpleStep, type VerbCompilers } from './scope.ts'
import { compileTarget, forEachTarget } from './targets.ts'

export const ATTACK_VERBS: VerbCompilers<AttackStep> = {
  addDamage({ amount }, scope) {
    const getAmount = compileAmount(amount, scope.attack?.cost)
    const addDamage: Instruction = (game, context) => {
      game.addToRegister(Register.AttackDamage, getAmount(game, context))
      return NEXT
    }
    return { instructions: [addDamage] }
  },

  setDamage({ amount }, scope) {
    const getAmount = compileAmount(amount, scope.attack?.cost)
    const setDamage: Instruction = (game, context) => {
      game.setRegister(Register.AttackDamage, getAmount(game, context))
      return NEXT
    }
    return { instructions: [setDamage] }
  },

  dealDamage({ target, amount }, scope) {
    const getAmount = compileAmount(amount, scope.attack?.cost)
    return forEachTarget(compileTarget(target), (game, pokemon, context) =>
      game.setPendingDamage(pokemon, game.getPendingDamage(pokemon) + getAmount(game, context)),
    )
  },

  ignore({ what }) {
    const flag = what === 'weakness' ? TurnFlag.AttackIgnoresWeakness : TurnFlag.AttackIgnoresDefenderEffects
    return { instructions: [compileTurnFlag(flag)] }
  },

  cancelAttack: () => ({ instructions: [stopEffect] }),

  // The damage is done by the last instruction of the attack, so these steps are queued ahead of the reactions to it.
  afterDamage({ steps }, scope) {
    const entry = scope.addProgram(scope.compileSteps(steps).instructions)
    const queueSteps: Instruction = (game, context) => {
      game.enqueueFrame(createFrame(context, entry))
      return NEXT
    }
    return { instructions: [queueSteps] }
  },

  // Like `require`, this is read when the legal attacks are listed.
  allowCost: () => ({ instructions: [] }),

  attackAgain({ damage }, scope) {
    const hitAgain: Instruction = (game, context) => {
      const attacker = getSelf(context)
      if (attacker !== game.getActive(getController(context))) return STOP
      game.setRegister(Register.AttackDamage, damage)
      resolveAttackDamage(game, attacker, getUsedAttackNameId(game))
      return STOP
    }
    const entry = scope.addProgram([hitAgain])
    return compileSimpleStep((game, context) => {
      game.deferredFrame = createFrame(context, entry)
    })
  },
}
