import { THIS_ATTACK, type CardFilter, type PokemonFilter, type PokemonHistory } from '../language/index.ts'
import { addArticle, capitalize, formatList, formatTypes, joinWords } from './grammar.ts'

type Filter = CardFilter & PokemonFilter

const KIND_NAMES = {
  pokemon: 'Pokémon',
  trainer: 'Trainer',
  item: 'Item',
  supporter: 'Supporter',
  tool: 'Tool',
  stadium: 'Stadium',
}
const STAGE_NAMES = { basic: 'Basic', stage1: 'Stage 1', stage2: 'Stage 2', evolution: 'Evolution' }
const SPOT_NAMES = { active: 'Active', bench: 'Benched' }
const TAG_NAMES = { 'ultra-beast': 'Ultra Beast', ancient: 'Ancient', future: 'Future', 'team-rocket': 'Team Rocket' }

const HISTORY_PHRASES: Record<PokemonHistory, string> = {
  enteredPlayThisTurn: 'entered play this turn',
  evolvedThisTurn: 'evolved this turn',
  becameActiveThisTurn: 'came in from the Bench this turn',
  damagedWhileActiveLastTurn: 'took attack damage while Active last turn',
  attackedBefore: 'has attacked since entering play',
  tookLethalAttackDamage: 'was Knocked Out by this damage',
}

const listPresent = (...phrases: (string | false | undefined)[]) =>
  phrases.filter((phrase) => typeof phrase === 'string')

/** Adjectives for what can change during a game. */
function listStates({ isDamaged, condition, spot }: Filter): string[] {
  return listPresent(
    isDamaged !== undefined && (isDamaged ? 'damaged' : 'undamaged'),
    condition && condition !== 'any' && capitalize(condition),
    spot && SPOT_NAMES[spot],
  )
}

/** Objects of "has" or "with". */
function listPossessions({
  energy,
  tool,
  condition,
  hasAbility,
  exceptAbility,
  hasAttack,
  hpAtMost,
  retreatCostAtLeast,
}: Filter): string[] {
  return listPresent(
    energy && joinWords(energy.atLeast > 1 && `${energy.atLeast}+`, energy.type && capitalize(energy.type), 'Energy'),
    tool && describeOne(tool, 'Tool'),
    condition === 'any' && 'a Special Condition',
    hasAbility && joinWords('an Ability', exceptAbility && `that is not ${exceptAbility}`),
    hasAttack && (hasAttack === THIS_ATTACK ? 'this attack' : `the attack ${hasAttack}`),
    hpAtMost !== undefined && `up to ${hpAtMost} maximum HP`,
    retreatCostAtLeast !== undefined && `Retreat Cost ${retreatCostAtLeast}+`,
  )
}

function describeHistory({ history, evolvedFrom }: Filter): string | undefined {
  if (evolvedFrom)
    return joinWords('evolved from', formatList(evolvedFrom, 'or'), history === 'evolvedThisTurn' && 'this turn')
  return history && HISTORY_PHRASES[history]
}

/** The printed kind of card, such as "Basic Water Pokémon". */
function describeClass(filter: Filter, defaultNoun: string, isPlural = false): string {
  const { kind, stage, types, tag, names, isEx, isMega, evolvesFrom } = filter
  const commonNoun = evolvesFrom ? `${formatList(evolvesFrom, 'or')} evolution` : kind ? KIND_NAMES[kind] : defaultNoun
  return joinWords(
    isEx === false && 'non-ex',
    isMega !== undefined && (isMega ? 'Mega' : 'non-Mega'),
    stage && STAGE_NAMES[stage],
    types && formatTypes(types),
    tag && TAG_NAMES[tag],
    names ? formatList(names, 'or') : `${commonNoun}${isPlural && commonNoun !== 'Pokémon' ? 's' : ''}`,
    isEx && 'ex',
  )
}

/** Returns a noun phrase without an article, such as "damaged Benched Pokémon with Energy". */
export function describeNoun(filter: Filter, defaultNoun = 'Pokémon', isPlural = false): string {
  const possessions = listPossessions(filter)
  const history = describeHistory(filter)
  return joinWords(
    filter.exceptSelf && 'other',
    ...listStates(filter),
    describeClass(filter, defaultNoun, isPlural),
    possessions.length > 0 && `with ${formatList(possessions)}`,
    filter.exceptNames && `(not ${formatList(filter.exceptNames, 'or')})`,
    history && `that ${history}`,
    filter.anyOf && `that ${formatList(filter.anyOf.map(describePredicate), 'or')}`,
    filter.not && `(unless it ${describePredicate(filter.not)})`,
  )
}

/** Like `describeNoun`, with an indefinite article unless the noun is a card's name. */
export function describeOne(filter: Filter, defaultNoun?: string): string {
  const noun = describeNoun(filter, defaultNoun)
  if (filter.exceptSelf) return `an${noun}`
  return filter.names ? noun : addArticle(noun)
}

export function describeCards(filter: CardFilter = {}, isPlural = false): string {
  return describeNoun(filter, Object.keys(filter).length === 0 ? 'card' : 'Pokémon', isPlural)
}

/** Returns what follows a singular subject, such as "is damaged and has a Tool". */
export function describePredicate(filter: Filter): string {
  const cardClass = describeClass(filter, 'Pokémon')
  return formatList(
    listPresent(
      ...listStates(filter).map((state) => `is ${state}`),
      cardClass !== 'Pokémon' && `is ${filter.names ? cardClass : addArticle(cardClass)}`,
      ...listPossessions(filter).map((possession) => `has ${possession}`),
      describeHistory(filter),
      filter.anyOf && formatList(filter.anyOf.map(describePredicate), 'or'),
    ),
  )
}
