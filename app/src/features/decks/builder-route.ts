import { ENERGY_TYPES, type EnergyType } from '@deck/domain/cards'
import type { CardSwap } from '@deck/domain/decks'
import { router } from 'expo-router'

/** The `id` route parameter that opens the builder on an empty deck. */
export const NEW_DECK_ID = 'new'

export interface SuggestedSwap {
  changes: CardSwap[]
  /** The new energy types, if they change. */
  energyTypes?: EnergyType[] | null
}

/** `remove`, `add` and `energy` are comma-separated lists. */
export type BuilderParams = { id: string; remove?: string; add?: string; energy?: string }

export function openBuilder(deckId: string): void {
  router.push({ pathname: '/decks/[id]', params: { id: deckId } })
}

/** Opens the builder with `swap` applied and marked, but not saved. */
export function openBuilderWithSwap(deckId: string, swap: SuggestedSwap): void {
  const params: BuilderParams = {
    id: deckId,
    remove: swap.changes.map((change) => change.remove).join(','),
    add: swap.changes.map((change) => change.add).join(','),
    energy: swap.energyTypes?.join(',') ?? '',
  }
  router.push({ pathname: '/decks/[id]', params })
}

function splitParameter(value: string | undefined): string[] {
  // A parameter that a link repeats arrives as an array.
  return value ? String(value).split(',') : []
}

export function parseSuggestedSwap(params: BuilderParams): SuggestedSwap | null {
  const addedIds = splitParameter(params.add)
  const changes = splitParameter(params.remove).map((remove, index) => ({ remove, add: addedIds[index] ?? '' }))
  const energyTypes = ENERGY_TYPES.filter((type) => splitParameter(params.energy).includes(type))
  if (energyTypes.length > 0) return { changes, energyTypes }
  return changes.length > 0 ? { changes } : null
}
