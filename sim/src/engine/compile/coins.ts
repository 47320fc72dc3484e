import type { Amount } from '../../language/index.ts'
import { CardKind, NEXT, WAIT, type Instruction, type Predicate } from '../compiled-card.ts'
import { getController, getSelf, getSourceCard } from '../context.ts'
import { getCardOwner, NONE, Stat } from '../indices.ts'
import { getUsedAttackNameId } from '../rules/attacks.ts'
import { flipEffectCoin } from '../rules/luck.ts'
import { hasStat, sumStat } from '../rules/passives.ts'
import { ask } from '../rules/questions.ts'
import { QuestionKind, Register, TurnFlag } from '../state/flags.ts'
import { compileAmount } from './amounts.ts'
import { ALWAYS, type CompileScope } from './scope.ts'

const PREVIOUS = -1

const flipUntilTails: Instruction = (game, context) => {
  let headsCount = 0
  while (flipEffectCoin(game, getController(context))) headsCount++
  game.setRegister(Register.HeadsCount, headsCount)
  return NEXT
}

function compileCountedFlips(count: Amount, { attack }: CompileScope): Instruction {
  const getCount = compileAmount(count, attack?.cost)
  return (game, context) => {
    const self = getSelf(context)
    const extraCount = attack ? sumStat(game, self, Stat.extraCoins, self, getUsedAttackNameId(game)) : 0
    let headsCount = 0
    for (let remaining = getCount(game, context) + extraCount; remaining > 0; remaining--) {
      if (flipEffectCoin(game, getController(context))) headsCount++
    }
    game.setRegister(Register.HeadsCount, headsCount)
    return NEXT
  }
}

/** The opponent's Stadium and a Supporter that an Ability copied are not the controller's Trainers. */
const isOwnTrainer: Predicate = (game, context) => {
  const card = getSourceCard(context)
  if (getCardOwner(card) === getController(context)) return true
  return game.cards[card]!.kind === CardKind.Supporter && game.hasTurnFlag(TurnFlag.TrainerCopiedSupporter)
}

/** Branch 0 flips again, and branch 1 keeps the result. */
function compileReflipOffer(stat: number, usedFlag: number, applies = ALWAYS): Instruction {
  return (game, context) => {
    if (!hasStat(game, getSelf(context), stat) || game.hasTurnFlag(usedFlag) || !applies(game, context)) return NEXT
    const branch = ask(game, getController(context), QuestionKind.Branch, 0b11)
    if (branch === NONE) return WAIT
    if (branch === 1) return NEXT
    game.turnFlags |= usedFlag
    return PREVIOUS
  }
}

/** The instructions leave the number of heads in `Register.HeadsCount`. */
export function compileFlips(count: Amount | 'untilTails', scope: CompileScope): Instruction[] {
  const flipCoins = count === 'untilTails' ? flipUntilTails : compileCountedFlips(count, scope)
  if (scope.effectKind === 'ability') return [flipCoins]
  const offerReflip =
    scope.effectKind === 'attack'
      ? compileReflipOffer(Stat.mayReflipAttackCoins, TurnFlag.ReflippedAttackCoins)
      : compileReflipOffer(Stat.mayReflipTrainerCoins, TurnFlag.ReflippedTrainerCoins, isOwnTrainer)
  return [flipCoins, offerReflip]
}
