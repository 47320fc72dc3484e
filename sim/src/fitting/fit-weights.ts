import type { CompiledDeck } from '../engine/compiled-card.ts'
import { RandomSource } from '../engine/random.ts'
import { compileWeights, UNIT_COUNT, type NetworkWeights } from '../players/evaluation/network.ts'
import { PositionBuffer } from './position-buffer.ts'
import { playTrainingGames } from './self-play.ts'
import { Trainer } from './trainer.ts'

/** Of the first round. It falls linearly over the rounds. */
const LEARNING_RATE = 0.001
const GAMES_PER_PAIR = 2
const BUFFER_ROUND_COUNT = 100
const TYPICAL_TURN_COUNT = 10
/** How often each position is learned from, on average. */
const REPLAY_RATIO = 3
/** The largest relative change of a feature's weights, and of each single weight, in the player that explores. */
const WEIGHT_NOISE = 0.7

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

/** The result plays plausible turns that often differ from those of `weights`. */
function perturbWeights(weights: NetworkWeights, random: RandomSource): NetworkWeights {
  const drawNoise = () => WEIGHT_NOISE * (random.nextBelow(201) / 100 - 1)
  const rows = Object.entries(weights.inputs).map(([name, row]) => {
    const rowNoise = drawNoise()
    return [name, row.map((weight) => Math.round(weight * (1 + rowNoise + drawNoise())))] as const
  })
  return { ...weights, inputs: Object.fromEntries(rows) }
}

/** Fits the evaluation by temporal-difference learning. Each round plays games with the weights of the round before. */
export function* fitWeights(options: FitOptions): Generator<FitRound> {
  const { deckGroups, initialWeights, roundCount, gamesPerRound, seed } = options
  const random = new RandomSource()
  random.reset(seed)
  const pickRandom = <Element>(elements: readonly Element[]) => elements[random.nextBelow(elements.length)]!
  const buffer = new PositionBuffer(BUFFER_ROUND_COUNT * gamesPerRound * TYPICAL_TURN_COUNT)
  const trainer = new Trainer(initialWeights, random)

  for (let round = 0; round < roundCount; round++) {
    const currentWeights = trainer.exportWeights()
    const weights = compileWeights(currentWeights)
    const previousCount = buffer.addedCount
    for (let gameCount = 0; gameCount < gamesPerRound; gameCount += GAMES_PER_PAIR) {
      const group = pickRandom(deckGroups)
      const decks = [pickRandom(group), pickRandom(group)] as const
      const exploringWeights = compileWeights(perturbWeights(currentWeights, random))
      playTrainingGames({ decks, weights, exploringWeights, gameCount: GAMES_PER_PAIR }, random, buffer)
    }
    if (round === 0) trainer.prepare(buffer)
    const positionCount = REPLAY_RATIO * (buffer.addedCount - previousCount)
    const meanSquaredError = trainer.train(buffer, positionCount, LEARNING_RATE * (1 - round / roundCount))
    yield { weights: trainer.exportWeights(), meanSquaredError }
  }
}
