import type { ControlStep } from '../../language/index.ts'
import { NEXT, WAIT, type Instruction, type Predicate } from '../compiled-card.ts'
import { getController, getSelf } from '../context.ts'
import { NONE, Stat } from '../indices.ts'
import { getUsedAttackNameId } from '../rules/attacks.ts'
import { sumStat } from '../rules/passives.ts'
import { ask } from '../rules/questions.ts'
import { Phase, QuestionKind, Register, TurnFlag } from '../state/flags.ts'
import { compileAmount } from './amounts.ts'
import { compileFlips } from './coins.ts'
import { compileCondition, requireEither } from './conditions.ts'
import { ALWAYS, skipInstructions, type CompiledStep, type VerbCompilers } from './scope.ts'
import { compileTarget } from './targets.ts'

type Block = Required<CompiledStep>

/** The branches of a question that offers something optional. */
const ACCEPT: number = 0
const DECLINE: number = 1

function compileIfElse(holds: Predicate, ifTrue: Block, ifFalse: Block): Instruction[] {
  const distanceToElse = ifTrue.instructions.length + 2
  return [
    (game, context) => (holds(game, context) ? NEXT : distanceToElse),
    ...ifTrue.instructions,
    skipInstructions(ifFalse.instructions.length),
    ...ifFalse.instructions,
  ]
}

/** The controller picks among the branches that can do something. */
function compileBranchChoice(branches: readonly Block[]): Instruction[] {
  const bodyLength = branches.reduce((length, branch) => length + branch.instructions.length + 1, 0)
  const body: Instruction[] = []
  const distances: number[] = []
  for (const branch of branches) {
    distances.push(NEXT + body.length)
    body.push(...branch.instructions)
    body.push(skipInstructions(bodyLength - body.length - 1))
  }
  const chooseBranch: Instruction = (game, context) => {
    let options = 0
    for (let index = 0; index < branches.length; index++) {
      if (branches[index]!.isUseful(game, context)) options |= 1 << index
    }
    if (options === 0) return NEXT + bodyLength
    const branch = ask(game, getController(context), QuestionKind.Branch, options)
    return branch === NONE ? WAIT : distances[branch]!
  }
  return [chooseBranch, ...body]
}

export function compileTurnFlag(flag: number): Instruction {
  return (game) => {
    game.turnFlags |= flag
    return NEXT
  }
}

export const CONTROL_VERBS: VerbCompilers<ControlStep> = {
  require: () => ({ instructions: [] }),

  when({ condition, steps, otherwise }, scope) {
    const ifTrue = scope.compileSteps(steps)
    const ifFalse = scope.compileSteps(otherwise)
    return {
      instructions: compileIfElse(compileCondition(condition, scope.attack?.cost), ifTrue, ifFalse),
      isUseful: requireEither(ifTrue.isUseful, ifFalse.isUseful),
    }
  },

  flip({ heads, tails }, scope) {
    const ifHeads = scope.compileSteps(heads)
    const ifTails = scope.compileSteps(tails)
    const isHeads: Predicate = (game) => game.getRegister(Register.HeadsCount) > 0
    return {
      instructions: [...compileFlips(1, scope), ...compileIfElse(isHeads, ifHeads, ifTails)],
      isUseful: requireEither(ifHeads.isUseful, ifTails.isUseful),
    }
  },

  flipCoins: ({ count }, scope) => ({ instructions: compileFlips(count, scope) }),

  forceNextHeads: () => ({ instructions: [compileTurnFlag(TurnFlag.NextCoinIsHeads)], isUseful: ALWAYS }),

  repeat({ count, steps, isOptional }, { attack, compileSteps }) {
    const getCount = compileAmount(count, attack?.cost)
    const { instructions: body, isUseful } = compileSteps(steps)
    const startLoop: Instruction = (game, context) => {
      const self = getSelf(context)
      const extraCount = attack ? sumStat(game, self, Stat.extraRepeats, self, getUsedAttackNameId(game)) : 0
      game.setRegister(Register.RepeatCount, getCount(game, context) + extraCount)
      game.setRegister(Register.RoundCount, 0)
      return NEXT + body.length
    }
    const continueLoop: Instruction = (game, context) => {
      const roundCount = game.getRegister(Register.RoundCount)
      let answer = roundCount < game.getRegister(Register.RepeatCount) ? ACCEPT : DECLINE
      if (isOptional && answer === ACCEPT) {
        answer = isUseful(game, context) ? ask(game, getController(context), QuestionKind.Branch, 0b11) : DECLINE
      }
      if (answer === NONE) return WAIT
      game.setRegister(Register.Result, roundCount)
      game.setRegister(Register.RoundCount, roundCount + 1)
      return answer === ACCEPT ? -body.length : NEXT
    }
    return { instructions: [startLoop, ...body, continueLoop], isUseful }
  },

  choosePokemon({ target }) {
    const { instructions, hasCandidate } = compileTarget(target)
    return { instructions, isUseful: hasCandidate }
  },

  chooseBranch({ branches }, scope) {
    const blocks = branches.map(scope.compileSteps)
    return {
      instructions: compileBranchChoice(blocks),
      isUseful: blocks.map((block) => block.isUseful).reduce(requireEither),
    }
  },

  optionally({ steps }, scope) {
    const block = scope.compileSteps(steps)
    return {
      instructions: compileBranchChoice([block, { instructions: [], isUseful: ALWAYS }]),
      isUseful: block.isUseful,
    }
  },

  independently({ steps }, scope) {
    const blocks = steps.map((step) => scope.compileSteps([step]))
    return {
      instructions: blocks.flatMap((block) => block.instructions),
      isUseful: blocks.map((block) => block.isUseful).reduce(requireEither),
    }
  },

  endTurn() {
    const endTurn: Instruction = (game) => {
      game.phase = Phase.TurnEnd
      return NEXT
    }
    return { instructions: [endTurn] }
  },
}
