import type { CompiledDeck } from '../engine/compiled-card.ts'
import { RandomSource } from '../engine/random.ts'
import { compileWeights, UNIT_COUNT, type NetworkWeights } from '../players/evaluation/network.ts'
import { PositionBuffer } from './position-buffer.ts'
import { playTrainingGames } from './self-play.ts'
import { Trainer } from './trainer.ts'

/** Of the first round. It falls linearly over the rounds. */
const LEARNING_RATE = 0.001
const GAMES_PER_PAIR = 2
const BUFFER_ROUND_COUNT = 30
const TYPICAL_POSITIONS_PER_GAME = 10
/** How often each position is learned from, on average. */
const REPLAY_RATIO = 3

export interface FitOptions {
  /** Each game is between two random decks of one random group, such as the lists of one format. */
  deckGroups: readonly (readonly CompiledDeck[])[]
  initialWeights: NetworkWeights
  roundCount: number
  gamesPerRound: number
  seed: number
}

export interface FitRound {
  weights: NetworkWeights
  meanSquaredError: number
}

export function createEmptyWeights(): NetworkWeights {
  return { biases: Array<number>(UNIT_COUNT).fill(0), outputs: Array<number>(UNIT_COUNT).fill(0), inputs: {} }
}

/** Fits the evaluation by temporal-difference learning. Each round plays games with the weights of the round before. */
export function* fitWeights(options: FitOptions): Generator<FitRound> {
  const { deckGroups, initialWeights, roundCount, gamesPerRound, seed } = options
  const random = new RandomSource()
  random.reset(seed)
  const pickRandom = <Element>(elements: readonly Element[]) => elements[random.nextBelow(elements.length)]!
  const buffer = new PositionBuffer(BUFFER_ROUND_COUNT * gamesPerRound * TYPICAL_POSITIONS_PER_GAME)
  const trainer = new Trainer(initialWeights, random)

  for (let round = 0; round < roundCount; round++) {
    const weights = compileWeights(trainer.exportWeights())
    const previousCount = buffer.addedCount
    for (let gameCount = 0; gameCount < gamesPerRound; gameCount += GAMES_PER_PAIR) {
      const decks = pickRandom(deckGroups)
      playTrainingGames([pickRandom(decks), pickRandom(decks)], weights, GAMES_PER_PAIR, random, buffer)
    }
    if (round === 0) trainer.prepare(buffer)
    const positionCount = REPLAY_RATIO * (buffer.addedCount - previousCount)
    const meanSquaredError = trainer.train(buffer, positionCount, LEARNING_RATE * (1 - round / roundCount))
    yield { weights: trainer.exportWeights(), meanSquaredError }
  }
}
