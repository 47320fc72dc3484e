import {
  grant,
  self,
  SPECIAL_CONDITIONS,
  type CardZone,
  type DamageModifiers,
  type Duration,
  type EvolutionStep,
  type LastingStep,
  type Passive,
  type PokemonStep,
  type SpecialCondition,
  type SpecialConditionStep,
  type Target,
} from '../language/index.ts'
import { describeHpAmount, describeUnit, splitAmount } from './amounts.ts'
import { describeDamage } from './attack-steps.ts'
import { describeBlock, type VerbWordings, type WordingContext } from './context.ts'
import { describeCards } from './filters.ts'
import { formatList, joinWords, type Fragment } from './grammar.ts'
import { describeModifier } from './modifiers.ts'
import { describeGroup, describeTarget } from './targets.ts'
import { describeTrigger } from './triggers.ts'

const CONDITION_NOUNS: Record<SpecialCondition, string> = {
  poisoned: 'Poison',
  burned: 'Burn',
  asleep: 'Sleep',
  paralyzed: 'Paralysis',
  confused: 'Confusion',
}

const formatConditions = (conditions: readonly SpecialCondition[], conjunction?: 'or') =>
  formatList(
    conditions.map((condition) => CONDITION_NOUNS[condition]),
    conjunction,
  )

const DURATION_PHRASES: Record<Duration, string> = {
  thisTurn: 'this turn',
  opponentNextTurn: 'until your next turn',
  throughOpponentNextTurn: 'from now until your next turn',
  ownNextTurn: 'on your next turn',
  whileActive: 'while it stays Active',
}

const DAMAGE_MODIFIER_NOTES: Record<DamageModifiers, string> = {
  weakness: '(Weakness applies)',
  attackModifiers: '(modified like attack damage)',
}

/** Words a move of cards that are in play. `owner` is the Pokémon that they belong to. */
function describeRemoval(cards: string, owner: Target, to: CardZone): string {
  if (to === 'discard') return `discard ${cards}`
  const zone = `${owner.group === 'own' || owner.group === 'self' ? 'your' : "its owner's"} ${to}`
  return to === 'deck' ? `send ${cards} back into ${zone}` : `return ${cards} to ${zone}`
}

function describeLastingEffect(duration: Duration, passive: Passive, stepContext: WordingContext): Fragment {
  const context = { ...stepContext, hasDefender: false }
  if (passive.kind === 'modifier') {
    const fragment = describeModifier(passive, context)
    const isCumulative = duration === 'whileActive' && passive.stat === 'damageDealt'
    return {
      ...fragment,
      lead: `${DURATION_PHRASES[duration]}, ${fragment.lead}`,
      tail: isCumulative ? '(adds up with each use)' : fragment.tail,
    }
  }
  if (duration === 'opponentNextTurn' && passive.event === 'ownTurnEnd')
    return `when your opponent's next turn ends, ${describeBlock(passive.steps, context)}`
  return `${DURATION_PHRASES[duration]}, ${describeTrigger(passive, context)}`
}

export const POKEMON_WORDINGS: VerbWordings<PokemonStep | SpecialConditionStep | EvolutionStep | LastingStep> = {
  hurt: ({ target, amount, modifiedBy }, context) =>
    joinWords(
      `${describeTarget(target, context)} takes ${describeDamage(amount, context)}`,
      modifiedBy && DAMAGE_MODIFIER_NOTES[modifiedBy],
    ),
  heal({ target, amount }, context) {
    const subject = describeTarget(target, context)
    if (amount === 'all') return `${subject} heals fully`
    const hpAmount = describeHpAmount(amount, context)
    const { factor, scale } = splitAmount(amount, context)
    return hpAmount ? `${subject} heals as much HP as ${hpAmount}` : joinWords(`${subject} heals ${factor} HP`, scale)
  },
  lowerHpTo: ({ target, amount }, context) =>
    `${describeTarget(target, context)} drops to ${typeof amount === 'number' ? `${amount} HP` : `${describeUnit(amount, context)}, rounding down`}`,
  moveDamage: ({ target, to, amount }, context) =>
    `shift ${amount === 'all' ? 'all damage' : describeDamage(amount, context)} from ${describeTarget(target, context)} onto ${describeTarget(to, context)}`,
  knockOut: ({ target }, context) => `Knock Out ${describeTarget(target, context)}`,
  switchIn: ({ target }, context) => `bring ${describeTarget(target, context)} into the Active Spot`,
  switchOut: ({ target }, context) =>
    joinWords(
      `switch ${describeTarget(target, context)} out`,
      target.group === 'opponent' && '(its owner picks the replacement)',
    ),
  removeFromPlay: ({ target, to }, context) => describeRemoval(describeTarget(target, context), target, to),
  removeTools({ target, to, count }, context) {
    const tools = `${count === 'all' ? 'every' : 'a'} Tool on ${describeGroup(target, context)}`
    return joinWords(
      context.effectKind === 'attack' && !context.isAfterDamage && 'first,',
      describeRemoval(tools, target, to),
    )
  },

  inflict: ({ target, conditions, poisonDamage, isDeepSleep }, context) =>
    joinWords(
      `inflict ${formatConditions(conditions)} on ${describeTarget(target, context)}`,
      poisonDamage !== undefined && `(${poisonDamage} damage per Checkup)`,
      isDeepSleep && '(waking takes 2 heads on 2 coins)',
    ),
  inflictRandom({ target, conditions }, context) {
    const options =
      conditions.length < SPECIAL_CONDITIONS.length ? formatConditions(conditions, 'or') : 'a Special Condition'
    return `inflict ${options} on ${describeTarget(target, context)}, at random among those that it lacks`
  },
  cure: ({ target, conditions }, context) =>
    `cure ${describeTarget(target, context)} of ${conditions.length < SPECIAL_CONDITIONS.length ? formatConditions(conditions) : 'every Special Condition'}`,
  cureRandom: ({ target }, context) => `cure ${describeTarget(target, context)} of one random Special Condition`,

  evolveFromDeck: ({ target, cards }, context) =>
    `evolve ${describeTarget(target, context)} with a random matching ${describeCards(cards)} from your deck`,
  evolveSkippingStage: ({ target }, context) =>
    `evolve ${describeTarget(target, context)} straight to a matching Stage 2 from your hand`,
  devolve: ({ target }, context) =>
    `undo the latest evolution of ${describeTarget(target, context)}: that card returns to its owner's hand`,

  affectPokemon: ({ target, duration, passive }, context) =>
    describeLastingEffect(duration, passive, { ...context, selfName: describeTarget(target, context) }),
  affectSpot: ({ target, duration, passive }, context) => [
    `mark the spot of ${describeTarget(target, context)}`,
    describeLastingEffect(duration, passive, { ...context, selfName: 'whichever Pokémon is there' }),
  ],
  affectGame: ({ duration, passive }, context) => describeLastingEffect(duration, passive, context),
  disableRandomAttack: ({ target, duration }, context) =>
    describeLastingEffect(duration, grant(self, 'attackDisabled'), {
      ...context,
      selfName: describeTarget(target, context),
    }),
}
