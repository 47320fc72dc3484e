import { ActionKind, getActionCard, getActionKind, type Action } from '../../engine/actions.ts'
import { CardKind, type CompiledCard } from '../../engine/compiled-card.ts'
import type { CardTable } from '../../engine/state/card-table.ts'
import { getCardProfile, Role } from '../profiles/card-profile.ts'

/** The order in which a turn's actions are considered. The actions of one stage compete with one another. */
export const Stage = {
  FreeDraw: 0,
  /** Abilities that give their own Pokémon Energy at no cost. */
  FreeCharge: 1,
  Evolve: 2,
  Exchange: 3,
  Bench: 4,
  /** Effects that a switch or the turn's attachment would make unusable. */
  Preparation: 5,
  /** Whatever decides the attack: Energy, both Active Pokémon, and boosts. */
  Position: 6,
  Ability: 7,
  Item: 8,
  Supporter: 9,
  Ending: 10,
} as const

/** Extends `Role` to the actions that no card text describes. */
export const ActionRole = { ...Role, Attach: 16, Retreat: 17 } as const

const POSITION_ROLES: readonly number[] = [
  Role.Charge,
  Role.EnergyMove,
  Role.RetreatAid,
  Role.Switch,
  Role.Gust,
  Role.Repel,
  Role.Boost,
  Role.Healing,
]

/** The stage of using the text of `card`: its Ability, or its effect as a Trainer. */
function getEffectStage(card: CompiledCard): number {
  const { role, isFreeDraw, endsTurn, needsActiveSpot, chargesOnlySelf, selfDamage, traits } = getCardProfile(card)
  if (endsTurn) return Stage.Ending
  if (card.hasAbility && chargesOnlySelf && selfDamage === 0 && traits.cardLoss === 0) return Stage.FreeCharge
  if ((needsActiveSpot && card.hasAbility) || traits.zoneChange > 0) return Stage.Preparation
  if (POSITION_ROLES.includes(role)) return Stage.Position
  if (card.kind === CardKind.Supporter) return Stage.Supporter
  if (isFreeDraw) return Stage.FreeDraw
  if (role === Role.Evolution) return Stage.Evolve
  if (role === Role.Search) return Stage.Exchange
  return card.hasAbility ? Stage.Ability : Stage.Item
}

function chargesOnEvolving(card: CompiledCard): boolean {
  const { role, support } = getCardProfile(card)
  return role === Role.Charge && support === null
}

function getPlayStage(card: CompiledCard): number {
  switch (card.kind) {
    case CardKind.Basic:
    case CardKind.Fossil:
      return Stage.Bench
    case CardKind.Evolution:
      return chargesOnEvolving(card) ? Stage.Position : Stage.Evolve
    case CardKind.Tool:
    case CardKind.Stadium:
      if (card.activation) return Math.min(Stage.Item, Math.max(Stage.Exchange, getEffectStage(card)))
      return POSITION_ROLES.includes(getCardProfile(card).role) ? Stage.Position : Stage.Item
    default:
      return getEffectStage(card)
  }
}

function getPlayRole(card: CompiledCard): number {
  if (card.kind === CardKind.Evolution) return chargesOnEvolving(card) ? Role.Charge : Role.Evolution
  return card.kind <= CardKind.Fossil ? Role.Other : getCardProfile(card).role
}

const toKey = (kind: number, card: number) => (card << 3) | kind
const getKey = (action: Action) => toKey(getActionKind(action), getActionCard(action))

/** The stage and the role of every action between two decks. */
export class ActionClassifier {
  /** Whether any card ends the turn without attacking. */
  readonly hasEndingEffect: boolean
  private readonly stages: Uint8Array
  private readonly roles: Uint8Array

  constructor({ cards }: CardTable) {
    this.hasEndingEffect = cards.some((card) => getCardProfile(card).endsTurn)
    this.stages = new Uint8Array(toKey(0, cards.length)).fill(Stage.Ending)
    this.roles = new Uint8Array(this.stages.length).fill(Role.Other)
    cards.forEach((card, index) => {
      const effectStage = getEffectStage(card)
      const { role } = getCardProfile(card)
      this.classify(toKey(ActionKind.PlayCard, index), getPlayStage(card), getPlayRole(card))
      this.classify(toKey(ActionKind.UseAbility, index), effectStage, role)
      this.classify(toKey(ActionKind.UseStadium, index), effectStage, role)
    })
    this.classify(toKey(ActionKind.AttachEnergy, 0), Stage.Position, ActionRole.Attach)
    this.classify(toKey(ActionKind.Retreat, 0), Stage.Position, ActionRole.Retreat)
  }

  getStage(action: Action): number {
    return this.stages[getKey(action)]!
  }

  getRole(action: Action): number {
    return this.roles[getKey(action)]!
  }

  private classify(key: number, stage: number, role: number): void {
    this.stages[key] = stage
    this.roles[key] = role
  }
}
