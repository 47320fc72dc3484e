import { countBits, getLowestBit } from '../../engine/bits.ts'
import { NONE, POKEMON_COUNT, StatGroup } from '../../engine/indices.ts'
import type { PokemonIndex } from '../../engine/observer.ts'
import { ALL_DECK_SLOTS } from '../../engine/state/card-table.ts'
import type { Game } from '../../engine/state/game.ts'
import type { AttackProfile } from '../profiles/card-profile.ts'
import type { DeckCardProfile } from '../profiles/deck-profile.ts'
import type { EnergySupply } from './energy-supply.ts'
import type { HandOdds } from './hand-odds.ts'
import { countMissingEnergy } from '../../engine/rules/energy.ts'
import { estimateDamage, PokemonOutlook } from './pokemon-outlook.ts'

const INDEX_BITS = 3
/** A damage key has one byte for each attack. */
const MAX_KEYED_ATTACK_COUNT = 4

/** An outlook, with everything that it was computed from. */
class CachedOutlook extends PokemonOutlook {
  profile: DeckCardProfile | null = null
  supply: EnergySupply = 0
  energyKey = 0
  damageKey = 0
  handKey = 0
  poolKey = 0
}

/** A direct-mapped table for each `PokemonIndex`. Evaluations never overlap, so all evaluators share them. */
const entries = Array.from(
  { length: POKEMON_COUNT << INDEX_BITS },
  (_, index) => new CachedOutlook(index >> INDEX_BITS),
)

/** Stands for a missing Pokémon. All of its amounts are 0. */
export const NO_OUTLOOK: PokemonOutlook = new CachedOutlook(NONE)

/** Returns an integer that determines which costs `pokemon` can pay, or `NONE` if no small one does. */
function getEnergyKey(game: Game, pokemon: PokemonIndex): number {
  if (game.mayHaveStatIn(pokemon, StatGroup.AttackCost)) return NONE
  const types = game.getEnergyTypeMask(pokemon)
  const key = types | (game.getEnergyTotal(pokemon) << 12)
  if ((types & (types - 1)) === 0) return key
  return countBits(types) === 2 ? key | (game.getEnergy(pokemon, getLowestBit(types)) << 20) : NONE
}

/** Returns an integer that determines the damage of each of `attacks`, or `NONE` if they are too many. */
function getDamageKey(game: Game, pokemon: PokemonIndex, attacks: readonly AttackProfile[], supply: EnergySupply) {
  if (attacks.length > MAX_KEYED_ATTACK_COUNT) return NONE
  let key = 0
  for (let index = 0; index < attacks.length; index++) {
    const attack = attacks[index]!
    key = (key << 8) | estimateDamage(game, pokemon, attack, countMissingEnergy(game, pokemon, attack.cost), supply)
  }
  return key
}

/** The result is valid until the next call for the same `pokemon`. */
export function getOutlook(
  game: Game,
  pokemon: PokemonIndex,
  profile: DeckCardProfile,
  odds: HandOdds,
  supply: EnergySupply,
): PokemonOutlook {
  const { lineSlots, variableAttacks } = profile
  const energyKey = getEnergyKey(game, pokemon)
  const damageKey = variableAttacks === null ? 0 : getDamageKey(game, pokemon, variableAttacks, supply)
  // The hand matters only through the cards that the Pokémon can evolve with.
  const keyMask = lineSlots === 0 ? 0 : lineSlots | ~ALL_DECK_SLOTS
  const handKey = odds.handKey & keyMask
  const poolKey = odds.poolKey & keyMask
  const mixedKeys = (energyKey << 3) ^ damageKey ^ handKey ^ (poolKey << 5) ^ (supply << 1) ^ profile.topPower
  const entry = entries[(pokemon << INDEX_BITS) | (Math.imul(mixedKeys, 0x2c1b3c6d) >>> (32 - INDEX_BITS))]!
  const isCached =
    entry.profile === profile &&
    entry.supply === supply &&
    entry.energyKey === energyKey &&
    entry.damageKey === damageKey &&
    entry.handKey === handKey &&
    entry.poolKey === poolKey
  if (isCached) return entry

  entry.profile = energyKey === NONE || damageKey === NONE ? null : profile
  entry.supply = supply
  entry.energyKey = energyKey
  entry.damageKey = damageKey
  entry.handKey = handKey
  entry.poolKey = poolKey
  entry.compute(game, profile, odds, supply)
  return entry
}
