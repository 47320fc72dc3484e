import { DECK_SIZE } from '@deck/domain/decks'
import { CardKind, type CompiledCard, type CompiledDeck } from '../compiled-card.ts'
import { SLOTS_PER_PLAYER } from '../indices.ts'

/** The slots after the deck's own. The last slot stays unused, so that masks of slots are never negative. */
const OUTSIDE_SLOT_COUNT = SLOTS_PER_PLAYER - DECK_SIZE - 1
export const ALL_DECK_SLOTS = (1 << DECK_SIZE) - 1

export interface KindSlots {
  /** Basic Pokémon and Fossils. */
  benchable: number
  evolutions: number
  trainers: number
  /** Fossils included. */
  items: number
  supporters: number
  stadiums: number
}

/** What is constant over all games between two decks. */
export interface CardTable {
  decks: readonly [CompiledDeck, CompiledDeck]
  /** For each player, the cards by slot: those of the deck, then those that it can rent or steal. */
  pools: readonly Pick<CompiledDeck, 'cards'>[]
  /** Indexed by `CardIndex`. Unused slots repeat the deck's first card, and are never in a zone. */
  cards: readonly CompiledCard[]
  /** For each `CardIndex`, the slots of the same player that hold the same card, itself included. */
  copyMasks: Int32Array
  /** For each player, the slots that hold a Basic Pokémon. */
  basicMasks: Int32Array
  /** For each player, the slots of each class of card, those from outside the deck included. */
  slotsByKind: readonly KindSlots[]
  /** For each `CardIndex`, the slots of the same player that evolve from it. */
  evolutionMasks: Int32Array
  /** The number of passives on all cards. */
  passiveCount: number
}

export function findSlots(deck: Pick<CompiledDeck, 'cards'>, isMatch: (card: CompiledCard) => boolean): number {
  return deck.cards.reduce((mask, card, slot) => (isMatch(card) ? mask | (1 << slot) : mask), 0)
}

function groupSlotsByKind(pool: Pick<CompiledDeck, 'cards'>): KindSlots {
  const findKinds = (...kinds: number[]) => findSlots(pool, ({ kind }) => kinds.includes(kind))
  return {
    benchable: findKinds(CardKind.Basic, CardKind.Fossil),
    evolutions: findKinds(CardKind.Evolution),
    trainers: findSlots(pool, ({ kind }) => kind >= CardKind.Fossil),
    items: findKinds(CardKind.Item, CardKind.Fossil),
    supporters: findKinds(CardKind.Supporter),
    stadiums: findKinds(CardKind.Stadium),
  }
}

/** Gives every different card a slot before any gets a second. Rental cards take the slots that remain. */
function listOutsideCards({ cards, rentalCards }: CompiledDeck, opponent: CompiledDeck): CompiledCard[] {
  const stealTests = cards.flatMap((card) => card.stealTests)
  const stealableCards = [...opponent.cards, ...opponent.rentalCards, ...opponent.rentalCards].filter((card) =>
    stealTests.some((canSteal) => canSteal(card.definition)),
  )
  return [
    ...new Set([...rentalCards, ...stealableCards]),
    ...stealableCards.filter((card, index) => stealableCards.indexOf(card) < index),
    ...Array.from({ length: OUTSIDE_SLOT_COUNT }, () => rentalCards).flat(),
  ].slice(0, OUTSIDE_SLOT_COUNT)
}

export function createCardTable(decks: readonly [CompiledDeck, CompiledDeck]): CardTable {
  const pools = decks.map((deck, player) => ({ cards: [...deck.cards, ...listOutsideCards(deck, decks[player ^ 1]!)] }))
  const cards: CompiledCard[] = []
  const copyMasks = new Int32Array(2 * SLOTS_PER_PLAYER)
  const evolutionMasks = new Int32Array(2 * SLOTS_PER_PLAYER)
  for (const pool of pools) {
    for (let slot = 0; slot < SLOTS_PER_PLAYER; slot++) {
      const card = pool.cards[slot] ?? pool.cards[0]!
      copyMasks[cards.length] = findSlots(pool, (other) => other === card)
      evolutionMasks[cards.length] = findSlots(pool, (other) => other.evolvesFromId === card.nameId)
      cards.push(card)
    }
  }
  const basicMasks = Int32Array.from(decks, (deck) => findSlots(deck, (card) => card.kind === CardKind.Basic))
  const passiveCount = pools.flatMap((pool) => pool.cards).reduce((count, card) => count + card.passives.length, 0)
  const slotsByKind = pools.map(groupSlotsByKind)
  return { decks, pools, cards, copyMasks, basicMasks, slotsByKind, evolutionMasks, passiveCount }
}
