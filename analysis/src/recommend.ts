import {
  createFinding,
  MIN_RECOMMENDATION_COUNT,
  RECOMMENDATION_LIMIT,
  type Recommendation,
} from '@deck/domain/analyses'
import { clamp, partition, sumBy } from 'es-toolkit'
import { findPlayTips } from './findings/play-tips.ts'
import { isWeakDeck, studyDeck, type DeckStudy } from './study-deck.ts'
import { findEnergyChange } from './swaps/energy-change.ts'
import { findImprovements } from './swaps/improvements.ts'
import { findTradeOffs } from './swaps/trade-offs.ts'

/** In percentage points. */
const REBUILD_GAIN = 10

async function recommendSwapsAndPlay(study: DeckStudy, earlierCount: number): Promise<Recommendation[]> {
  const [minCount, maxCount] = [MIN_RECOMMENDATION_COUNT - earlierCount, RECOMMENDATION_LIMIT.pro - earlierCount]
  const improvements = await findImprovements(study, maxCount)
  const techSwaps = await findTradeOffs(study, improvements, minCount - improvements.length)
  const swaps = [...improvements, ...partition(techSwaps, ({ kind }) => kind === 'improvement').flat()]

  // Advice on playing a list that needs rebuilding is given only to reach the minimum count.
  const totalGain = sumBy(improvements, ({ gain }) => gain ?? 0)
  const needsRebuilding = earlierCount > 0 || totalGain >= REBUILD_GAIN || isWeakDeck(study)
  const { tips, spareTips } = findPlayTips(study, improvements)
  const recommendations = [...swaps, ...tips, ...spareTips]
  return recommendations.slice(0, clamp(swaps.length + (needsRebuilding ? 0 : tips.length), minCount, maxCount))
}

/** Returns 3 to 6 recommendations, the worst flaw first. */
export async function findRecommendations(study: DeckStudy): Promise<Recommendation[]> {
  study.setStage('swaps')
  const energyChange = await findEnergyChange(study)
  if (!energyChange?.energyTypes) return recommendSwapsAndPlay(study, 0)

  // Games with the wrong energy say little about the cards, so all other advice is measured with the new energy.
  const { energyTypes } = energyChange
  const budget = { ...study.budget, fieldGameCount: study.budget.fieldGameCount / 2, minGamesPerOpponent: 0 }
  const repaired = await studyDeck({ ...study, budget }, { ...study.profile.deck, energyTypes })
  const condition = createFinding('edit_after_energy_change', { types: { types: energyTypes } })
  const others = await recommendSwapsAndPlay(repaired, 1)
  return [energyChange, ...others.map((other) => ({ ...other, reasons: [...other.reasons, condition] }))]
}
