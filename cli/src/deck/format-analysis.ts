import { createEnglishLocale } from '@deck/analysis'
import { describeFinding, describeRecommendation, formatFinding, type AnalysisReport } from '@deck/domain/analyses'
import type { Catalogue } from '@deck/domain/cards'

function formatSection(heading: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : ['', heading, ...lines.map((line) => `  ${line}`)]
}

function formatWinRate({ winRate, range: [low, high] }: Pick<AnalysisReport, 'winRate' | 'range'>): string {
  return `${winRate.toFixed(1)}% (likely ${low.toFixed(0)} to ${high.toFixed(0)}%)`
}

export function formatAnalysis(report: AnalysisReport, catalogue: Catalogue): string {
  const locale = createEnglishLocale(catalogue)
  const { setup } = report
  const recommendations = report.recommendations.map(
    (recommendation, index) => `${index + 1}. ${describeRecommendation(recommendation, locale)}`,
  )
  const synergies = report.synergies.map((finding) => describeFinding(finding, locale))
  const weaknesses = report.weaknesses.map((finding) => describeFinding(finding, locale))
  const setupLines = setup && [
    `${locale.getCardName(setup.cardId)}, ${setup.attackName}`,
    setup.readyByTurn.map((readyRate, index) => `turn ${index + 1}: ${readyRate}%`).join(', '),
  ]
  const matchups = report.matchups.flatMap((matchup) => [
    `${matchup.tier}  ${matchup.name}: ${formatWinRate(matchup)}`,
    `   ${formatFinding(matchup.summary, locale).detail}`,
  ])

  return [
    `${report.grade}, ${report.score} of 100. Win rate ${formatWinRate(report)}.`,
    formatFinding(report.basis.summary, locale).detail,
    ...formatSection('Played without their effects', report.unsimulatedCardIds.map(locale.getCardName)),
    ...formatSection('Recommendations', recommendations),
    ...formatSection('Synergies', synergies),
    ...formatSection('Weaknesses', weaknesses),
    ...formatSection('Main attacker ready', setupLines ?? []),
    ...formatSection('Matchups', matchups),
  ].join('\n')
}
