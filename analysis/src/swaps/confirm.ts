import type { Finding, Recommendation } from '@deck/domain/analyses'
import type { DeckList } from '@deck/domain/decks'
import { maxBy, zip } from 'es-toolkit'
import { deriveSeed, playField, type FieldGames, type FieldSchedule } from '../field.ts'
import { createFinding } from '../findings/create-finding.ts'
import { explainEdit } from '../findings/swap-reasons.ts'
import { createDeckProfile } from '../records/deck-profile.ts'
import { sortDescending, toPercentage, toPercentageRange } from '../statistics.ts'
import { alignDeck } from './edit-deck.ts'
import type { RaceEntrant } from './race.ts'
import type { SwapContext } from './swap-context.ts'

/** The fewest games from which an opponent may be chosen for a trade-off. */
const MIN_TRADE_OFF_SELECTION_GAMES = 20
/** The lowest bound of a matchup gain that makes a trade-off worth showing, as a probability. */
const MIN_TRADE_OFF_GAIN = 0.01

interface PairedGames {
  before: FieldGames
  after: FieldGames
}

/**
 * Both lists play the same games whichever of them is being analysed. The reverse edit therefore measures exactly the
 * opposite gain, and is never recommended after this one.
 */
async function playPair(
  { play, profile }: SwapContext,
  edited: DeckList,
  schedule: FieldSchedule,
): Promise<PairedGames> {
  const { deck, catalogue } = profile
  const [before, after] = await Promise.all([
    playField(play, alignDeck(deck, edited, catalogue), { ...schedule, isRecorded: false }),
    playField(play, alignDeck(edited, deck, catalogue), schedule),
  ])
  return { before, after }
}

/** Chooses the opponent against which the edit gained most, and measures that matchup again on fresh seeds. */
async function findTradeOff(context: SwapContext, { before, after }: PairedGames): Promise<Finding | undefined> {
  const { estimator, budget, seed } = context
  const matchups = zip(before.opponents, after.opponents).filter(
    ([{ outcomes }]) => outcomes.length >= MIN_TRADE_OFF_SELECTION_GAMES,
  )
  const archetype = maxBy(matchups, ([beforeGames, afterGames]) => {
    const gain = estimator.estimateMatchupGain(
      { ...before, opponents: [beforeGames] },
      { ...after, opponents: [afterGames] },
    )
    return gain.range[0]
  })?.[0].archetype
  if (!archetype) return undefined

  const fresh = await playPair(context, after.deck, {
    field: [{ archetype, weight: 1 }],
    seed: deriveSeed(seed, 'trade-off'),
    gameCount: budget.tradeOffGameCount,
  })
  const gain = estimator.estimateMatchupGain(fresh.before, fresh.after)
  if (gain.range[0] < MIN_TRADE_OFF_GAIN) return undefined
  return createFinding('edit_matchup_gain', { archetype: archetype.name, gain: toPercentage(gain.value, 1) })
}

async function confirmFinalist(context: SwapContext, finalist: RaceEntrant): Promise<Recommendation | undefined> {
  const { estimator, budget, field, seed, profile } = context
  const { before, after } = await playPair(context, finalist.games.deck, {
    field,
    seed: deriveSeed(seed, 'confirmation'),
    gameCount: budget.confirmationGameCount,
    isRecorded: true,
  })
  const estimate = estimator.estimateGain(before, after)
  if (estimate.value <= 0) return undefined

  const games = after.opponents.flatMap(({ records }) => records)
  const editedProfile = createDeckProfile({ deck: after.deck, catalogue: profile.catalogue, games })
  const addedCards = editedProfile.cards.filter(({ card }) => finalist.changes.some(({ add }) => add === card.id))
  if (addedCards.some(({ defect }) => defect)) return undefined

  const gainRange = toPercentageRange(estimate.range)
  const isImprovement = gainRange[0] > 0
  const tradeOff = isImprovement ? undefined : await findTradeOff(context, { before, after })
  if (!isImprovement && !tradeOff) return undefined

  const reasons = explainEdit(finalist, { before: profile, after: editedProfile })
  return {
    kind: isImprovement ? 'improvement' : 'trade_off',
    changes: finalist.changes,
    energyTypes: finalist.energyTypes,
    gain: toPercentage(estimate.value, 1),
    gainRange,
    reasons: tradeOff ? [tradeOff, ...reasons] : reasons,
  }
}

/** Measures the finalists on seeds that did not select them. Returns improvements, then trade-offs, each by gain. */
export async function confirmFinalists(context: SwapContext, finalists: RaceEntrant[]): Promise<Recommendation[]> {
  const results = await Promise.all(finalists.map((finalist) => confirmFinalist(context, finalist)))
  const byGain = sortDescending(
    results.filter((recommendation) => recommendation !== undefined),
    ({ gain }) => gain ?? 0,
  )
  return sortDescending(byGain, ({ kind }) => Number(kind === 'improvement'))
}
