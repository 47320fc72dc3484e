import type { Target } from '../../language/index.ts'
import { countBits, getLowestBit } from '../bits.ts'
import { NEXT, WAIT, type Instruction, type PokemonTest, type Predicate, type Query } from '../compiled-card.ts'
import { getController, getSelf, type Context } from '../context.ts'
import { getPokemonOwner, NONE, Stat } from '../indices.ts'
import type { PokemonIndex } from '../observer.ts'
import { pickRandomBit } from '../rules/luck.ts'
import { hasStat } from '../rules/passives.ts'
import { ask } from '../rules/questions.ts'
import { QuestionKind, Register } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { getPlayer, toPlayerOffset, type CompiledStep, type CompileScope } from './scope.ts'
import { compileExistenceTest, compileSelector, narrowSelection } from './selectors.ts'

export interface CompiledTarget {
  /** Makes the pick, if the target has one. */
  instructions: Instruction[]
  /** Valid after `instructions` have run. */
  getTargets: Query
  hasCandidate: Predicate
}

/** `isEligible` keeps Pokémon that the verb can do nothing to out of the pick, which is stored in `register`. */
export function compileTarget(
  { pick, ...selector }: Target,
  isEligible?: PokemonTest,
  register: number = Register.Chosen,
): CompiledTarget {
  const getCandidates = compileSelector(selector, isEligible)
  const hasCandidate = compileExistenceTest(selector, isEligible)
  if (!pick) return { instructions: [], getTargets: getCandidates, hasCandidate }

  const playerOffset = toPlayerOffset(pick.by)
  const clearPicks: Instruction = (game) => {
    game.setRegister(register, 0)
    return NEXT
  }
  const makePicks: Instruction = (game, context) => {
    const player = getPlayer(context, playerOffset)
    const candidates = getCandidates(game, context)
    if (countBits(candidates) <= pick.count) {
      game.setRegister(register, candidates)
      return NEXT
    }
    while (countBits(game.getRegister(register)) < pick.count) {
      const options = candidates & ~game.getRegister(register)
      const pokemon =
        pick.by === 'random' ? pickRandomBit(game, player, options) : ask(game, player, QuestionKind.Pokemon, options)
      if (pokemon === NONE) return WAIT
      game.addToRegister(register, 1 << pokemon)
    }
    return NEXT
  }
  return { instructions: [clearPicks, makePicks], getTargets: (game) => game.getRegister(register), hasCandidate }
}

const isOpenToAttackEffects: PokemonTest = (game, pokemon, context) =>
  getPokemonOwner(pokemon) === getController(context) ||
  !hasStat(game, pokemon, Stat.attackEffectsPrevented, getSelf(context))

/** Like `compileTarget`, but a Pokémon that is protected from the effects of attacks can be picked to no effect. */
export function compileEffectTarget(
  target: Target,
  scope: CompileScope,
  isEligible?: PokemonTest,
  register?: number,
): CompiledTarget {
  const compiled = compileTarget(target, isEligible, register)
  if (scope.effectKind !== 'attack' || target.group === 'self' || target.group === 'own') return compiled
  return { ...compiled, getTargets: narrowSelection(compiled.getTargets, isOpenToAttackEffects) }
}

/** Calls `affect` for each target, and stores the sum of what it returns, or else the count, as `previousResult`. */
export function forEachTarget(
  { instructions, getTargets, hasCandidate }: CompiledTarget,
  affect: (game: Game, pokemon: PokemonIndex, context: Context) => number | void,
): CompiledStep {
  const affectTargets: Instruction = (game, context) => {
    let result = 0
    for (let rest = getTargets(game, context); rest !== 0; rest &= rest - 1) {
      result += affect(game, getLowestBit(rest), context) ?? 1
    }
    game.setRegister(Register.Result, result)
    return NEXT
  }
  return { instructions: [...instructions, affectTargets], isUseful: hasCandidate }
}

/** For a verb that asks a question about a single target. `affect` returns `NEXT` or `WAIT`. */
export function withSingleTarget(
  { instructions, getTargets, hasCandidate }: CompiledTarget,
  affect: (game: Game, pokemon: PokemonIndex, context: Context) => number,
): CompiledStep {
  const affectTarget: Instruction = (game, context) => {
    const pokemon = getLowestBit(getTargets(game, context))
    return pokemon === NONE ? NEXT : affect(game, pokemon, context)
  }
  return { instructions: [...instructions, affectTarget], isUseful: hasCandidate }
}
