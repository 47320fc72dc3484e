import type { Card } from '@deck/domain/cards'
import type { EffectKind, Passive, Picker, Side, Step } from '../../language/index.ts'
import { NEXT, type CompiledCost, type Instruction, type Predicate } from '../compiled-card.ts'
import { getController, type Context } from '../context.ts'
import type { Game } from '../state/game.ts'

export interface CompiledStep {
  instructions: Instruction[]
  /** Whether visible information leaves it a chance to do something. Absent when the step after it decides. */
  isUseful?: Predicate
}

/** What a step can refer to while one effect of one card is compiled. */
export interface CompileScope {
  effectKind: EffectKind
  /** Present inside an attack. A verb that copies an attack clears `isCopyable`. */
  attack?: { cost: CompiledCost; isCopyable: boolean }
  compileSteps(steps: readonly Step[]): Required<CompiledStep>
  /** Appends a program to the card's instructions and returns its entry. */
  addProgram(instructions: readonly Instruction[]): number
  /** Returns the index of `passive` among the card's lasting passives. */
  addLastingPassive(passive: Passive): number
  /** These two have the card table reserve slots for cards from outside the deck. */
  addRentalName(name: string): void
  addStealTest(canSteal: (card: Card) => boolean): void
}

/** One compile function for each verb of the steps in `Group`. */
export type VerbCompilers<Group extends Step> = {
  [Verb in Group['verb']]: (step: Group & { verb: Verb }, scope: CompileScope) => CompiledStep
}

export const ALWAYS: Predicate = () => true

/** An exclusive or with this value turns the controller into the player that `role` names. */
export const toPlayerOffset = (role: Side | Picker): number => (role === 'opponent' ? 1 : 0)

export const getPlayer = (context: Context, playerOffset: number): number => getController(context) ^ playerOffset

export const skipInstructions =
  (count: number): Instruction =>
  () =>
    NEXT + count

/** For a verb that asks no question. */
export function compileSimpleStep(run: (game: Game, context: Context) => void, isUseful = ALWAYS): CompiledStep {
  const instruction: Instruction = (game, context) => {
    run(game, context)
    return NEXT
  }
  return { instructions: [instruction], isUseful }
}
