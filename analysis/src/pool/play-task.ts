import { memoizeByCatalogue, type Catalogue } from '@deck/domain/cards'
import type { DeckList } from '@deck/domain/decks'
import { compileDeck, createMatch, type CompiledDeck, type Outcome } from '@deck/sim'
import { GameRecorder } from '../records/game-recorder.ts'
import type { PlayedGames, Series } from './series.ts'
import { readSharedCatalogue, type SharedCatalogue } from './shared-catalogue.ts'

export interface PoolTask {
  catalogue: SharedCatalogue
  series: Series[]
}

/** More than one analysis uses. */
const MAX_CACHED_DECK_COUNT = 256

const getDeckCache = memoizeByCatalogue(() => new Map<string, CompiledDeck>())

/** Players derive tables from a `CompiledDeck` once, so reusing it makes a short series cheaper. */
function getCompiledDeck(deck: DeckList, catalogue: Catalogue): CompiledDeck {
  const cache = getDeckCache(catalogue)
  if (cache.size > MAX_CACHED_DECK_COUNT) cache.clear()
  const key = JSON.stringify(deck)
  const compiled = cache.get(key) ?? compileDeck(deck, catalogue)
  cache.set(key, compiled)
  return compiled
}

function playOneSeries(series: Series, catalogue: Catalogue): PlayedGames {
  const { decks, players = ['standard', 'standard'], seed, firstGameIndex = 0, gameCount, isRecorded } = series
  const match = createMatch([getCompiledDeck(decks[0], catalogue), getCompiledDeck(decks[1], catalogue)], players)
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
