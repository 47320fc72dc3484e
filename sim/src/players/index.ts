import type { CardTable } from '../engine/state/card-table.ts'
import { DeepPlayer } from './deep-player.ts'
import { compileWeights } from './evaluation/network.ts'
import fittedWeights from './evaluation/weights.json' with { type: 'json' }
import type { Player } from './player.ts'
import { RandomPlayer } from './random-player.ts'
import { StandardPlayer } from './standard-player.ts'

export type { Player } from './player.ts'

export const PLAYER_NAMES = ['random', 'standard', 'deep'] as const
export type PlayerName = (typeof PLAYER_NAMES)[number]

const WEIGHTS = compileWeights(fittedWeights)

const PLAYER_FACTORIES: Record<PlayerName, (table: CardTable) => Player> = {
  random: () => new RandomPlayer(),
  standard: (table) => new StandardPlayer(table, WEIGHTS),
  deep: (table) => new DeepPlayer(table, WEIGHTS),
}

export function createPlayer(name: PlayerName, table: CardTable): Player {
  return PLAYER_FACTORIES[name](table)
}
