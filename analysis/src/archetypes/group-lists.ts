import type { Card, Catalogue } from '@deck/domain/cards'
import type { DeckEntry } from '@deck/domain/decks'
import { listCopies, listEarlierStageNames } from '@deck/domain/hints'
import { groupBy, maxBy, sum, sumBy } from 'es-toolkit'
import { getRatio, sortDescending } from '../statistics.ts'
import { countEntries, type PlayedList } from './played-lists.ts'

/** Lists whose signatures overlap by at least this fraction are one archetype. */
export const MIN_OVERLAP = 0.55
const STAGE_WEIGHTS = { basic: 1.5, stage1: 2, stage2: 2.5 }
const EX_BONUS = 1.5
const MEGA_BONUS = 1
const SECOND_COPY_WEIGHT = 0.5
/** The second title card must have this fraction of the first one's weight. */
const MIN_PARTNER_WEIGHT = 0.3

/** The weight of each fully evolved Pokémon of a list. Keys are names, so that variants of a card count as one. */
export type Signature = Map<string, number>

export interface ListGroup {
  lists: PlayedList[]
  /** The signature of the group's most played set of Pokémon. */
  signature: Signature
}

function getCardWeight(card: Card): number {
  return STAGE_WEIGHTS[card.stage ?? 'basic'] + (card.isEx ? EX_BONUS : 0) + (card.isMega ? MEGA_BONUS : 0)
}

export function createSignature(entries: readonly DeckEntry[], catalogue: Catalogue): Signature {
  const copies = listCopies({ cards: entries }, catalogue).filter(({ type }) => type === 'pokemon')
  const earlierStageNames = new Set(copies.flatMap((card) => listEarlierStageNames(card, catalogue)))
  const signature: Signature = new Map()
  for (const card of copies.filter(({ name }) => !earlierStageNames.has(name))) {
    const copyFactor = signature.has(card.name) ? 1 + SECOND_COPY_WEIGHT : 1
    signature.set(card.name, copyFactor * getCardWeight(card))
  }
  return signature
}

/** Returns the weighted Jaccard index of two signatures. */
export function getOverlap(left: Signature, right: Signature): number {
  const sharedWeight = sumBy([...left], ([name, weight]) => Math.min(weight, right.get(name) ?? 0))
  return getRatio(sharedWeight, sum([...left.values(), ...right.values()]) - sharedWeight)
}

function findClosest<Item extends { signature: Signature }>(signature: Signature, items: Item[]): Item | undefined {
  const getItemOverlap = (item: Item) => getOverlap(signature, item.signature)
  return maxBy(
    items.filter((item) => getItemOverlap(item) >= MIN_OVERLAP),
    getItemOverlap,
  )
}

/** Returns the names of the one or two Pokémon with the most weight. */
export function listTitleNames(signature: Signature): string[] {
  const ranked = sortDescending([...signature].sort(), ([, weight]) => weight)
  const minWeight = MIN_PARTNER_WEIGHT * Math.max(...signature.values())
  return ranked.slice(0, 2).flatMap(([name, weight]) => (weight >= minWeight ? [name] : []))
}

/** Returns a key that differs between any two groups of one `groupLists` call. */
export function getTitleKey(signature: Signature): string {
  return listTitleNames(signature).sort().join('/')
}

/**
 * Groups lists by their Pokémon, ignoring the source's labels. Each set of Pokémon, most played first, joins the closest
 * group or starts a new one. Returns the most played group first.
 */
export function groupLists(lists: readonly PlayedList[], catalogue: Catalogue): ListGroup[] {
  const signedLists = lists.map((list) => ({ list, signature: createSignature(list.cards, catalogue) }))
  const variants = Object.values(groupBy(signedLists, ({ signature }) => [...signature].sort().join())).map(
    (members) => ({ signature: members[0]!.signature, lists: members.map(({ list }) => list) }),
  )

  const groups: ListGroup[] = []
  const groupsByTitleKey = new Map<string, ListGroup>()
  for (const variant of sortDescending(variants, ({ lists }) => countEntries(lists))) {
    const titleKey = getTitleKey(variant.signature)
    const group = findClosest(variant.signature, groups) ?? groupsByTitleKey.get(titleKey)
    if (group) {
      group.lists.push(...variant.lists)
    } else {
      groups.push(variant)
      groupsByTitleKey.set(titleKey, variant)
    }
  }
  return sortDescending(groups, ({ lists }) => countEntries(lists))
}

/** Returns a function that finds the element of `archetypes` that a list belongs to, if any. */
export function createArchetypeFinder<Item extends { decklist: DeckEntry[] }>(
  archetypes: readonly Item[],
  catalogue: Catalogue,
): (entries: readonly DeckEntry[]) => Item | undefined {
  const candidates = archetypes.map((item) => ({ item, signature: createSignature(item.decklist, catalogue) }))
  const candidatesByTitleKey = new Map(candidates.map((candidate) => [getTitleKey(candidate.signature), candidate]))
  return (entries) => {
    const signature = createSignature(entries, catalogue)
    return (findClosest(signature, candidates) ?? candidatesByTitleKey.get(getTitleKey(signature)))?.item
  }
}
