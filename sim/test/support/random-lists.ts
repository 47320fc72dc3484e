import { ENERGY_TYPES, isBasicPokemon } from '@deck/domain/cards'
import { DECK_SIZE } from '@deck/domain/decks'
import { RandomSource } from '../../src/engine/random.ts'
import { resolveCardEffects } from '../../src/index.ts'
import { catalogue } from './catalogue.ts'

const pokemonCards = catalogue.cards.filter(({ type }) => type === 'pokemon')
const basicCards = pokemonCards.filter(isBasicPokemon)
const CARD_POOLS = [
  pokemonCards,
  pokemonCards.filter(({ ability }) => ability),
  ...Array(3).fill(catalogue.cards.filter(({ type }) => type === 'trainer')),
]

/** The cards that a string in a script can refer to: by card name, tag or attack name. */
const cardsByReference = new Map()
for (const card of catalogue.cards) {
  for (const reference of [card.name, ...card.tags, ...card.attacks.map(({ name }) => name)]) {
    cardsByReference.set(reference, [...(cardsByReference.get(reference) ?? []), card])
  }
}

function listStrings(value) {
  return typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(listStrings)
}

/**
 * A list from the entire catalogue, built around `featuredCard` so that its text can take effect: each card comes with
 * its earlier Stages and the cards that it refers to, and the Energy is what the first attacks need.
 */
export function createRandomList(seed, featuredCard) {
  const random = new RandomSource()
  random.reset(seed)
  const pickElement = (elements) => elements[random.nextBelow(elements.length)]
  const pickReferredCard = (reference) => pickElement(cardsByReference.get(reference))
  const pickEarlierStage = (card) =>
    pickElement(cardsByReference.get(card.evolvesFrom).filter(({ name }) => name === card.evolvesFrom))
  const listLine = (card) => (card.evolvesFrom ? [card, ...listLine(pickEarlierStage(card))] : [card])

  const cards = []
  for (
    let card = featuredCard ?? pickElement(pokemonCards);
    cards.length < DECK_SIZE;
    card = pickElement(pickElement(CARD_POOLS))
  ) {
    const references = [...new Set(listStrings(resolveCardEffects(card)))].filter((text) => cardsByReference.has(text))
    const line = listLine(card)
    const secondCopies = cards.length === 0 || random.nextBelow(2) === 0 ? line : []
    cards.push(...line, ...references.map(pickReferredCard).flatMap(listLine), ...secondCopies)
  }
  cards.length = DECK_SIZE
  if (!cards.some(isBasicPokemon)) cards[DECK_SIZE - 1] = pickElement(basicCards)

  const listCostTypes = ({ attacks }) =>
    attacks.flatMap(({ cost }) => cost).filter((type) => ENERGY_TYPES.includes(type))
  const typeCount = Math.max(new Set(listCostTypes(cards[0])).size, pickElement([1, 1, 2, 3]))
  const energyTypes = [...new Set([...cards.flatMap(listCostTypes), 'water'])].slice(0, typeCount)
  return { cards: cards.map(({ id }) => ({ cardId: id, count: 1 })), energyTypes }
}
