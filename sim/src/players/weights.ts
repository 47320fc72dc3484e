/** The terms of the evaluation, in hundredths of a point. */
export const WEIGHTS = {
  win: 10_000,
  point: 100,
  remainingHp: 0.2,
  /** For each point that a Pokémon is worth, times the share of its HP that it has lost. */
  knockOutProgress: 55,
  ability: 14,
  stage: 6,
  energy: 3,
  discardedEnergy: 0.2,
  servedTool: 9,
  activeTool: 3,
  ownStadium: 9,
  emptyBench: 40,
  pokemonInHand: 9,
  trainerInHand: 7,
  damagingCondition: 10,
  /** For each unit of damage, of the strongest attacker and of the others. */
  mainAttackerPower: 0.8,
  otherAttackerPower: 0.35,
  /** The damage that an attack's text counts as. */
  attackEffect: 15,
  /** For each stage between a Pokémon and the Evolution that has the attack. */
  evolutionDiscount: 0.75,
  /** The share of an attack's value that counts before it is made, for the player on turn and for the reply. */
  attackThisTurn: 0.9,
  attackNextTurn: 0.5,
  winningAttack: 700,
} as const

/** The share of an attack's power that counts, indexed by the Energy that it lacks. */
export const READINESS = [1, 0.7, 0.48, 0.32, 0.2, 0.12] as const
