import { ActionList } from '../engine/actions.ts'
import { applyAction } from '../engine/apply-action.ts'
import type { CompiledDeck } from '../engine/compiled-card.ts'
import { listActions } from '../engine/list-actions.ts'
import { hashSeed, type RandomSource } from '../engine/random.ts'
import { startGame } from '../engine/rules/set-up.ts'
import { createCardTable } from '../engine/state/card-table.ts'
import { Phase } from '../engine/state/flags.ts'
import { Game } from '../engine/state/game.ts'
import { Evaluator, WIN } from '../players/evaluation/evaluator.ts'
import { copyFeatures, type CompiledWeights } from '../players/evaluation/network.ts'
import { StandardPlayer } from '../players/standard-player.ts'
import type { LabelledPosition, PositionBuffer } from './position-buffer.ts'

/** The λ of TD(λ): the share of a target that comes from later targets and not from the next evaluation. */
const TRACE_DECAY = 0.6
/** Shrinks an edge by each turn that it takes, so that the player who is ahead makes progress. */
const DISCOUNT = 0.99
/** The turns after a position that its target is computed from. */
const TARGET_TURN_COUNT = 4

interface Position {
  /** Null when the game is over. */
  features: Int16Array | null
  /** The evaluation for the player whose turn has ended, from 0 to 1. */
  value: number
}

/** Plays turns with `standard` on both sides. */
class TurnRunner {
  private readonly actions = new ActionList()
  private readonly players: readonly StandardPlayer[]
  private readonly evaluator: Evaluator

  constructor(players: readonly StandardPlayer[], evaluator: Evaluator) {
    this.players = players
    this.evaluator = evaluator
  }

  /** The first turn includes the set-up. */
  playTurn(game: Game, seed: number): Position {
    const { actions, players } = this
    const turn = Math.max(1, game.turn)
    const player = game.phase === Phase.SetUp ? game.firstPlayer : game.turnPlayer
    players.forEach((policy, index) => policy.startGame(hashSeed(seed, index)))
    while (game.phase !== Phase.Over && (game.turn <= turn || game.questionOptions !== 0)) {
      listActions(game, actions)
      applyAction(game, actions.count > 1 ? players[game.decidingPlayer]!.chooseAction(game, actions) : actions.get(0))
    }
    const value = this.evaluator.evaluateWithOwnHand(game, player) / WIN
    return { features: game.phase === Phase.Over ? null : copyFeatures(), value }
  }

  playTurns(game: Game, seed: number, turnCount: number): Position[] {
    const positions = []
    while (positions.length < turnCount && game.phase !== Phase.Over) positions.push(this.playTurn(game, seed))
    return positions
  }
}

/** Labels the first of `positions`, which follow one another. Returns null if the game is over in it. */
function labelPosition([first, ...later]: readonly Position[]): LabelledPosition | null {
  if (!first?.features || later.length === 0) return null
  const target = later.reduceRight(
    (laterTarget, { value }) => 0.5 + DISCOUNT * (0.5 - (TRACE_DECAY * laterTarget + (1 - TRACE_DECAY) * value)),
    later.at(-1)!.value,
  )
  return { features: first.features, target }
}

export interface TrainingGames {
  decks: readonly [CompiledDeck, CompiledDeck]
  weights: CompiledWeights
  /** The weights that play the second version of each turn. */
  exploringWeights: CompiledWeights
  gameCount: number
}

/**
 * Plays each turn twice on the same cards and coins, and adds the two resulting positions to `buffer` as a pair.
 * `weights` play the turns after both, so the difference of the targets measures the difference of the choices.
 */
export function playTrainingGames(games: TrainingGames, random: RandomSource, buffer: PositionBuffer): void {
  const table = createCardTable(games.decks)
  const game = new Game(table)
  const branch = new Game(table)
  const evaluator = new Evaluator(table, games.weights)
  const createRunner = (weights: CompiledWeights) =>
    new TurnRunner([new StandardPlayer(table, weights), new StandardPlayer(table, weights)], evaluator)
  const runner = createRunner(games.weights)
  const explorer = createRunner(games.exploringWeights)

  for (let gameIndex = 0; gameIndex < games.gameCount; gameIndex++) {
    const seed = random.nextSeed()
    const mainLine: Position[] = []
    /** By turn. Null where both versions of the turn have the same value. */
    const branchLines: (Position[] | null)[] = []
    startGame(game, random.nextSeed(), gameIndex & 1)
    while (game.phase !== Phase.Over) {
      branch.copyFrom(game)
      const position = runner.playTurn(game, seed)
      const alternative = explorer.playTurn(branch, seed)
      const differs = alternative.value !== position.value
      mainLine.push(position)
      branchLines.push(differs ? [alternative, ...runner.playTurns(branch, seed, TARGET_TURN_COUNT)] : null)
    }
    branchLines.forEach((branchLine, index) => {
      const first = labelPosition(mainLine.slice(index, index + 1 + TARGET_TURN_COUNT))
      const second = branchLine ? labelPosition(branchLine) : first
      if (first && second) buffer.addPair(first, second)
    })
  }
}
