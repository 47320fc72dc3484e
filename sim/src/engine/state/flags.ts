/** The first five follow the order of `SPECIAL_CONDITIONS`. */
export const PokemonFlag = {
  Poisoned: 1 << 0,
  Burned: 1 << 1,
  Asleep: 1 << 2,
  Paralyzed: 1 << 3,
  Confused: 1 << 4,
  EnteredPlayThisTurn: 1 << 5,
  EvolvedThisTurn: 1 << 6,
  BecameActiveThisTurn: 1 << 7,
  UsedAbilityThisTurn: 1 << 8,
  TookLethalAttackDamage: 1 << 9,
  DamagedWhileActiveLastTurn: 1 << 10,
  AttackedThisTurn: 1 << 11,
  AttackedBefore: 1 << 12,
  UsedFirstDamagePrevention: 1 << 13,
  InDeepSleep: 1 << 14,
  KnockedOutByEffect: 1 << 15,
  /** The order of two Tools, which their mask of slots does not hold. */
  NewerToolHasLowerSlot: 1 << 16,
} as const

export const IMMOBILE_CONDITIONS = PokemonFlag.Asleep | PokemonFlag.Paralyzed
export const EXCLUSIVE_CONDITIONS = IMMOBILE_CONDITIONS | PokemonFlag.Confused
export const ALL_CONDITIONS = EXCLUSIVE_CONDITIONS | PokemonFlag.Poisoned | PokemonFlag.Burned

/** Cleared when a turn starts. */
export const TurnFlag = {
  PlayedSupporter: 1 << 0,
  PlayedStadium: 1 << 1,
  UsedStadium: 1 << 2,
  Retreated: 1 << 3,
  NextCoinIsHeads: 1 << 4,
  ReflippedAttackCoins: 1 << 5,
  ReflippedTrainerCoins: 1 << 6,
  AttackIgnoresWeakness: 1 << 7,
  AttackIgnoresDefenderEffects: 1 << 8,
  /** The latest copy of a Supporter was made by a Trainer, not by an Ability. */
  TrainerCopiedSupporter: 1 << 9,
} as const

/** What the game does next once no effect is queued and no Pokémon is waiting to be Knocked Out. */
export const Phase = { SetUp: 0, Main: 1, Retreat: 2, TurnEnd: 3, Checkup: 4, TurnStart: 5, Over: 6 } as const

/** Each player has one of each, so that extra luck of one kind leaves the other kinds unchanged. */
export const RandomStream = { Shuffle: 0, Energy: 1, Coin: 2, Pick: 3 } as const

/** What the bits of a question's options stand for. Cards are slots of the answering player or of the opponent. */
export const QuestionKind = { Pokemon: 0, Promotion: 1, OwnCard: 2, OpponentCard: 3, EnergyType: 4, Branch: 5 } as const

/** The working memory of the running effect. */
export const Register = {
  Chosen: 0,
  ChosenSource: 1,
  HeadsCount: 2,
  Result: 3,
  AttackDamage: 4,
  RepeatCount: 5,
  RemainingCount: 6,
  Candidates: 7,
  RoundCount: 8,
  Receivers: 9,
} as const
