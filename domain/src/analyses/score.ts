/**
 * The score is linear between these points. Tournament archetypes win 44 to 57% of their matches, so the best of them
 * reach Diamond (54%) and the others Platinum (49%) or Gold (42%). Bronze ends at 30%.
 */
const SCORE_ANCHORS = [
  { winRate: 0, score: 0 },
  { winRate: 30, score: 40 },
  { winRate: 42, score: 60 },
  { winRate: 49, score: 75 },
  { winRate: 54, score: 90 },
  { winRate: 62, score: 100 },
] as const

/** Maps `winRate`, a percentage, to an integer from 0 to 100. */
export function getScore(winRate: number): number {
  let lower: { winRate: number; score: number } = SCORE_ANCHORS[0]
  for (const upper of SCORE_ANCHORS.slice(1)) {
    if (winRate < upper.winRate) {
      const fraction = (winRate - lower.winRate) / (upper.winRate - lower.winRate)
      return Math.floor(lower.score + fraction * (upper.score - lower.score))
    }
    lower = upper
  }
  return lower.score
}
