import type { GameBudget } from '../budget.ts'
import type { Estimator } from '../estimator/index.ts'
import type { FieldGames, Opponent, SeriesPlayer } from '../field.ts'
import type { RatedProfile } from '../findings/compare-games.ts'

export interface ShortlistContext {
  profile: RatedProfile
  field: readonly Opponent[]
  allowedCopies?: Readonly<Record<string, number>>
}

export interface SwapContext extends ShortlistContext {
  play: SeriesPlayer
  estimator: Estimator
  budget: GameBudget
  /** The unchanged deck's games, played with `seed`. */
  baseline: FieldGames
  seed: number
}
