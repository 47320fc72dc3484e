/**
 * How one card helps another of the same deck.
 * - `energy`, `healing`, `tool`: the source attaches Energy to, heals or is attached to the target.
 * - `draw`: the source moves the target from the deck to the hand or the Bench.
 * - `evolution`: the source evolves a Pokémon into the target.
 * - `damage`, `switch`: the source damages, or switches in, a Pokémon that the target then knocks out.
 * - `bonus`: the source is an Item or Supporter that raises the damage of a turn in which the target scores.
 */
export type AssistKind = 'energy' | 'healing' | 'tool' | 'draw' | 'evolution' | 'damage' | 'switch' | 'bonus'

export interface Assist {
  kind: AssistKind
  sourceId: string
  targetId: string
  /** Energy for `energy`, HP for `healing` and `damage`, otherwise 1. */
  amount: number
}

export interface AttackUse {
  cardId: string
  attackIndex: number
  turn: number
  /** Dealt to all of the other player's Pokémon. */
  damage: number
}

export interface KnockOut {
  cardId: string
  /** The scoring player's card that dealt the last damage. Null after self-inflicted damage. */
  sourceId: string | null
  points: number
}

/** One game from the first deck's side. A turn number counts the acting player's own turns, and set-up is turn 0. */
export interface GameRecord {
  result: 'win' | 'loss' | 'tie'
  isFirstPlayer: boolean
  turnCount: number
  openingHandIds: string[]
  /** The Active Pokémon after set-up. */
  starterId: string
  /** By card id, the first turn on which a copy was in the hand. */
  drawTurns: Map<string, number>
  /** By card id, the first turn on which a copy was played or put into play. */
  playTurns: Map<string, number>
  /** By `getAttackKey`, the first turn on which the Pokémon was in play with that attack's cost paid. */
  readyTurns: Map<string, number>
  /** By card id, the damage dealt to the opponent's Pokémon. */
  damageDealt: Map<string, number>
  /** By opposing card id, the damage that it dealt other than by an attack on the Active Pokémon. */
  chipDamageTaken: Map<string, number>
  /** For each Trainer that the opponent drew, whether they played a copy. */
  opponentTrainerPlays: Map<string, boolean>
  attacks: AttackUse[]
  opponentAttacks: AttackUse[]
  knockOutsTaken: KnockOut[]
  knockOutsConceded: KnockOut[]
  assists: Assist[]
}

export function getAttackKey(cardId: string, attackIndex: number): string {
  return `${cardId}/${attackIndex}`
}
