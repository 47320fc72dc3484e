import { compileSelector } from '../engine/compile/selectors.ts'
import {
  CardKind,
  type CompiledAttack,
  type CompiledCard,
  type CompiledCost,
  type CompiledDeck,
  type Query,
} from '../engine/compiled-card.ts'
import { getCardOwner } from '../engine/indices.ts'
import type { CardTable } from '../engine/state/card-table.ts'
import { compileDamageEstimate } from './attack-estimate.ts'
import { WEIGHTS } from './weights.ts'

export interface AttackProfile {
  attack: CompiledAttack
  /** Null when the damage is always the printed one. */
  estimateDamage: Query | null
}

/** An attack that a Pokémon can work towards: one of its own, or of an Evolution in the same deck. */
export interface EnergyGoal {
  cost: CompiledCost
  power: number
}

/** What a player derives from a card's scripts and its deck before any game. */
export interface CardProfile {
  attacks: readonly AttackProfile[]
  evolutionGoals: readonly EnergyGoal[]
  /** For a Tool: selects its holder if the Tool does anything for it. */
  selectServedHolder: Query | null
}

function listEvolutionGoals(card: CompiledCard, deck: CompiledDeck): EnergyGoal[] {
  const evolutions = [...new Set(deck.cards)].filter(
    ({ evolvesFromId, basicNameId }) => evolvesFromId === card.nameId || basicNameId === card.nameId,
  )
  return evolutions.flatMap((evolution) =>
    evolution.attacks.map(({ cost, damage, steps }) => ({
      cost,
      power: Math.round(
        (damage + (steps.length > 0 ? WEIGHTS.attackEffect : 0)) *
          WEIGHTS.evolutionDiscount ** (evolution.stage - card.stage),
      ),
    })),
  )
}

function createCardProfile(card: CompiledCard, deck: CompiledDeck): CardProfile {
  const toolPassive =
    card.kind === CardKind.Tool ? card.clauses.find((clause) => clause.kind !== 'activation') : undefined
  return {
    attacks: card.attacks.map((attack) => ({ attack, estimateDamage: compileDamageEstimate(attack) })),
    evolutionGoals: listEvolutionGoals(card, deck),
    selectServedHolder: toolPassive ? compileSelector(toolPassive.scope) : null,
  }
}

/** The result is indexed by `CardIndex`. */
export function createCardProfiles(table: CardTable): CardProfile[] {
  return table.cards.map((card, index) => createCardProfile(card, table.decks[getCardOwner(index)]!))
}
