import type { Card, Catalogue } from '@deck/domain/cards'
import { listCopies, subtractCopies } from '@deck/domain/hints'
import { round, sumBy, zip } from 'es-toolkit'
import {
  createDeckCompleter,
  getFirstWeekEnd,
  getList,
  tallyListRecords,
  type CalibratedList,
  type Evidence,
  type FormatResults,
} from '../evidence/index.ts'
import { allocateGames, deriveSeed, type SeriesPlayer } from '../field.ts'
import { listPairs, sortDescending } from '../statistics.ts'
import { getEdge } from './edge.ts'
import { observeEvidence, type PlayedList } from './observations.ts'

const MAX_LIST_COUNT = 30
/** Where every variant is listed, a list this close to a more played one is represented by it. */
const MAX_VARIANT_CARD_COUNT = 5

function isVariant(copies: readonly Card[], list: PlayedList): boolean {
  return subtractCopies(copies, list.copies).length <= MAX_VARIANT_CARD_COUNT
}

function selectLists(current: FormatResults, catalogue: Catalogue): PlayedList[] {
  const { lists } = observeEvidence({ current, earlier: [] }, catalogue)
  const selected: PlayedList[] = []
  for (const list of sortDescending(lists, ({ matchCount }) => matchCount)) {
    if (current.matches.length === 0 || !selected.some((other) => isVariant(list.copies, other))) selected.push(list)
    if (selected.length === MAX_LIST_COUNT) break
  }
  return selected
}

/** Omits a format's first week, whose records are earned against untuned decks and do not last. */
function addSettledRecords(lists: PlayedList[], current: FormatResults, catalogue: Catalogue) {
  const firstWeekEnd = getFirstWeekEnd(current)
  const matches = current.matches.filter(({ date }) => Date.parse(date) >= firstWeekEnd)
  const variantRecords = tallyListRecords({ ...current, matches, records: [] }).map(({ cards, wins, losses }) => {
    const copies = listCopies({ cards }, catalogue)
    return { list: lists.find((list) => isVariant(copies, list))?.listIndex, wins, losses }
  })
  return lists.map(({ listIndex, weight }) => {
    const records = [...current.records, ...variantRecords].filter(({ list }) => list === listIndex)
    return {
      list: listIndex,
      weight,
      wins: sumBy(records, ({ wins }) => wins),
      losses: sumBy(records, ({ losses }) => losses),
    }
  })
}

/** Plays the most played lists that have a settled record against each other, about `gameCount` games in all. */
export async function calibrateEvidence(
  play: SeriesPlayer,
  evidence: Evidence,
  catalogue: Catalogue,
  gameCount: number,
): Promise<CalibratedList[]> {
  const { current } = evidence
  const completeDeck = createDeckCompleter(evidence, catalogue)
  const selected = addSettledRecords(selectLists(current, catalogue), current, catalogue).filter(
    ({ wins, losses }) => wins + losses > 0,
  )
  const totalWeight = sumBy(selected, ({ weight }) => weight)
  const field = selected.map((entry) => ({
    ...entry,
    deck: completeDeck(getList(current, entry.list)),
    weight: entry.weight / totalWeight,
  }))
  const pairs = listPairs(field)
  const results = await play(
    pairs.map(([a, b], pairIndex) => ({
      decks: [a.deck, b.deck],
      seed: deriveSeed(pairIndex, 'calibration'),
      gameCount: allocateGames((a.weight + b.weight) / (field.length - 1), gameCount),
    })),
  )
  return field.map(({ list, wins, losses }) => {
    const edge = sumBy(zip(pairs, results), ([[a, b], result]) => {
      if (a.list === list) return b.weight * getEdge(result.wins, result.losses)
      return b.list === list ? a.weight * getEdge(result.losses, result.wins) : 0
    })
    return { list, wins, losses, simulatedEdge: round(edge, 3) }
  })
}
