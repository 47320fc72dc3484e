import { fromUint8Array } from 'js-base64'
import { ENERGY_TYPES, memoizeByCatalogue, type Card, type Catalogue, type TrainerKind } from '../cards/index.ts'
import type { DeckList } from '../decks/index.ts'
import { decodeBase64 } from './base64.ts'
import { addCardsToReading, createEmptyReading, type DeckReading } from './deck-reading.ts'

// A game code is Base64 of three groups: Trainers, Pokémon and energy types. A group is a count byte followed by
// that many big-endian values. docs/import-and-sharing.md has the layout.
const CARD_VALUE_BYTES = 3
const ENERGY_VALUE_BYTES = 1
const VALUE_BYTES_BY_GROUP = [CARD_VALUE_BYTES, CARD_VALUE_BYTES, ENERGY_VALUE_BYTES]
const TRAINER_VALUE_OFFSET = 10_000_000

/** The order in which the game writes Trainers. Fossils are Items. */
const TRAINER_RANKS: Record<TrainerKind, number> = { item: 0, fossil: 0, tool: 1, supporter: 2, stadium: 3 }
const INVALID_ENERGY_NAMES: Record<number, string> = { 10: 'dragon', 11: 'colorless' }

function getCardValue(card: Card): number {
  return card.deckBuilderNr * 10
}

const getCardsByValue = memoizeByCatalogue(
  (catalogue) => new Map(catalogue.cards.map((card) => [getCardValue(card), card])),
)

function encodeGroup(values: number[], valueBytes: number): number[] {
  const bytes = [values.length]
  for (const value of values) {
    for (let shift = 8 * (valueBytes - 1); shift >= 0; shift -= 8) bytes.push((value >> shift) & 0xff)
  }
  return bytes
}

/** Returns null unless the three groups fill `bytes` exactly. */
function decodeGroups(bytes: Uint8Array): number[][] | null {
  let offset = 0
  function readValue(byteCount: number): number {
    offset += byteCount
    return bytes.subarray(offset - byteCount, offset).reduce((value, byte) => (value << 8) | byte, 0)
  }
  const groups = VALUE_BYTES_BY_GROUP.map((valueBytes) =>
    Array.from({ length: readValue(1) }, () => readValue(valueBytes)),
  )
  return offset === bytes.length ? groups : null
}

function compareTrainers(left: Card, right: Card): number {
  const getRank = (card: Card) => TRAINER_RANKS[card.trainerKind ?? 'item']
  return getRank(left) - getRank(right) || getCardValue(left) - getCardValue(right)
}

/** Returns the text of the QR code that the game scans, or null if `catalogue` lacks a card of the legal `deck`. */
export function encodeGameCode(deck: DeckList, catalogue: Catalogue): string | null {
  const copies: Card[] = []
  for (const { cardId, count } of deck.cards) {
    const card = catalogue.findCard(cardId)
    if (!card) return null
    copies.push(...Array<Card>(count).fill(card))
  }
  const trainers = copies.filter((card) => card.type === 'trainer').sort(compareTrainers)
  const pokemon = copies.filter((card) => card.type === 'pokemon')
  // The game is reported to refuse energy values that are not ascending.
  const energyValues = ENERGY_TYPES.flatMap((type, index) => (deck.energyTypes.includes(type) ? index + 1 : []))
  return fromUint8Array(
    Uint8Array.from([
      ...encodeGroup(trainers.map(getCardValue), CARD_VALUE_BYTES),
      ...encodeGroup(pokemon.map(getCardValue), CARD_VALUE_BYTES),
      ...encodeGroup(energyValues, ENERGY_VALUE_BYTES),
    ]),
  )
}

function readEnergyValues(values: number[]): Pick<DeckReading, 'energyTypes' | 'invalidEnergyNames'> {
  const energyTypes = [...new Set(values.flatMap((value) => ENERGY_TYPES[value - 1] ?? []))]
  const invalidValues = values.filter((value) => !ENERGY_TYPES[value - 1])
  const isValid = values.length > 0 && energyTypes.length === values.length
  return {
    energyTypes: isValid ? energyTypes : null,
    invalidEnergyNames: invalidValues.map((value) => INVALID_ENERGY_NAMES[value] ?? String(value)),
  }
}

/** Returns null if `text` is not a well-formed game code. */
export function readGameCode(text: string, catalogue: Catalogue): DeckReading | null {
  const bytes = decodeBase64(text)
  const groups = bytes && decodeGroups(bytes)
  if (!groups) return null
  const [trainerValues = [], pokemonValues = [], energyValues = []] = groups
  const cardValues = [...pokemonValues, ...trainerValues]
  const isTrainerValue = (value: number) => value > TRAINER_VALUE_OFFSET
  if (cardValues.length === 0 || !trainerValues.every(isTrainerValue) || pokemonValues.some(isTrainerValue)) return null

  const reading = { ...createEmptyReading('game_code'), ...readEnergyValues(energyValues) }
  for (const value of new Set(cardValues)) {
    const card = getCardsByValue(catalogue).get(value)
    const count = cardValues.filter((otherValue) => otherValue === value).length
    if (card) addCardsToReading(reading, card.id, count)
    else reading.unresolved.push({ text: String(value), count, reason: 'unknown_card' })
  }
  return reading
}
