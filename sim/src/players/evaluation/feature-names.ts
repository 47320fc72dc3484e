import { HAND_GROUPS } from '../profiles/deck-profile.ts'

/** The features that every evaluation writes. Those of the hand are written only when it changes. */
const BOARD_FEATURES = [
  'hasOnePoint',
  'hasTwoPoints',
  'hasEmptyBench',
  'hasFullBench',
  'benchCount',
  'discardedEnergy',
  'ownsStadium',
  'itemLock',
  'supporterLock',
  'playableEvolutions',
  'unseenEvolutions',
  'laterGustChance',
  'activeHp',
  'activeDamageTaken',
  'activeIsEx',
  'activeIsMega',
  'activeIsDecisive',
  'activeProgress',
  'activeEnergy',
  'activeMissingEnergy',
  'activePotential',
  'activeDamageInTwo',
  'activeDamageInFour',
  'activeEffectWorth',
  'activeAttackDenial',
  'activeCharge',
  'activeEvolutionChance',
  'activeHpGain',
  'activeHasTool',
  'activeSupport',
  'activeCounterDamage',
  'activeConditionDamage',
  'retreatShortfall',
  'reserveHp',
  'reservePoints',
  'reservePotential',
  'reserveEnergy',
  'reserveDamageNow',
  'reserveDamageInOne',
  'reserveDamageInTwo',
  'reserveHasTool',
  'benchHp',
  'benchProgress',
  'benchExtraPoints',
  'benchEnergy',
  'benchHpGain',
  'benchRetreatShortfall',
  'benchPower',
  'expendableHp',
  'leastHpToLose',
  'stageCount',
  'durablePower',
  'totalPotential',
  'totalDamageInFour',
  'healableDamage',
  'blockedPower',
  'unblockedPower',
  'benchSupport',
  'idleSupport',
  'expectedSupport',
  'supportDamage',
  'supportHealing',
  'supportCharge',
  'supportDraw',
  'attackDenial',
  'activeDamage',
  'bestDamage',
  'activeKnockOutChance',
  'knockOutChance',
  'knockOutPoints',
  'knockOutPotential',
  'knockOutHp',
  'knockOutEnergy',
  'survivingEnergy',
  'benchTargetPoints',
  'gustPressure',
  'snipePressure',
  'winChance',
  'survivingKnockOutPoints',
  'survivingWinChance',
  'revengePoints',
  'raceScore',
  'raceWin',
  'raceHp',
] as const

export const BOARD_FEATURE_COUNT = BOARD_FEATURES.length

const NAMED_FEATURES = [...BOARD_FEATURES, 'handSize', 'deckSize', 'attackersInHand', 'unplayedPower'] as const

/** The offset of each feature among those of one player. The counts of `HAND_GROUPS` follow them. */
export const Feature = Object.fromEntries(NAMED_FEATURES.map((name, offset) => [name, offset])) as Readonly<
  Record<(typeof NAMED_FEATURES)[number], number>
>
export const HAND_GROUP_OFFSET = NAMED_FEATURES.length

const SIDE_FEATURES = [...NAMED_FEATURES, ...HAND_GROUPS.map((group) => `handOf${group}`)]
export const SIDE_FEATURE_COUNT = SIDE_FEATURES.length

/** `own` is the player whose turn has just ended. */
export const FEATURE_NAMES: readonly string[] = [
  ...SIDE_FEATURES.map((name) => `own.${name}`),
  ...SIDE_FEATURES.map((name) => `opponent.${name}`),
  'earlyTurns',
  'lateTurns',
]
