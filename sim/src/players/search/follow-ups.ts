import { getActionCard, getActionTarget, type Action } from '../../engine/actions.ts'
import { CardKind } from '../../engine/compiled-card.ts'
import { NONE } from '../../engine/indices.ts'
import { getRetreatCost } from '../../engine/rules/pokemon-stats.ts'
import { canRetreat } from '../../engine/rules/retreat.ts'
import type { Game } from '../../engine/state/game.ts'
import { ActionRole } from './action-stages.ts'

// Masks of action roles.
const RETREAT = 1 << ActionRole.Retreat
const RETREAT_ENABLERS = (1 << ActionRole.Attach) | (1 << ActionRole.RetreatAid)
const ENERGY_EFFECTS = (1 << ActionRole.Charge) | (1 << ActionRole.EnergyMove)
export const FINISHERS = (1 << ActionRole.Gust) | (1 << ActionRole.Repel) | (1 << ActionRole.Boost)
/** The action that asked a question at the root is not known. */
export const ANSWER_FOLLOW_UPS = FINISHERS | (1 << ActionRole.Evolution)

/** An attachment to the Active Pokémon is a default action, so the line without it has the same value. */
export function isOnlyPreparation(game: Game, action: Action, role: number): boolean {
  if (role === ActionRole.Attach) return getActionTarget(action) === game.getActive(game.turnPlayer)
  const { kind } = game.cards[getActionCard(action)]!
  return role === ActionRole.RetreatAid && (kind === CardKind.Item || kind === CardKind.Supporter)
}

/** Returns the mask of the roles of the actions that `action` prepares. */
export function findFollowUpRoles(before: Game, after: Game, action: Action, role: number): number {
  const active = before.getActive(before.turnPlayer)
  if (after.stadium !== before.stadium && after.stadium !== NONE && after.cards[after.stadium]!.activation)
    return 1 << role
  switch (role) {
    case ActionRole.RetreatAid:
      if (getRetreatCost(after, active) >= getRetreatCost(before, active)) return 0
      return canRetreat(after, active) ? RETREAT : RETREAT_ENABLERS
    case ActionRole.Attach:
      if (getActionTarget(action) !== active) return 1 << ActionRole.EnergyMove
      return after.isInPlay(active) && canRetreat(after, active) && !canRetreat(before, active) ? RETREAT : 0
    case ActionRole.Retreat:
    case ActionRole.Switch:
      return ENERGY_EFFECTS | FINISHERS
    case ActionRole.Boost:
    case ActionRole.Gust:
      return 1 << ActionRole.Boost
    case ActionRole.EnergyMove:
      return ENERGY_EFFECTS
    case ActionRole.Damage:
      return FINISHERS
    case ActionRole.Search:
      return 1 << ActionRole.Evolution
    default:
      return 0
  }
}
