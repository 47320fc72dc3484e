import { memoizeByIdentity } from '@deck/domain/cards'
import { ActionKind, createAction, removeTarget, type Action } from '../../engine/actions.ts'
import { getLowestBit, hasBit } from '../../engine/bits.ts'
import { CardKind, type CompiledCard } from '../../engine/compiled-card.ts'
import { getCardBit, getCardOwner, NONE } from '../../engine/indices.ts'
import type { CardTable } from '../../engine/state/card-table.ts'
import type { Game } from '../../engine/state/game.ts'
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

const CARDLESS_ROLES = (1 << ActionRole.Attach) | (1 << ActionRole.Retreat)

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

const classifyCard = memoizeByIdentity((card: CompiledCard) => ({
  playStage: getPlayStage(card),
  playRole: getPlayRole(card),
  effectStage: getEffectStage(card),
  effectRole: getCardProfile(card).role,
}))

const toKey = (kind: number, card: number) => createAction(kind, card, 0)

/** The stage and the role of every action between two decks. */
export class ActionClassifier {
  /** Whether any card ends the turn without attacking. */
  readonly hasEndingEffect: boolean
  private readonly stages: Uint8Array
  private readonly roles: Uint8Array
  /** Indexed by `2 * role + player`: the slots whose play or use has that role. */
  private readonly slotsByRole = new Int32Array(2 * Object.keys(ActionRole).length)

  constructor({ cards }: CardTable) {
    const classes = cards.map(classifyCard)
    this.hasEndingEffect = classes.some(({ effectStage }) => effectStage === Stage.Ending)
    this.stages = new Uint8Array(toKey(0, cards.length)).fill(Stage.Ending)
    this.roles = new Uint8Array(this.stages.length).fill(Role.Other)
    classes.forEach(({ playStage, playRole, effectStage, effectRole }, index) => {
      this.classify(toKey(ActionKind.PlayCard, index), playStage, playRole)
      this.classify(toKey(ActionKind.UseAbility, index), effectStage, effectRole)
      this.classify(toKey(ActionKind.UseStadium, index), effectStage, effectRole)
      this.slotsByRole[2 * playRole + getCardOwner(index)]! |= getCardBit(index)
      this.slotsByRole[2 * effectRole + getCardOwner(index)]! |= getCardBit(index)
    })
    this.classify(toKey(ActionKind.AttachEnergy, 0), Stage.Position, ActionRole.Attach)
    this.classify(toKey(ActionKind.Retreat, 0), Stage.Position, ActionRole.Retreat)
  }

  getStage(action: Action): number {
    return this.stages[removeTarget(action)]!
  }

  getRole(action: Action): number {
    return this.roles[removeTarget(action)]!
  }

  /** False means that the player on turn has no action with a role in the mask `roles`. */
  mayHaveAction(game: Game, roles: number): boolean {
    if ((roles & CARDLESS_ROLES) !== 0) return true
    if (game.stadium !== NONE && hasBit(roles, this.roles[toKey(ActionKind.UseStadium, game.stadium)]!)) return true
    const player = game.turnPlayer
    let slots = game.getHand(player)
    for (let rest = game.getPokemonMask(player) & game.activationHolderMask; rest !== 0; rest &= rest - 1) {
      slots |= getCardBit(game.getTopCardIndex(getLowestBit(rest)))
    }
    for (let rest = roles; rest !== 0; rest &= rest - 1) {
      if ((slots & this.slotsByRole[2 * getLowestBit(rest) + player]!) !== 0) return true
    }
    return false
  }

  private classify(key: number, stage: number, role: number): void {
    this.stages[key] = stage
    this.roles[key] = role
  }
}
