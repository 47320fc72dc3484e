import {
  addStrategies,
  buildTierList,
  selectListedArchetypes,
  SETTLED_MATCH_COUNT,
  summarizeFormat,
} from '@deck/analysis/archetypes'
import type { GamePool } from '@deck/analysis/pool'
import type { Catalogue, Expansion } from '@deck/domain/cards'
import { findFormatExpansion } from '@deck/domain/meta'
import { DAY_MS } from '@deck/domain/time'
import { bundledMeta } from '../../bundled/meta.ts'
import type { CatalogueSource } from '../catalogue/catalogue-source.ts'
import { computeContentVersion } from '../content/content-version.ts'
import { describeSkippedRow } from '../content/skipped-row.ts'
import { downloadTournaments, type DownloadDependencies } from './download-tournaments.ts'
import { listUnknownSetCodes, mergeEvents } from './merge-events.ts'

const SOURCE = { sourceName: 'Limitless', sourceUrl: 'https://play.limitlesstcg.com' }
const PREVIOUS_FORMAT_WINDOW_MS = 14 * DAY_MS
/** Until a format has this many matches, the tier list of the previous format stays. */
export const MIN_PUBLISHED_MATCH_COUNT = 100

export interface RefreshDependencies extends DownloadDependencies, CatalogueSource {
  gamePool: Pick<GamePool, 'playSeries'>
}

export interface RefreshReport {
  outcome: 'published' | 'unchanged' | 'too_few_results' | 'older_than_bundled'
  warnings: string[]
}

interface FeedScope {
  catalogue: Catalogue
  format: Expansion
  /** The earliest start of an event that is downloaded. */
  since: Date
}

/** Covers the current format, and the last days of the previous one that the bundled results lack. */
function createScope(catalogue: Catalogue, now: Date): FeedScope {
  const format = findFormatExpansion(catalogue, now)
  if (!format) throw new Error(`Catalogue version ${catalogue.version} has no released expansion`)
  const formatStartMs = Date.parse(format.releasedAt)
  const bundledEndMs = Date.parse(`${bundledMeta.lastResultDate}T24:00:00Z`)
  const previousStartMs = Math.max(formatStartMs - PREVIOUS_FORMAT_WINDOW_MS, bundledEndMs)
  return { catalogue, format, since: new Date(Math.min(formatStartMs, previousStartMs)) }
}

async function publishMeta(deps: RefreshDependencies, scope: FeedScope, key: string): Promise<RefreshReport> {
  const { tournaments, gamePool } = deps
  const { catalogue, format, since } = scope
  const events = await tournaments.listCountedTournaments(since)
  const warnings = listUnknownSetCodes(events, catalogue).map(
    (setCode) => `Lists with unknown cards of expansion ${setCode} are not counted until it is imported`,
  )

  const formatStart = new Date(format.releasedAt)
  const results = mergeEvents(
    events.filter(({ startsAt }) => startsAt >= formatStart),
    catalogue,
  )
  if (results.matches.length < MIN_PUBLISHED_MATCH_COUNT) return { outcome: 'too_few_results', warnings }
  if (results.matches.every(({ date }) => date <= bundledMeta.lastResultDate))
    return { outcome: 'older_than_bundled', warnings }

  const previousResults = mergeEvents(
    events.filter(({ startsAt }) => startsAt < formatStart),
    catalogue,
  )
  const previousArchetypes =
    previousResults.matches.length >= SETTLED_MATCH_COUNT
      ? selectListedArchetypes(summarizeFormat(previousResults, catalogue).archetypes)
      : bundledMeta.archetypes
  const knownArchetypes = await tournaments.listKnownArchetypes()
  const tierList = await buildTierList({ results, catalogue, gamePool, previousArchetypes, knownArchetypes })
  const archetypes = await addStrategies(tierList.archetypes, { catalogue, gamePool })

  const evidence = { current: results, earlier: previousResults.matches.length > 0 ? [previousResults] : [] }
  const skippedRows = await tournaments.publishResults({
    key,
    meta: { ...tierList, ...SOURCE, formatName: format.name, archetypes },
    evidence: { version: computeContentVersion(evidence), ...evidence },
  })
  return { outcome: 'published', warnings: [...warnings, ...skippedRows.map(describeSkippedRow)] }
}

/**
 * Downloads new tournaments, then rebuilds the tier list and the evidence if the events or the catalogue changed.
 * Rejects before publishing when the download is incomplete, with `RateLimitError` if the quota is the cause.
 */
export async function refreshMeta(deps: RefreshDependencies, { isForced = false } = {}): Promise<RefreshReport> {
  const scope = createScope(await deps.getCatalogue(), deps.clock.now())
  await downloadTournaments(deps, scope.since)

  const key = computeContentVersion([scope.catalogue.version, ...(await deps.tournaments.listCountedIds(scope.since))])
  if (!isForced && key === (await deps.tournaments.getPublishedKey())) return { outcome: 'unchanged', warnings: [] }
  return publishMeta(deps, scope, key)
}
