import type { Finding, FindingParameter } from './finding.ts'
import type { Recommendation } from './report.ts'

export interface FindingLocale {
  /** i18next's `t`, bound to a namespace that has the keys of `FINDING_TEMPLATES`. */
  translate(key: string, values?: Record<string, string | number>): string
  getCardName(cardId: string): string
}

export interface FindingText {
  title: string
  detail: string
}

// Hermes has no Intl.ListFormat.
function joinNames(names: string[], { translate }: FindingLocale): string {
  const last = names[names.length - 1] ?? ''
  if (names.length < 2) return last
  return translate('listConjunction', { first: names.slice(0, -1).join(translate('listSeparator')), last })
}

function formatCards(cardIds: string[], locale: FindingLocale): string {
  const names = [...new Set(cardIds)].map((cardId) => {
    const name = locale.getCardName(cardId)
    const count = cardIds.filter((id) => id === cardId).length
    return count > 1 ? locale.translate('copies', { count, name }) : name
  })
  return joinNames(names, locale)
}

function formatParameter(parameter: FindingParameter, locale: FindingLocale): string | number {
  if (typeof parameter !== 'object') return parameter
  if ('cardIds' in parameter) return formatCards(parameter.cardIds, locale)
  return joinNames(
    parameter.types.map((type) => locale.translate(`types.${type}`)),
    locale,
  )
}

export function formatFinding({ code, parameters }: Finding, locale: FindingLocale): FindingText {
  const values = Object.fromEntries(
    Object.entries(parameters).map(([name, parameter]) => [name, formatParameter(parameter, locale)]),
  )
  return {
    title: locale.translate(`codes.${code}.title`, values),
    detail: locale.translate(`codes.${code}.detail`, values),
  }
}

/** Returns the title and the detail of `finding` as one string. */
export function describeFinding(finding: Finding, locale: FindingLocale): string {
  return locale.translate('finding', { ...formatFinding(finding, locale) })
}

export function formatReasons({ reasons }: Recommendation, locale: FindingLocale): string {
  return reasons.map((reason) => formatFinding(reason, locale).detail).join(' ')
}

function formatSignedPoints(points: number): string {
  return `${points < 0 ? '' : '+'}${points.toFixed(1)}`
}

function getActionKey({ changes, energyTypes }: Recommendation): string {
  if (!energyTypes) return 'swapCards'
  return changes.length > 0 ? 'swapCardsAndEnergy' : 'changeEnergy'
}

/** Returns a locale that appends the card id to a name that several of `cardIds` share. */
function disambiguateCardNames(cardIds: string[], locale: FindingLocale): FindingLocale {
  function getCardName(cardId: string): string {
    const name = locale.getCardName(cardId)
    const isShared = cardIds.some((otherId) => otherId !== cardId && locale.getCardName(otherId) === name)
    return isShared ? `${name} (${cardId})` : name
  }
  return { ...locale, getCardName }
}

/** Returns the edit, the gain and the reasons of `recommendation` as one string. */
export function describeRecommendation(recommendation: Recommendation, locale: FindingLocale): string {
  const { kind, changes, energyTypes, gain, gainRange, reasons } = recommendation
  if (gain === null || gainRange === null) {
    const title = reasons[0] ? formatFinding(reasons[0], locale).title : ''
    return locale.translate('finding', { title, detail: formatReasons(recommendation, locale) })
  }

  const swapLocale = disambiguateCardNames(
    changes.flatMap(({ remove, add }) => [remove, add]),
    locale,
  )
  const action = locale.translate(`recommendation.${getActionKey(recommendation)}`, {
    removed: formatParameter({ cardIds: changes.map((change) => change.remove) }, swapLocale),
    added: formatParameter({ cardIds: changes.map((change) => change.add) }, swapLocale),
    types: formatParameter({ types: energyTypes ?? [] }, locale),
  })
  return locale.translate(`recommendation.${kind}`, {
    action,
    gain: formatSignedPoints(gain),
    low: formatSignedPoints(gainRange[0]),
    high: formatSignedPoints(gainRange[1]),
    reason: formatReasons(recommendation, locale),
  })
}
