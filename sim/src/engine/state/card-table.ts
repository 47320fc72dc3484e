import { memoizeByIdentity } from '@deck/domain/cards'
import { DECK_SIZE } from '@deck/domain/decks'
import { CardKind, type CompiledCard, type CompiledDeck, type CompiledPassive } from '../compiled-card.ts'
import { SLOTS_PER_PLAYER, Stat } from '../indices.ts'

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
  /** Whether any card can add a type or remove an Ability. No modifier is then resolved in advance. */
  changesTypesOrAbilities: boolean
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
  if (stealTests.length + rentalCards.length === 0) return []
  const stealableCards = [...opponent.cards, ...opponent.rentalCards, ...opponent.rentalCards].filter((card) =>
    stealTests.some((canSteal) => canSteal(card.definition)),
  )
  return [
    ...new Set([...rentalCards, ...stealableCards]),
    ...stealableCards.filter((card, index) => stealableCards.indexOf(card) < index),
    ...Array.from({ length: OUTSIDE_SLOT_COUNT }, () => rentalCards).flat(),
  ].slice(0, OUTSIDE_SLOT_COUNT)
}

const changesTypeOrAbility = ({ hook }: CompiledPassive) => hook === Stat.extraType || hook === Stat.noAbilities

/** One player's half of a `CardTable`. A deck without outside cards has the same half against every opponent. */
const getPoolTable = memoizeByIdentity((pool: Pick<CompiledDeck, 'cards'>) => {
  const cards = Array.from({ length: SLOTS_PER_PLAYER }, (_, slot) => pool.cards[slot] ?? pool.cards[0]!)
  return {
    cards,
    copyMasks: cards.map((card) => findSlots(pool, (other) => other === card)),
    evolutionMasks: cards.map((card) => findSlots(pool, (other) => other.evolvesFromId === card.nameId)),
    slotsByKind: groupSlotsByKind(pool),
    passiveCount: pool.cards.reduce((count, card) => count + card.passives.length, 0),
    changesTypesOrAbilities: pool.cards.some((card) =>
      [...card.passives, ...card.lastingPassives].some(changesTypeOrAbility),
    ),
  }
})

export function createCardTable(decks: readonly [CompiledDeck, CompiledDeck]): CardTable {
  const pools = decks.map((deck, player) => {
    const outsideCards = listOutsideCards(deck, decks[player ^ 1]!)
    return outsideCards.length === 0 ? deck : { cards: [...deck.cards, ...outsideCards] }
  })
  const [first, second] = [getPoolTable(pools[0]!), getPoolTable(pools[1]!)]
  return {
    decks,
    pools,
    cards: [...first.cards, ...second.cards],
    copyMasks: new Int32Array([...first.copyMasks, ...second.copyMasks]),
    basicMasks: Int32Array.from(decks, (deck) => findSlots(deck, (card) => card.kind === CardKind.Basic)),
    slotsByKind: [first.slotsByKind, second.slotsByKind],
    evolutionMasks: new Int32Array([...first.evolutionMasks, ...second.evolutionMasks]),
    passiveCount: first.passiveCount + second.passiveCount,
    changesTypesOrAbilities: first.changesTypesOrAbilities || second.changesTypesOrAbilities,
  }
}
