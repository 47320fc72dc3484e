import type { Archetype } from '@deck/domain/meta'
import { isCardSimulated } from '@deck/sim'
import { capitalize, groupBy, maxBy, uniqBy } from 'es-toolkit'
import { getCard } from '../deck-cards.ts'
import { createDeckProfile, type DeckProfile } from '../records/deck-profile.ts'
import type { Assist, AssistKind } from '../records/game-record.ts'
import { getFraction, sortDescending, toPercentage } from '../statistics.ts'
import { getSimulatedDeck, simulateArchetype, type SimulationContext } from './simulate-archetype.ts'

const MIN_STARTER_FREQUENCY = 0.1
/** Roughly two standard errors of the difference between two starters' win rates. */
const MIN_STARTER_ADVANTAGE = 0.12
const MIN_OPENING_ATTACK_FREQUENCY = 0.25
const MIN_ASSIST_FREQUENCY = 0.2
/** A Tool goes on some Pokémon in almost every game, so only a clear preference is informative. */
const MIN_TOOL_FREQUENCY = 0.5
const MAX_ASSIST_COUNT = 2

/** Draw assists are omitted, because every deck has them. */
const ASSIST_CLAUSES: Partial<Record<AssistKind, (source: string, target: string) => string>> = {
  energy: (source, target) => `${source} gets Energy onto ${target}`,
  healing: (source, target) => `${source} heals ${target}`,
  tool: (source, target) => `${source} goes on ${target}`,
  evolution: (source, target) => `${source} brings out ${target}`,
  damage: (source, target) => `Damage from ${source} sets up a knockout by ${target}`,
  switch: (source, target) => `${source} brings in a target for ${target} to knock out`,
}

/** Returns the groups of `items` with equal keys, largest first. */
function groupByFrequency<Item>(items: readonly Item[], getKey: (item: Item) => string): [Item, ...Item[]][] {
  return sortDescending(Object.values(groupBy(items, getKey)), (group) => group.length) as [Item, ...Item[]][]
}

function describeMainAttack({ mainAttack, cards }: DeckProfile): string[] {
  if (!mainAttack) return []
  const { card, attack, medianReadyTurn } = mainAttack
  const pointShare = toPercentage(cards.find((profile) => profile.card === card)?.pointShare ?? 0)
  return [
    `${card.name} is the main attacker and takes ${pointShare}% of your points.`,
    `${attack.name} is usually ready on your turn ${medianReadyTurn}.`,
  ]
}

function describeOpeningAttack({ games, mainAttack, catalogue }: DeckProfile): string[] {
  const firstAttacks = games.flatMap(({ attacks }) => attacks.slice(0, 1))
  const otherAttacks = firstAttacks.filter(({ cardId }) => cardId !== mainAttack?.card.id)
  const [uses] = groupByFrequency(otherAttacks, ({ cardId, attackIndex }) => `${cardId}/${attackIndex}`)
  if (!uses || uses.length < MIN_OPENING_ATTACK_FREQUENCY * games.length) return []
  const card = getCard(uses[0].cardId, catalogue)
  const attack = card.attacks[uses[0].attackIndex]
  const frequency = toPercentage(uses.length / games.length)
  return attack ? [`In ${frequency}% of games, ${card.name} attacks first, with ${attack.name}.`] : []
}

function describeStarter({ games, catalogue }: DeckProfile): string[] {
  const starters = groupByFrequency(games, ({ starterId }) => starterId)
    .filter((group) => group.length >= MIN_STARTER_FREQUENCY * games.length)
    .map((group) => ({
      name: getCard(group[0].starterId, catalogue).name,
      winRate: getFraction(group, ({ result }) => result === 'win'),
    }))
  const ranked = sortDescending(starters, ({ winRate }) => winRate)
  const [best, worst] = [ranked[0], ranked.at(-1)]
  if (!best || !worst || best.winRate - worst.winRate < MIN_STARTER_ADVANTAGE) return []
  return [`Games that open with ${best.name} go better than those that open with ${worst.name}.`]
}

function describeAssists({ games, catalogue }: DeckProfile): string[] {
  const getKey = ({ kind, sourceId, targetId }: Assist) => `${kind}/${sourceId}/${targetId}`
  const assists = games
    .flatMap((game) => uniqBy(game.assists, getKey))
    .filter(({ kind, sourceId, targetId }) => kind in ASSIST_CLAUSES && sourceId !== targetId)
  const frequentAssists = groupByFrequency(assists, getKey).filter(
    (group) => group.length / games.length >= (group[0].kind === 'tool' ? MIN_TOOL_FREQUENCY : MIN_ASSIST_FREQUENCY),
  )
  return uniqBy(frequentAssists, ([{ kind }]) => kind)
    .slice(0, MAX_ASSIST_COUNT)
    .map((group) => {
      const [{ kind, sourceId, targetId }] = group
      const clause = ASSIST_CLAUSES[kind]?.(getCard(sourceId, catalogue).name, getCard(targetId, catalogue).name)
      return `${clause} in ${toPercentage(group.length / games.length)}% of games.`
    })
}

function describeLiability({ cards }: DeckProfile): string[] {
  const liability = maxBy(cards, ({ concededPointShare }) => concededPointShare)
  if (!liability?.concededPointShare) return []
  const { name, weakness } = liability.card
  const weaknessClause = weakness ? `, which is weak to ${capitalize(weakness)}` : ''
  return [
    `Opponents take ${toPercentage(liability.concededPointShare)}% of their points from ${name}${weaknessClause}.`,
  ]
}

function describeBasis({ cards, games }: DeckProfile): string[] {
  const unsimulatedNames = cards.filter(({ card }) => !isCardSimulated(card)).map(({ card }) => card.name)
  const names = new Intl.ListFormat('en-GB').format(unsimulatedNames)
  const limitClause = names ? `, without the effects of ${names}` : ''
  return [`This comes from ${games.length} simulated games${limitClause}.`]
}

const STRATEGY_PARTS = [
  describeMainAttack,
  describeOpeningAttack,
  describeAssists,
  describeStarter,
  describeLiability,
  describeBasis,
]

/** Gives each archetype with an empty `strategy` one that is generated from its simulated games. */
export async function addStrategies(
  archetypes: readonly Archetype[],
  context: SimulationContext,
): Promise<Archetype[]> {
  const { catalogue } = context
  async function generateStrategy(archetype: Archetype): Promise<string> {
    const games = await simulateArchetype(archetype, archetypes, context)
    const profile = createDeckProfile({ deck: getSimulatedDeck(archetype, catalogue), catalogue, games })
    return STRATEGY_PARTS.flatMap((describePart) => describePart(profile)).join(' ')
  }

  // One archetype at a time, so that an analysis on the same pool waits for few games.
  const completed: Archetype[] = []
  for (const archetype of archetypes) {
    completed.push({ ...archetype, strategy: archetype.strategy || (await generateStrategy(archetype)) })
  }
  return completed
}
