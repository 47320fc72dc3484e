import type { ControlStep } from '../../language/index.ts'
import { NEXT, WAIT, type Instruction, type Predicate } from '../compiled-card.ts'
import { getController } from '../context.ts'
import { NONE } from '../indices.ts'
import { ask } from '../rules/questions.ts'
import { Phase, QuestionKind, Register, TurnFlag } from '../state/flags.ts'
import { compileAmount } from './amounts.ts'
import { compileFlips } from './coins.ts'
import { compileCondition, requireEither } from './conditions.ts'
import { ALWAYS, skipInstructions, type CompiledStep, type VerbCompilers } from './scope.ts'
import { compileTarget } from './targets.ts'

type Block = Required<CompiledStep>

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

  repeat({ count, steps }, scope) {
    const getCount = compileAmount(count, scope.attack?.cost)
    const { instructions: body, isUseful } = scope.compileSteps(steps)
    const startLoop: Instruction = (game, context) => {
      game.setRegister(Register.RepeatCount, getCount(game, context))
      return NEXT + body.length
    }
    const continueLoop: Instruction = (game) => {
      if (game.getRegister(Register.RepeatCount) === 0) return NEXT
      game.addToRegister(Register.RepeatCount, -1)
      return -body.length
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

  endTurn() {
    const endTurn: Instruction = (game) => {
      game.phase = Phase.TurnEnd
      return NEXT
    }
    return { instructions: [endTurn] }
  },
}
