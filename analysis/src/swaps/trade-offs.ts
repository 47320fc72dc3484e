import { createFinding, type DeckEdit, type Recommendation } from '@deck/domain/analyses'
import type { DeckList } from '@deck/domain/decks'
import { countCopiesOf, listCopies } from '@deck/domain/hints'
import { getArchetypeDeck } from '@deck/domain/meta'
import { maxBy, minBy } from 'es-toolkit'
import { deriveSeed, playField } from '../field.ts'
import { rankWorstMatchups, type RatedMatchup } from '../findings/matchups.ts'
import { sortDescending, toPercentage, toWinPercentage } from '../statistics.ts'
import type { DeckStudy } from '../study-deck.ts'
import { listNewCopies } from './additions.ts'
import { getDeckCopyValue } from './card-values.ts'
import { measureEdit, passesDirectionCheck, toRecommendation } from './confirm.ts'
import { combineEdits, editInPlace, isValidEdit } from './edit-deck.ts'
import { countAnsweredCopies, isFlexibleCard, isTechCard, isTierList, revertsTechSwap } from './tech-cards.ts'

/** The value of a tech card for each opposing copy that it answers. */
const ANSWERED_COPY_VALUE = 0.004
/** In percentage points. */
const MIN_MATCHUP_GAIN = 1.5
const MAX_OVERALL_LOSS = 1.5

/** Lists swaps of the deck's least valuable flexible card for the tech cards that best answer the opponent of `matchup`. */
function listTechSwaps(study: DeckStudy, { archetype }: RatedMatchup, earlierEdits: DeckEdit[]): DeckEdit[] {
  const { deck, cards, copies, catalogue } = study.profile
  const changedIds = combineEdits(earlierEdits).changes.flatMap(({ remove, add }) => [remove, add])
  const flexibleCards = cards.filter(
    ({ card, isMeasured }) => isMeasured && isFlexibleCard(study, card) && !changedIds.includes(card.id),
  )
  const removed = minBy(flexibleCards, (entry) =>
    getDeckCopyValue(study, entry, countCopiesOf(entry.card, copies)),
  )?.card
  if (!removed) return []

  const opposingCopies = listCopies(getArchetypeDeck(archetype), catalogue)
  const answers = listNewCopies(study)
    .filter(({ card, copyNumber }) => copyNumber === countCopiesOf(card, copies) + 1 && isTechCard(study, card))
    .filter(({ card }) => card !== removed && !changedIds.includes(card.id))
  const options = answers.map(({ card, value }) => {
    const edit = { changes: [{ remove: removed.id, add: card.id }], energyTypes: null }
    const answerValue = ANSWERED_COPY_VALUE * countAnsweredCopies(card, opposingCopies)
    return {
      edit,
      priority: value + answerValue + study.estimator.predictGain(deck, editInPlace(deck, edit, catalogue)),
    }
  })
  return sortDescending(options, ({ priority }) => priority)
    .map(({ edit }) => edit)
    .filter((edit) => [edit, combineEdits([...earlierEdits, edit])].every((each) => isValidEdit(deck, each, catalogue)))
    .filter((edit) => !revertsTechSwap(study, edit))
    .slice(0, study.budget.tradeOff.candidateCount)
}

/** Returns the edit that gains most against the opponent of `matchup`, with that gain. */
async function findBestInMatchup(
  { play, estimator, catalogue, profile }: DeckStudy,
  { archetype }: RatedMatchup,
  edits: DeckEdit[],
  schedule: { seed: number; gameCount: number },
) {
  const playMatchup = (deck: DeckList) => playField(play, deck, { ...schedule, field: [{ archetype, weight: 1 }] })
  const [before, results] = await Promise.all([
    playMatchup(profile.deck),
    Promise.all(
      edits.map(async (edit) => ({ edit, games: await playMatchup(editInPlace(profile.deck, edit, catalogue)) })),
    ),
  ])
  const gains = results.map(({ edit, games }) => ({ edit, gain: estimator.estimateGain(before, games) }))
  return maxBy(gains, ({ gain }) => gain.value)
}

async function findTradeOff(
  study: DeckStudy,
  matchup: RatedMatchup,
  earlierEdits: DeckEdit[],
): Promise<Recommendation | undefined> {
  const { selectionGameCount, matchupGameCount, fieldGameCount } = study.budget.tradeOff
  const playRound = (edits: DeckEdit[], label: string, gameCount: number) =>
    findBestInMatchup(study, matchup, edits, { seed: deriveSeed(study.seed, label), gameCount })

  const edits = listTechSwaps(study, matchup, earlierEdits)
  const selected = edits.length > 0 ? await playRound(edits, 'tech selection', selectionGameCount) : undefined
  if (!selected || toPercentage(selected.gain.value, 1) < MIN_MATCHUP_GAIN) return undefined

  const confirmed = await playRound([selected.edit], 'tech confirmation', matchupGameCount)
  const gain = toPercentage(confirmed?.gain.value ?? 0, 1)
  if (!confirmed || confirmed.gain.range[0] <= 0 || gain < MIN_MATCHUP_GAIN) return undefined
  if (!isTierList(study, study.profile.deck) && !(await passesDirectionCheck(study, confirmed.edit))) return undefined

  const overall = await measureEdit(study, confirmed.edit, fieldGameCount)
  if (!overall || overall.gain < -MAX_OVERALL_LOSS) return undefined
  const reason = createFinding('edit_matchup_gain', {
    archetype: matchup.archetype.name,
    gain,
    winRate: toWinPercentage(matchup.estimate.value),
  })
  const kind = overall.gainRange[0] > 0 ? 'improvement' : 'trade_off'
  return { ...toRecommendation(overall, kind), reasons: [reason, ...overall.reasons.slice(-1)] }
}

/** Tries tech cards against one bad matchup after another, for as long as the budget lasts. */
export async function findTradeOffs(
  study: DeckStudy,
  earlierEdits: DeckEdit[],
  maxCount: number,
): Promise<Recommendation[]> {
  const { candidateCount, selectionGameCount, matchupGameCount, fieldGameCount } = study.budget.tradeOff
  const attemptGameCount = (candidateCount + 1) * selectionGameCount + 2 * matchupGameCount + fieldGameCount
  const tradeOffs: Recommendation[] = []
  for (const matchup of rankWorstMatchups(study.matchups)) {
    const isAffordable = study.getPlayedGameCount() + attemptGameCount <= study.budget.totalGameCount
    if (tradeOffs.length >= maxCount || !isAffordable) break
    const tradeOff = await findTradeOff(study, matchup, [...earlierEdits, ...tradeOffs])
    if (tradeOff) tradeOffs.push(tradeOff)
  }
  return tradeOffs
}
