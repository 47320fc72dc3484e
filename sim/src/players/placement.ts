import { ActionKind, getActionCard, getActionKind, type Action, type ActionList } from '../engine/actions.ts'
import type { CompiledCard } from '../engine/compiled-card.ts'
import type { CardProfile } from './card-profiles.ts'

/** Prefers a Pokémon that attacks early, lasts, retreats cheaply and is not needed for an Evolution. */
function scoreStarter(card: CompiledCard, profile: CardProfile): number {
  let lowestCost = 4
  for (const attack of card.definition.attacks) lowestCost = Math.min(lowestCost, attack.cost.length)
  return card.hp - 50 * lowestCost - 15 * card.retreatCost - (profile.evolutionGoals.length > 0 ? 40 : 0)
}

/** Places the best starter in the Active Spot, and then every other Basic Pokémon on the Bench. */
export function choosePlacement(
  actions: ActionList,
  cards: readonly CompiledCard[],
  profiles: readonly CardProfile[],
): Action {
  let bestAction = actions.get(0)
  let bestScore = -Infinity
  for (let index = 0; index < actions.count; index++) {
    const action = actions.get(index)
    if (getActionKind(action) !== ActionKind.PlayCard) continue
    const score = scoreStarter(cards[getActionCard(action)]!, profiles[getActionCard(action)]!)
    if (score > bestScore) {
      bestAction = action
      bestScore = score
    }
  }
  return bestAction
}
