import type { Catalogue } from '@deck/domain/cards'
import { compileDeck, createMatch, type Outcome } from '@deck/sim'
import { GameRecorder } from '../records/game-recorder.ts'
import type { PlayedGames, Series } from './series.ts'
import { readSharedCatalogue, type SharedCatalogue } from './shared-catalogue.ts'

export interface PoolTask {
  catalogue: SharedCatalogue
  series: Series[]
}

function playOneSeries(series: Series, catalogue: Catalogue): PlayedGames {
  const { decks, players = ['standard', 'standard'], seed, firstGameIndex = 0, gameCount, isRecorded } = series
  const match = createMatch([compileDeck(decks[0], catalogue), compileDeck(decks[1], catalogue)], players)
  const recorder = isRecorded ? new GameRecorder() : undefined
  const outcomes: Outcome[] = []
  for (let offset = 0; offset < gameCount; offset++) {
    outcomes.push(match.playGame(seed, firstGameIndex + offset, recorder))
  }
  return { outcomes, records: recorder?.records ?? [], decisionCount: match.decisionCount }
}

/** The entry point of a worker thread. */
export default function playTask(task: PoolTask): PlayedGames[] {
  const catalogue = readSharedCatalogue(task.catalogue)
  return task.series.map((series) => playOneSeries(series, catalogue))
}
