import type { Card, Catalogue } from '@deck/domain/cards'
import type { DeckList } from '@deck/domain/decks'
import { countCopiesOf, listCopies } from '@deck/domain/hints'
import { mapValues } from 'es-toolkit'
import { findRuleDefect } from '../cards/rule-defects.ts'
import type { Evidence } from '../evidence/index.ts'
import { getDefectSeverity } from './defect-severity.ts'
import { getMeanVector, type Yielder } from './linear-algebra.ts'
import { createListIndex, sumBySimilarity } from './list-index.ts'
import type { MatchupFeatures } from './matchup-effects.ts'
import { observeEvidence } from './observations.ts'
import { ARCHETYPE_KERNEL, createPopularityMeter } from './popularity.ts'
import { fitResultsModel } from './results-model.ts'
import { getStyle } from './style.ts'

export type EvidenceKind = 'none' | 'totals' | 'matches'

/** Named predictors of the edge of one deck over another. Exchanging the decks negates each. */
export type Terms = Record<string, number>

/** What the rules and the evidence say about one deck, before any game of its own. */
export interface RatedDeck {
  style: number[]
  matchupFeatures: MatchupFeatures
  ratings: Terms
  deadCopyCount: number
  defectSeverity: number
  /** An edge that is added to the blend. See `fitRecordCorrection`. */
  correction: number
  /** The matches of the current format's lists, each weighted by its similarity to the deck. */
  matchCount: number
}

/** Uses no fitted weight, so fitting and prediction share it. */
export interface EvidenceModel {
  kind: EvidenceKind
  /** Null without evidence. */
  meanStyle: number[] | null
  rateDeck(deck: DeckList): RatedDeck
  getTerms(a: RatedDeck, b: RatedDeck): Terms
}

function countSinglePokemon(copies: readonly Card[]): number {
  return copies.filter((card) => card.type === 'pokemon' && countCopiesOf(card, copies) === 1).length
}

export async function createEvidenceModel(
  evidence: Evidence,
  catalogue: Catalogue,
  yieldControl?: Yielder,
): Promise<EvidenceModel> {
  const { lists, observations } = observeEvidence(evidence, catalogue)
  await yieldControl?.()
  const index = createListIndex(lists)
  await yieldControl?.()
  const measurePopularity = createPopularityMeter(index)
  const hasMatches = evidence.current.matches.length > 0
  // Totals cover usual lists only, whose players do not differ in this way.
  const covariates = lists.map(({ copies }, listIndex) => {
    return hasMatches
      ? [countSinglePokemon(copies), ...Object.values(measurePopularity(copies, index.locations[listIndex]!))]
      : []
  })
  const results = await fitResultsModel(index, observations, covariates, yieldControl)

  const matchCounts = Float64Array.from(lists, ({ formatIndex, matchCount }) => (formatIndex === 0 ? matchCount : 0))

  function rateDeck(deck: DeckList): RatedDeck {
    const copies = listCopies(deck, catalogue)
    const location = index.locateList(copies)
    const style = getStyle(copies)
    const defects = copies.map((card) => findRuleDefect(card, { ...deck, copies }, catalogue))
    return {
      style,
      matchupFeatures: results.getMatchupFeatures({ copies, style }),
      ratings: {
        ...(lists.length > 0 && measurePopularity(copies, location)),
        strength: results.getStrength(location),
        singlePokemon: countSinglePokemon(copies),
      },
      // A Pokémon without its Energy can still be charged by an effect.
      deadCopyCount: defects.filter((defect) => defect && defect !== 'missing_energy').length,
      defectSeverity: getDefectSeverity(deck, catalogue),
      correction: 0,
      matchCount: sumBySimilarity(ARCHETYPE_KERNEL, location, matchCounts),
    }
  }

  function getTerms(a: RatedDeck, b: RatedDeck): Terms {
    return {
      ...mapValues(a.ratings, (rating, name) => rating - b.ratings[name]!),
      matchup: results.getMatchupEffect(a.matchupFeatures, b.matchupFeatures),
    }
  }

  if (lists.length === 0) return { kind: 'none', meanStyle: null, rateDeck, getTerms }
  const meanStyle = getMeanVector(lists.map(({ style, weight }) => ({ vector: style, weight })))
  return { kind: hasMatches ? 'matches' : 'totals', meanStyle, rateDeck, getTerms }
}
