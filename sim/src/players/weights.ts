/** The terms of the evaluation. Its functions return integers, because V8 allocates a returned fraction. */
export const WEIGHTS = {
  win: 1_000_000,
  point: 10_000,
  remainingHp: 20,
  /** For each point that a Pokémon is worth, times the share of its HP that it has lost. */
  knockOutProgress: 5500,
  ability: 1400,
  stage: 600,
  energy: 300,
  discardedEnergy: 20,
  servedTool: 900,
  activeTool: 300,
  ownStadium: 900,
  emptyBench: 4000,
  pokemonInHand: 900,
  trainerInHand: 700,
  damagingCondition: 1000,
  /** For each unit of damage, of the strongest attacker and of the others. */
  mainAttackerPower: 80,
  otherAttackerPower: 35,
  /** The damage that an attack's text counts as. */
  attackEffect: 15,
  /** For each stage between a Pokémon and the Evolution that has the attack. */
  evolutionDiscount: 0.75,
  /** The share of an attack's value that counts before it is made, for the player on turn and for the reply. */
  attackThisTurn: 0.9,
  attackNextTurn: 0.5,
  winningAttack: 70_000,
} as const

/** The share of an attack's power that counts, indexed by the Energy that it lacks. */
export const READINESS = [1, 0.7, 0.48, 0.32, 0.2, 0.12] as const
