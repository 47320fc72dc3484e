import { ActionList, type Action } from '../engine/actions.ts'
import { applyAction } from '../engine/apply-action.ts'
import { listActions } from '../engine/list-actions.ts'
import { hashSeed, RandomSource } from '../engine/random.ts'
import { redealHiddenCards } from '../engine/redeal.ts'
import type { CardTable } from '../engine/state/card-table.ts'
import { Phase } from '../engine/state/flags.ts'
import { Game } from '../engine/state/game.ts'
import { Evaluator, WIN } from './evaluation/evaluator.ts'
import type { CompiledWeights } from './evaluation/network.ts'
import type { Player } from './player.ts'
import { StandardPlayer } from './standard-player.ts'

/** A rollout plays the rest of the current turn and this many more, and then evaluates. */
const ROLLOUT_TURN_COUNT = 2
/** For each turn, so that an earlier win and a later loss are preferred. */
const DISCOUNT = 0.995
const SAMPLES_PER_ROUND = 8
const MAX_ROLLOUTS_PER_DECISION = 800
/** Stands in for the spread of values until the samples show it. It counts as one sample. */
const PRIOR_DEVIATION = 0.08
/** An action is dropped when it is this many standard errors short of beating the leader by `MIN_GAIN`. */
const DROP_THRESHOLD = 1.6
const MIN_GAIN = 0.008
/** The standard errors by which an action must beat the choice of `standard` to replace it. */
const SWITCH_THRESHOLD = 0.7

interface Candidate {
  action: Action
  /** From -0.5 for a loss to 0.5, one for each deal. All candidates are played on the same deals. */
  values: number[]
}

function compareCandidates(candidate: Candidate, reference: Candidate): { gain: number; standardError: number } {
  const gains = candidate.values.map((value, index) => value - reference.values[index]!)
  const gain = gains.reduce((total, sample) => total + sample, 0) / gains.length
  const squareSum = gains.reduce((total, sample) => total + (sample - gain) ** 2, PRIOR_DEVIATION ** 2)
  return { gain, standardError: Math.sqrt(squareSum) / gains.length }
}

/** `candidates[0]` leads unless another is clearly better. */
function findLeader(candidates: readonly Candidate[]): Candidate {
  const margins = candidates.map((candidate, index) => {
    const { gain, standardError } = compareCandidates(candidate, candidates[0]!)
    return index === 0 ? 0 : gain - SWITCH_THRESHOLD * standardError
  })
  return candidates[margins.indexOf(Math.max(...margins))]!
}

/**
 * Plays every action out on many deals of the hidden cards, with `standard` on both sides, and drops actions as they
 * fall behind. Inside a rollout, too, each side sees only what it would see in a real game.
 */
export class DeepPlayer implements Player {
  private readonly random = new RandomSource()
  private readonly actions = new ActionList()
  private readonly rolloutGame: Game
  private readonly evaluator: Evaluator
  private readonly policies: readonly Player[]

  constructor(table: CardTable, weights: CompiledWeights) {
    this.rolloutGame = new Game(table)
    this.evaluator = new Evaluator(table, weights)
    this.policies = table.decks.map(() => new StandardPlayer(table, weights))
  }

  startGame(seed: number): void {
    this.random.reset(seed)
  }

  chooseAction(game: Game, actions: ActionList): Action {
    const policy = this.policies[game.decidingPlayer]!
    policy.startGame(this.random.nextSeed())
    const allActions = Array.from({ length: actions.count }, (_, index) => actions.get(index))
    const orderedActions = new Set([policy.chooseAction(game, actions), ...allActions])
    let candidates = [...orderedActions].map((action): Candidate => ({ action, values: [] }))

    for (let rolloutCount = 0; candidates.length > 1 && rolloutCount < MAX_ROLLOUTS_PER_DECISION;) {
      for (let sample = 0; sample < SAMPLES_PER_ROUND; sample++) {
        const seed = this.random.nextSeed()
        for (const { action, values } of candidates) values.push(this.playRollout(game, action, seed))
      }
      rolloutCount += SAMPLES_PER_ROUND * candidates.length
      const leader = findLeader(candidates)
      candidates = candidates.filter((candidate) => {
        const { gain, standardError } = compareCandidates(candidate, leader)
        return candidate === leader || gain + DROP_THRESHOLD * standardError > MIN_GAIN
      })
    }
    return findLeader(candidates).action
  }

  /** Returns the value for the deciding player. */
  private playRollout(realGame: Game, action: Action, seed: number): number {
    const { rolloutGame: game, actions, policies } = this
    const player = realGame.decidingPlayer
    const lastTurn = Math.max(realGame.turn, 2) + ROLLOUT_TURN_COUNT + (player === realGame.turnPlayer ? 0 : 1)
    game.copyFrom(realGame)
    redealHiddenCards(game, player, seed)
    policies.forEach((policy, index) => policy.startGame(hashSeed(~seed, index)))
    applyAction(game, action)
    while (game.phase !== Phase.Over && (game.turn <= lastTurn || game.questionOptions !== 0)) {
      listActions(game, actions)
      applyAction(game, actions.count > 1 ? policies[game.decidingPlayer]!.chooseAction(game, actions) : actions.get(0))
    }
    const lastPlayer = game.turnPlayer ^ 1
    const value = this.evaluator.evaluateWithOwnHand(game, lastPlayer) / WIN
    return (lastPlayer === player ? value - 0.5 : 0.5 - value) * DISCOUNT ** game.turn
  }
}
