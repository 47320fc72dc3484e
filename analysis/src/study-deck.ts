import type { Catalogue } from '@deck/domain/cards'
import type { DeckList } from '@deck/domain/decks'
import { zipWith } from 'es-toolkit'
import type { AnalysisStage } from './analysis-engine.ts'
import type { GameBudget } from './budget.ts'
import { findSimilarLists, type CardUsage, type SimilarLists } from './cards/card-usage.ts'
import type { DeckEstimate, Estimator } from './estimator/index.ts'
import { playField, takeGames, type FieldGames, type Opponent, type SeriesPlayer } from './field.ts'
import type { RatedProfile } from './findings/compare-games.ts'
import type { RatedMatchup } from './findings/matchups.ts'
import { createDeckProfile } from './records/deck-profile.ts'

/** The inputs and services of one analysis. */
export interface AnalysisContext {
  catalogue: Catalogue
  field: readonly Opponent[]
  usage: CardUsage
  estimator: Estimator
  budget: GameBudget
  seed: number
  allowedCopies?: Readonly<Record<string, number>>
  play: SeriesPlayer
  getPlayedGameCount(): number
  setStage(stage: AnalysisStage): void
}

/** One deck's recorded games against the field, and what follows from them. */
export interface DeckStudy extends AnalysisContext {
  baseline: FieldGames
  estimate: DeckEstimate
  profile: RatedProfile
  matchups: RatedMatchup[]
  similarLists: SimilarLists
}

const MIN_COMPETITIVE_WIN_RATE = 0.25

export function isWeakDeck({ profile }: DeckStudy): boolean {
  return profile.winRate < MIN_COMPETITIVE_WIN_RATE
}

export async function studyDeck(context: AnalysisContext, deck: DeckList): Promise<DeckStudy> {
  const { catalogue, field, usage, estimator, budget, seed, play } = context
  const { fieldGameCount: gameCount, minGamesPerOpponent } = budget
  const baseline = await playField(play, deck, { field, seed, gameCount, minGamesPerOpponent, isRecorded: true })
  const estimate = estimator.estimateDeck(baseline)
  const games = takeGames(baseline, gameCount).opponents.flatMap(({ records }) => records)
  const profile = { ...createDeckProfile({ deck, catalogue, games, usage }), winRate: estimate.winRate.value }
  const matchups = zipWith(baseline.opponents, estimate.matchups, (opponentGames, matchupEstimate) => ({
    ...opponentGames,
    estimate: matchupEstimate,
  }))
  return { ...context, baseline, estimate, profile, matchups, similarLists: findSimilarLists(usage, profile.copies) }
}
