/** The Energy that one Pokémon can expect to get, packed into an integer. */
export type EnergySupply = number

export const createEnergySupply = (
  zoneType: number,
  perTurnCount: number,
  nextTurnCount: number,
  extraChance: number,
): EnergySupply => zoneType | (perTurnCount << 4) | (nextTurnCount << 9) | (extraChance << 14)

/** The type that the Energy Zone gives next. */
export const getZoneType = (supply: EnergySupply): number => supply & 15
/** The Energy that effects attach in every turn. */
export const getPerTurnCount = (supply: EnergySupply): number => (supply >> 4) & 31
/** The Energy that effects attach before the next attack. */
export const getNextTurnCount = (supply: EnergySupply): number => (supply >> 9) & 31
/** The chance of one more before the next attack, from a card that is not yet in play or at hand. */
export const getExtraChance = (supply: EnergySupply): number => supply >> 14
