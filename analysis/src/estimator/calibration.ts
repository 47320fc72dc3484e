import { getArchetypeDeck } from '@deck/domain/meta'
import { zip } from 'es-toolkit'
import { allocateGames, deriveSeed, type Opponent, type SeriesPlayer } from '../field.ts'
import { toLogit } from '../statistics.ts'
import { getWeightedWinRate, type WeightedRecord } from './simulated-rates.ts'

const CALIBRATION_SEED = 0

export interface CalibratedOpponent extends Opponent {
  /** The logit of the archetype's simulated win rate against the field. */
  simulatedStrength: number
}

/** Plays the field against itself, so that each archetype's simulated strength can be compared with its real record. */
export async function calibrateField(
  play: SeriesPlayer,
  field: readonly Opponent[],
  gameCount: number,
): Promise<CalibratedOpponent[]> {
  const pairs = field.flatMap((first, index) => field.slice(index + 1).map((second) => ({ first, second })))
  const results = await play(
    pairs.map(({ first, second }, pairIndex) => ({
      decks: [getArchetypeDeck(first.archetype), getArchetypeDeck(second.archetype)],
      seed: deriveSeed(CALIBRATION_SEED, pairIndex),
      gameCount: allocateGames((first.weight + second.weight) / (field.length - 1), gameCount),
    })),
  )

  return field.map((opponent) => {
    const mirrorRecord = { weight: opponent.weight, wins: 1, losses: 1, ties: 0 }
    const records = zip(pairs, results).flatMap(([{ first, second }, { wins, losses, ties }]): WeightedRecord[] => {
      if (first === opponent) return [{ weight: second.weight, wins, losses, ties }]
      if (second === opponent) return [{ weight: first.weight, wins: losses, losses: wins, ties }]
      return []
    })
    return { ...opponent, simulatedStrength: toLogit(getWeightedWinRate([mirrorRecord, ...records])) }
  })
}
