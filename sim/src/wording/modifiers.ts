import { THIS_ATTACK, type FlagStat, type Modifier, type ModifierOptions, type NumericStat } from '../language/index.ts'
import { splitAmount } from './amounts.ts'
import { describeIf } from './conditions.ts'
import type { WordingContext } from './context.ts'
import { capitalize, formatCount, joinWords, type MergeableFragment } from './grammar.ts'
import { describeGroup, describeTarget, PLAYER_NOUNS } from './targets.ts'

/** The words that a predicate is built from. */
interface ModifierWords extends ModifierOptions {
  factor: number
  /** Such as "20 less". */
  change: string
  /** The other Pokémon in an attack, if the modifier is limited to some. */
  others?: string
  /** Such as "attack" or "attack by opposing Pokémon ex". */
  incomingAttack: string
  /** The attack that the modifier is limited to. */
  attack?: string
  typeName?: string
}

/** For each stat, what follows a singular subject. */
const PREDICATES: Record<NumericStat | FlagStat, (words: ModifierWords) => string> = {
  hp: ({ factor }) => `has +${factor} maximum HP`,
  retreatCost: ({ change }) => `pays ${change} Energy to retreat`,
  attackCost: ({ change, typeName }) => `needs ${change} ${typeName} Energy to attack`,
  damageDealt: ({ change, attack, others }) =>
    joinWords(`deals ${change} damage`, others && `to ${others}`, attack && `with ${attack}`),
  damageTaken: ({ factor, incomingAttack }) =>
    `${factor < 0 ? `blocks ${-factor}` : `suffers +${factor}`} damage per ${incomingAttack}`,
  damageTakenOnHeads: ({ change }) => `flips a coin when an attack damages it, and takes ${change} on heads`,
  damagePreventedUpTo: ({ factor }) => `blocks attack damage of ${factor} or less`,
  poisonDamage: ({ change }) => `loses ${change} HP to Poison`,
  extraCoins: ({ factor, attack }) => `flips ${formatCount(factor, 'extra coin')} for ${attack}`,
  extraRepeats: ({ factor, attack }) => `lands ${formatCount(factor, 'extra hit')} with ${attack}`,
  extraPoints: ({ factor, others }) =>
    `scores ${formatCount(factor, 'extra point')} if its attack damage Knocks Out ${others}`,
  extraTools: ({ factor }) => `can hold ${formatCount(factor + 1, 'Tool')}`,
  noRetreatCost: () => 'retreats for free',
  cannotRetreat: () => 'cannot retreat',
  cannotAttack: ({ attack }) => `is unable to ${attack ? `use ${attack}` : 'attack'}`,
  attackDisabled: () => 'cannot use one of its attacks, picked at random',
  attackNeedsHeads: () => 'must flip heads when it attacks, or the attack fails',
  damagePrevented: ({ incomingAttack }) => `blocks the damage of every ${incomingAttack}`,
  damagePreventedOnHeads: () => 'flips a coin when an attack damages it, and takes none on heads',
  firstDamagePrevented: () => 'blocks the first attack damage that it would take after entering play',
  abilityDamagePrevented: () => 'ignores damage from opposing Abilities',
  attackEffectsPrevented: () => 'ignores new effects of opposing attacks',
  conditionImmunity: ({ condition }) =>
    condition ? `is never ${capitalize(condition)}` : 'is immune to Special Conditions (existing ones end)',
  noWeakness: () => 'loses its Weakness',
  doubleWeakness: () => 'does double damage for Weakness instead of +20',
  noAbilities: () => 'has its Ability switched off',
  extraType: () => 'counts as',
  doubleEnergy: ({ typeName }) => `counts its ${typeName} Energy twice`,
  earlierAttacks: () => 'also has the attacks of the cards under it, at their usual cost',
  earlyEvolution: () => 'may evolve on your first turn or just after entering play',
  evolvesAs: ({ pokemonName }) => `can take any ${pokemonName} evolution from your hand, under the usual timing rules`,
  cannotEvolve: () => 'is unable to evolve with a card from the hand',
  cannotBeHealed: () => 'is unable to heal',
  cannotAttachFromZone: () => 'cannot get Energy from the Zone',
  cannotPlayItems: () => 'cannot play Items',
  cannotPlaySupporters: () => 'cannot play Supporters',
  cannotPlayStadiums: () => 'cannot play Stadiums',
  cannotPlayTrainers: () => 'cannot play Trainers',
  survives: () => 'survives lethal attack damage with 10 HP',
  survivesOnHeads: () => 'flips a coin against lethal attack damage, and survives with 10 HP on heads',
  noPointsOnHeads: () => 'flips a coin when Knocked Out, and gives up no points on heads',
  returnsToHandWhenKnockedOut: () => 'goes back to your hand when opposing attack damage Knocks it Out',
  mayReflipAttackCoins: () => "may flip all of an attack's coins again (once a turn in total)",
  mayReflipTrainerCoins: () => 'may flip all coins for one of your Trainers again (once a turn in total)',
}

/** These are stored on a player's Pokémon but read as a property of the player. */
const PLAYER_STATS: readonly string[] = [
  'cannotPlayItems',
  'cannotPlaySupporters',
  'cannotPlayStadiums',
  'cannotPlayTrainers',
  'mayReflipTrainerCoins',
] satisfies FlagStat[]

function describeIncomingAttack(attackers: string | undefined): string {
  if (!attackers) return 'attack'
  return attackers === 'opposing Pokémon' ? 'opposing attack' : `attack by ${attackers}`
}

export function describeModifier(modifier: Modifier, context: WordingContext): MergeableFragment {
  const { scope, stat, against, attackName, type } = modifier
  const { factor, scale } = splitAmount(modifier.amount, context)
  const others = against && describeGroup(against, context)
  const typeName = type && capitalize(type)
  const predicate = PREDICATES[stat]({
    ...modifier,
    factor,
    change: `${Math.abs(factor)} ${factor < 0 ? 'less' : 'more'}`,
    others,
    incomingAttack: describeIncomingAttack(others),
    attack: attackName === THIS_ATTACK ? 'this attack' : attackName,
    typeName,
  })
  const subject = PLAYER_STATS.includes(stat)
    ? PLAYER_NOUNS[scope.group === 'own' ? 'own' : 'opponent']
    : describeTarget(scope, context)
  const lead = joinWords(modifier.when && `${describeIf(modifier.when, context)},`, subject)
  if (stat === 'extraType') return { lead: `${lead} ${predicate}`, item: `${typeName}` }
  return { lead, item: joinWords(predicate, scale), tail: modifier.doesNotStack && '(never stacks)' }
}
