import type { AnalysisResult } from '@deck/contract/analyses'

/** Returns the output of `deck analyse --json`. JSON omits a recommendation's undefined `energy` and `gain`. */
export function presentResult({ recommendations, gameCount, ...result }: AnalysisResult) {
  return {
    ...result,
    recommendations: recommendations.map(({ energyTypes, gain, gainRange, ...recommendation }) => ({
      ...recommendation,
      energy: energyTypes ?? undefined,
      gain: gain ?? undefined,
      gainRange: gainRange ?? undefined,
    })),
    games: gameCount,
  }
}
