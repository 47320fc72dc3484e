import type { Meta } from '@deck/domain/meta'
import { NO_RESULTS, type Evidence } from './evidence.ts'

/** Returns the records of a tier list as evidence. */
export function createTierEvidence({ version, archetypes }: Meta): Evidence {
  const lists = archetypes.map(({ name, decklist, energyTypes }) => ({ archetype: name, cards: decklist, energyTypes }))
  const records = archetypes.map(({ share, wins, losses, ties }, list) => ({
    list,
    share: share / 100,
    wins,
    losses,
    ties,
  }))
  return { version, current: { ...NO_RESULTS, lists, records }, earlier: [] }
}
