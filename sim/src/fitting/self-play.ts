import { ActionList } from '../engine/actions.ts'
import { applyAction } from '../engine/apply-action.ts'
import type { CompiledDeck } from '../engine/compiled-card.ts'
import { listActions } from '../engine/list-actions.ts'
import type { RandomSource } from '../engine/random.ts'
import { startGame } from '../engine/rules/set-up.ts'
import { createCardTable } from '../engine/state/card-table.ts'
import { Phase } from '../engine/state/flags.ts'
import { Game } from '../engine/state/game.ts'
import { Evaluator, WIN } from '../players/evaluation/evaluator.ts'
import { copyFeatures, type CompiledWeights } from '../players/evaluation/network.ts'
import { StandardPlayer } from '../players/standard-player.ts'
import type { PositionBuffer } from './position-buffer.ts'

/** The λ of TD(λ): the share of a target that comes from later targets and not from the next evaluation. */
const TRACE_DECAY = 0.5
/** Shrinks an edge by each turn that it takes, so that the player who is ahead makes progress. */
const DISCOUNT = 0.99
/** One decision in this many is random, so that the network also sees the positions that it avoids. */
const EXPLORATION_INTERVAL = 40

interface Position {
  features: Int16Array
  /** The evaluation for the player whose turn has ended, from 0 to 1. */
  value: number
  /** Whether a random action was taken between this position and the next. */
  precedesExploration: boolean
}

/** `finalScore` is the result for the player of the last position. */
function addTargets(buffer: PositionBuffer, positions: readonly Position[], finalScore: number): void {
  let target = finalScore
  for (const { features, value, precedesExploration } of positions.toReversed()) {
    if (precedesExploration) target = value
    else buffer.add(features, target)
    target = 0.5 + DISCOUNT * (0.5 - (TRACE_DECAY * target + (1 - TRACE_DECAY) * value))
  }
}

/** Plays `gameCount` games with `standard` on both sides, and adds the position after each turn to `buffer`. */
export function playTrainingGames(
  decks: readonly [CompiledDeck, CompiledDeck],
  weights: CompiledWeights,
  gameCount: number,
  random: RandomSource,
  buffer: PositionBuffer,
): void {
  const table = createCardTable(decks)
  const game = new Game(table)
  const actions = new ActionList()
  const evaluator = new Evaluator(table, weights)
  const players = decks.map(() => new StandardPlayer(table, weights))

  for (let gameIndex = 0; gameIndex < gameCount; gameIndex++) {
    const positions: Position[] = []
    let lastPlayer = 0
    startGame(game, random.nextSeed(), gameIndex & 1)
    for (const player of players) player.startGame(random.nextSeed())
    while (game.phase !== Phase.Over) {
      if (game.turn > positions.length + 1 && game.questionOptions === 0) {
        lastPlayer = game.turnPlayer ^ 1
        const value = evaluator.evaluateWithOwnHand(game, lastPlayer) / WIN
        positions.push({ features: copyFeatures(), value, precedesExploration: false })
      }
      listActions(game, actions)
      if (actions.count === 1) applyAction(game, actions.get(0))
      else if (random.nextBelow(EXPLORATION_INTERVAL) > 0)
        applyAction(game, players[game.decidingPlayer]!.chooseAction(game, actions))
      else {
        players[game.decidingPlayer]!.startGame(random.nextSeed())
        applyAction(game, actions.get(random.nextBelow(actions.count)))
        if (positions.length > 0) positions.at(-1)!.precedesExploration = true
      }
    }
    addTargets(buffer, positions, evaluator.evaluate(game, lastPlayer, 0) / WIN)
  }
}
