import { COST_TYPES } from '@deck/domain/cards'
import { getPokemonOwner, type CardIndex, type GameView, type PokemonIndex } from '@deck/sim'
import { SPECIAL_CONDITIONS } from '@deck/sim/language'
import { capitalize } from 'es-toolkit'

export const PLAYER_LABELS = ['A', 'B'] as const

const SLOTS_PER_PLAYER = 32
const POKEMON_PER_PLAYER = 4

export const getCardName = (view: GameView, card: CardIndex) => view.getCard(card).name

export function listCardNames(view: GameView, player: number, slots: number): string[] {
  return Array.from({ length: SLOTS_PER_PLAYER }, (_, slot) => slot)
    .filter((slot) => (slots >> slot) & 1)
    .map((slot) => getCardName(view, player * SLOTS_PER_PLAYER + slot))
    .sort()
}

function describePokemon(view: GameView, pokemon: PokemonIndex): string {
  const remainingHp = view.getRemainingHp(pokemon)
  const details = [
    `${remainingHp}/${remainingHp + view.getDamage(pokemon)} HP`,
    ...COST_TYPES.filter((type) => view.countEnergy(pokemon, type) > 0).map(
      (type) => `${view.countEnergy(pokemon, type)} ${capitalize(type)}`,
    ),
    ...listCardNames(view, getPokemonOwner(pokemon), view.getToolMask(pokemon)),
    ...SPECIAL_CONDITIONS.filter((condition) => view.hasCondition(pokemon, condition)).map(capitalize),
  ]
  return `${getCardName(view, view.getPokemonCard(pokemon))} (${details.join(', ')})`
}

/** Returns one line each for the Active Spot, the Bench and the hand of `player`. */
export function describeSide(view: GameView, player: number): string[] {
  const label = PLAYER_LABELS[player]
  const active = view.getActive(player)
  const bench = Array.from({ length: POKEMON_PER_PLAYER }, (_, index) => player * POKEMON_PER_PLAYER + index).filter(
    (pokemon) => pokemon !== active && view.getPokemonCard(pokemon) >= 0,
  )
  const deckSize = listCardNames(view, player, view.getDeckMask(player)).length
  return [
    `${label} Active: ${describePokemon(view, active)}`,
    `${label} Bench:  ${bench.map((pokemon) => describePokemon(view, pokemon)).join('; ') || 'empty'}`,
    `${label} hand:   ${listCardNames(view, player, view.getHandMask(player)).join(', ') || 'empty'} (${deckSize} in the deck)`,
  ]
}
