import type { Catalogue } from '@deck/domain/cards'
import { normalizeEntries, type DeckList } from '@deck/domain/decks'
import type { Archetype } from '@deck/domain/meta'
import { sumBy } from 'es-toolkit'
import { playField, type SeriesPlayer } from '../field.ts'
import type { GamePool } from '../pool/index.ts'
import type { GameRecord } from '../records/game-record.ts'

const GAME_COUNT = 400
const SEED = 1

export interface SimulationContext {
  catalogue: Catalogue
  gamePool: Pick<GamePool, 'playSeries'>
}

/** Game records name playable cards, so the deck does too. */
export function getSimulatedDeck({ decklist, energyTypes }: Archetype, catalogue: Catalogue): DeckList {
  return { cards: normalizeEntries(decklist, catalogue), energyTypes }
}

/** Plays `archetype` against `archetypes`, in proportion to their shares. */
export async function simulateArchetype(
  archetype: Archetype,
  archetypes: readonly Archetype[],
  { catalogue, gamePool }: SimulationContext,
): Promise<GameRecord[]> {
  const opponents = archetypes.filter(({ share }) => share > 0)
  const totalShare = sumBy(opponents, ({ share }) => share)
  const field = opponents.map((opponent) => ({ archetype: opponent, weight: opponent.share / totalShare }))
  const play: SeriesPlayer = (series) => gamePool.playSeries({ catalogue, series })
  const schedule = { field, seed: SEED, gameCount: GAME_COUNT, isRecorded: true }
  const games = await playField(play, getSimulatedDeck(archetype, catalogue), schedule)
  return games.opponents.flatMap(({ records }) => records)
}
