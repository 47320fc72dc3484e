import type { PokemonType } from '@deck/domain/cards'
import type { CardFilter, CardZone, Selector, Side } from './selectors.ts'

/** Summed over the selected Pokémon. */
export type PokemonMeasure = 'damage' | 'remainingHp' | 'maxHp' | 'retreatCost' | 'tools' | 'conditions'

/** `pointsLastTurn` were scored in that player's own latest turn. */
export type PlayerMeasure = 'points' | 'pointsNeeded' | 'pointsLastTurn' | 'knockOutsSuffered'

/** A number that is evaluated when its step runs. */
export type Amount =
  | number
  | { kind: 'pokemonCount'; pokemon: Selector }
  | { kind: 'pokemonMeasure'; measure: PokemonMeasure; pokemon: Selector }
  | { kind: 'energyCount'; pokemon: Selector; type?: PokemonType }
  | { kind: 'energyTypeCount' | 'pokemonTypeCount'; pokemon: Selector }
  | { kind: 'sharedEnergyTypeCount'; pokemon: Selector; otherPokemon: Selector }
  | { kind: 'extraEnergyCount'; type: PokemonType }
  | { kind: 'cardCount'; side: Side; zone: CardZone; cards?: CardFilter; top?: number }
  | { kind: 'playerMeasure'; measure: PlayerMeasure; side: Side }
  | { kind: 'attackUseCount'; attackName: string }
  | { kind: 'headsCount' }
  | { kind: 'previousResult' }
  | { kind: 'damageDone' }
  | { kind: 'sum' | 'product' | 'difference'; left: Amount; right: Amount }
  | { kind: 'half'; amount: Amount }

/** The heads of the latest `flipCoins`. */
export const headsCount: Amount = { kind: 'headsCount' }
/** How many cards, Energy or Pokémon the latest such verb moved, or how much damage it healed. */
export const previousResult: Amount = { kind: 'previousResult' }
/** Inside `afterDamage`: the damage that the attack did to the opponent's Active Pokémon. */
export const damageDone: Amount = { kind: 'damageDone' }

export const countPokemon = (pokemon: Selector): Amount => ({ kind: 'pokemonCount', pokemon })
export const countEnergy = (pokemon: Selector, type?: PokemonType): Amount => ({ kind: 'energyCount', pokemon, type })
export const countEnergyTypes = (pokemon: Selector): Amount => ({ kind: 'energyTypeCount', pokemon })
export const countPokemonTypes = (pokemon: Selector): Amount => ({ kind: 'pokemonTypeCount', pokemon })
export const countSharedEnergyTypes = (pokemon: Selector, otherPokemon: Selector): Amount => ({
  kind: 'sharedEnergyTypeCount',
  pokemon,
  otherPokemon,
})
/** Energy of `type` on the attacker beyond what the attack costs. */
export const countExtraEnergy = (type: PokemonType): Amount => ({ kind: 'extraEnergyCount', type })
export const countCards = (side: Side, zone: CardZone, cards?: CardFilter): Amount => ({
  kind: 'cardCount',
  side,
  zone,
  cards,
})
/** The matching cards among the `top` cards of the controller's deck. */
export const countTopCards = (top: number, cards: CardFilter): Amount => ({
  kind: 'cardCount',
  side: 'own',
  zone: 'deck',
  cards,
  top,
})
/** How often the controller's Pokémon have used the attack in this game. */
export const countAttackUses = (attackName: string): Amount => ({ kind: 'attackUseCount', attackName })
export const measurePokemon = (pokemon: Selector, measure: PokemonMeasure): Amount => ({
  kind: 'pokemonMeasure',
  measure,
  pokemon,
})
export const measurePlayer = (side: Side, measure: PlayerMeasure): Amount => ({ kind: 'playerMeasure', measure, side })
export const add = (left: Amount, right: Amount): Amount => ({ kind: 'sum', left, right })
export const multiply = (left: Amount, right: Amount): Amount => ({ kind: 'product', left, right })
/** Never below 0. */
export const subtract = (left: Amount, right: Amount): Amount => ({ kind: 'difference', left, right })
/** Rounds down to a multiple of 10, the unit of HP. */
export const halve = (amount: Amount): Amount => ({ kind: 'half', amount })
