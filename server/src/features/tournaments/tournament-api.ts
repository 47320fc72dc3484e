import { ENERGY_TYPES } from '@deck/domain/cards'
import { z } from 'zod'

// The schemas omit the names of players, organisers and events, so parsing discards them.

const listedTournamentSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
  date: z.iso.datetime({ offset: true }),
  /** Null for the standard rules. */
  format: z.string().nullish(),
})

/** Omits a malformed row, which would otherwise stop the download of every other event. */
export const tournamentPageSchema = z
  .array(z.unknown())
  .transform((rows) => rows.flatMap((row) => listedTournamentSchema.safeParse(row).data ?? []))

export const detailsSchema = z.object({
  format: z.string().nullish(),
  decklists: z.boolean(),
  phases: z.array(z.object({ phase: z.int(), type: z.string(), rounds: z.int(), mode: z.string() })),
  bannedCards: z.array(z.unknown()).nullish(),
  specialRules: z.array(z.unknown()).nullish(),
})

const cardLineSchema = z.object({
  count: z.int().nonnegative(),
  set: z.string().regex(/^[A-Za-z0-9-]{1,12}$/),
  number: z.coerce.number().int(),
})

const decklistSchema = z.object({
  pokemon: z.array(cardLineSchema),
  trainer: z.array(cardLineSchema),
  energy: z.array(z.string().toLowerCase().pipe(z.enum(ENERGY_TYPES))).catch([]),
})

export const standingSchema = z.object({
  /** The handle that pairings refer to. It is never stored. */
  player: z.string(),
  placing: z.int().nullish(),
  /** Null when the list is missing or malformed. */
  decklist: decklistSchema.nullable().catch(null),
})

export const pairingSchema = z.object({
  phase: z.int(),
  round: z.int(),
  player1: z.string().nullish(),
  player2: z.string().nullish(),
  /** A handle, 0 for a tie, or -1 when nobody wins. */
  winner: z.union([z.string(), z.int()]).nullish(),
})

export type ListedTournament = z.infer<typeof listedTournamentSchema>
export type TournamentDetails = z.infer<typeof detailsSchema>
export type Standing = z.infer<typeof standingSchema>
export type Pairing = z.infer<typeof pairingSchema>

/** No request may be sent before `resumeAt`. */
export class RateLimitError extends Error {
  readonly resumeAt: Date

  constructor(resumeAt: Date) {
    super(`The request quota is exhausted until ${resumeAt.toISOString()}`)
    this.resumeAt = resumeAt
  }
}

/** The resource is missing or its body does not match the schema. Other resources may still be usable. */
export class UnusableResponseError extends Error {}

export interface TournamentApi {
  /** Newest first. Pages start at 1. */
  listTournaments(page: number): Promise<ListedTournament[]>
  getDetails(tournamentId: string): Promise<TournamentDetails>
  getStandings(tournamentId: string): Promise<Standing[]>
  getPairings(tournamentId: string): Promise<Pairing[]>
}
