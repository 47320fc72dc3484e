import type { CardTable } from '../engine/state/card-table.ts'
import type { Player } from './player.ts'
import { RandomPlayer } from './random-player.ts'
import { StandardPlayer } from './standard-player.ts'

export type { Player } from './player.ts'

export const PLAYER_NAMES = ['random', 'standard'] as const
export type PlayerName = (typeof PLAYER_NAMES)[number]

const PLAYER_FACTORIES: Record<PlayerName, (table: CardTable) => Player> = {
  random: () => new RandomPlayer(),
  standard: (table) => new StandardPlayer(table),
}

export function createPlayer(name: PlayerName, table: CardTable): Player {
  return PLAYER_FACTORIES[name](table)
}
