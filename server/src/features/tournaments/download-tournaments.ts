import { DAY_MS, HOUR_MS } from '@deck/domain/time'
import type { Clock } from '../../clock.ts'
import { convertEvent, hasAllResults, hasAllRounds, hasHouseRules } from './convert-event.ts'
import { RateLimitError, UnusableResponseError, type ListedTournament, type TournamentApi } from './tournament-api.ts'
import type { Tournament, TournamentStore } from './tournament-store.ts'

/** The API does not say whether an event has ended, so it is first read this long after its start. */
const MIN_EVENT_AGE_MS = DAY_MS
/** At this age an event counts even if its organiser omitted a round or the top cut. */
const MISSING_ROUND_TIMEOUT_MS = 7 * DAY_MS
const UNFINISHED_EVENT_TIMEOUT_MS = 14 * DAY_MS
const UNFINISHED_RETRY_DELAY_MS = 6 * HOUR_MS
const FAILURE_RETRY_DELAY_MS = HOUR_MS

export interface DownloadDependencies {
  tournamentApi: TournamentApi
  tournaments: TournamentStore
  clock: Clock
  logger: { warn(message: string): void }
}

type DownloadOutcome = Pick<Tournament, 'status'> & Partial<Tournament>

function createTournament({ id, date, format }: ListedTournament): Tournament {
  const nextAttemptAt = new Date(Date.parse(date) + MIN_EVENT_AGE_MS)
  return { id, startsAt: new Date(date), status: format ? 'house_rules' : 'pending', nextAttemptAt, results: null }
}

async function discoverTournaments({ tournamentApi, tournaments }: DownloadDependencies, since: Date): Promise<void> {
  const listedById = new Map<string, Tournament>()
  for (let page = 1; ; page++) {
    const previousCount = listedById.size
    const listed = (await tournamentApi.listTournaments(page)).map(createTournament)
    for (const tournament of listed) listedById.set(tournament.id, tournament)
    if (listedById.size === previousCount || listed.some(({ startsAt }) => startsAt < since)) break
  }
  await tournaments.addTournaments([...listedById.values()].filter(({ startsAt }) => startsAt >= since))
}

async function fetchOutcome(api: TournamentApi, id: string, ageMs: number): Promise<DownloadOutcome> {
  const details = await api.getDetails(id)
  if (hasHouseRules(details)) return { status: 'house_rules' }
  if (!details.decklists) return { status: 'no_decklists' }

  const event = { details, standings: await api.getStandings(id), pairings: await api.getPairings(id) }
  const isFinished = hasAllResults(event) && (hasAllRounds(event) || ageMs >= MISSING_ROUND_TIMEOUT_MS)
  const results = convertEvent(event)
  // An organiser can hide the lists until the event is closed.
  return isFinished && results.matches.length > 0 ? { status: 'counted', results } : { status: 'unfinished' }
}

async function downloadTournament(deps: DownloadDependencies, { id, startsAt }: Tournament): Promise<void> {
  const { tournamentApi, tournaments, clock, logger } = deps
  const nowMs = clock.now().getTime()
  const ageMs = nowMs - startsAt.getTime()
  const scheduleRetry = (delayMs: number) =>
    tournaments.updatePendingTournament(id, { nextAttemptAt: new Date(nowMs + delayMs) })

  try {
    const outcome = await fetchOutcome(tournamentApi, id, ageMs)
    if (outcome.status === 'unfinished' && ageMs < UNFINISHED_EVENT_TIMEOUT_MS)
      await scheduleRetry(UNFINISHED_RETRY_DELAY_MS)
    else await tournaments.updatePendingTournament(id, outcome)
  } catch (error) {
    if (error instanceof UnusableResponseError) {
      logger.warn(error.message)
      return scheduleRetry(UNFINISHED_RETRY_DELAY_MS)
    }
    // The delay keeps a tournament that always fails from blocking the others.
    if (!(error instanceof RateLimitError)) await scheduleRetry(FAILURE_RETRY_DELAY_MS)
    throw error
  }
}

/** Stores each finished tournament that started at or after `since`. After a rejection, the next call resumes. */
export async function downloadTournaments(deps: DownloadDependencies, since: Date): Promise<void> {
  await discoverTournaments(deps, since)
  for (const tournament of await deps.tournaments.listDueTournaments(since, deps.clock.now())) {
    await downloadTournament(deps, tournament)
  }
}
