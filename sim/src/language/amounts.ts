import type { PokemonType } from '@deck/domain/cards'
import type { CardFilter, CardZone, Selector, Side } from './selectors.ts'

/** Summed over the selected Pokémon. */
export type PokemonMeasure = 'damage' | 'remainingHp' | 'maxHp' | 'retreatCost' | 'tools' | 'conditions'

export type PlayerMeasure = 'points' | 'pointsNeeded'

/** A number that is evaluated when its step runs. */
export type Amount =
  | number
  | { kind: 'pokemonCount'; pokemon: Selector }
  | { kind: 'pokemonMeasure'; measure: PokemonMeasure; pokemon: Selector }
  | { kind: 'energyCount'; pokemon: Selector; type?: PokemonType }
  | { kind: 'energyTypeCount'; pokemon: Selector }
  | { kind: 'extraEnergyCount'; type: PokemonType }
  | { kind: 'cardCount'; side: Side; zone: CardZone; cards?: CardFilter }
  | { kind: 'playerMeasure'; measure: PlayerMeasure; side: Side }
  | { kind: 'headsCount' }
  | { kind: 'previousResult' }
  | { kind: 'damageDone' }
  | { kind: 'product' | 'difference'; left: Amount; right: Amount }

/** The heads of the latest `flipCoins`. */
export const headsCount: Amount = { kind: 'headsCount' }
/** How many cards, Energy or Pokémon the latest such verb moved, or how much damage it healed. */
export const previousResult: Amount = { kind: 'previousResult' }
/** Inside `afterDamage`: the damage that the attack did to the opponent's Active Pokémon. */
export const damageDone: Amount = { kind: 'damageDone' }

export const countPokemon = (pokemon: Selector): Amount => ({ kind: 'pokemonCount', pokemon })
export const countEnergy = (pokemon: Selector, type?: PokemonType): Amount => ({ kind: 'energyCount', pokemon, type })
export const countEnergyTypes = (pokemon: Selector): Amount => ({ kind: 'energyTypeCount', pokemon })
/** Energy of `type` on the attacker beyond what the attack costs. */
export const countExtraEnergy = (type: PokemonType): Amount => ({ kind: 'extraEnergyCount', type })
export const countCards = (side: Side, zone: CardZone, cards?: CardFilter): Amount => ({
  kind: 'cardCount',
  side,
  zone,
  cards,
})
export const measurePokemon = (pokemon: Selector, measure: PokemonMeasure): Amount => ({
  kind: 'pokemonMeasure',
  measure,
  pokemon,
})
export const measurePlayer = (side: Side, measure: PlayerMeasure): Amount => ({ kind: 'playerMeasure', measure, side })
export const multiply = (left: Amount, right: Amount): Amount => ({ kind: 'product', left, right })
/** Never below 0. */
export const subtract = (left: Amount, right: Amount): Amount => ({ kind: 'difference', left, right })
