import type { CompiledAttack } from '../compiled-card.ts'
import { createContext, createFrame, getSelf, type Context } from '../context.ts'
import { getPokemonOwner } from '../indices.ts'
import type { CardIndex, PokemonIndex } from '../observer.ts'
import { Register } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { canPayCost } from './energy.ts'

/** The attacker is the `self` of `context`. */
export function canPayForAttack(game: Game, { cost, alternativeCost }: CompiledAttack, context: Context): boolean {
  const attacker = getSelf(context)
  if (canPayCost(game, attacker, cost)) return true
  return (
    alternativeCost !== null &&
    alternativeCost.applies(game, context) &&
    canPayCost(game, attacker, alternativeCost.cost)
  )
}

/** `card` has the attack. For a copied attack it can belong to the opponent. */
export function queueAttack(game: Game, attacker: PokemonIndex, card: CardIndex, attackIndex: number): void {
  const { damage, entry } = game.cards[card]!.attacks[attackIndex]!
  const defender = game.getActive(getPokemonOwner(attacker) ^ 1)
  game.setRegister(Register.AttackDamage, damage)
  game.enqueueFrame(createFrame(createContext(card, attacker, defender), entry))
}

/** The name of the attack used in this turn, or `NONE`. A copying attack keeps its own name. */
export function getUsedAttackNameId(game: Game): number {
  return game.getLoggedAttackNameId(game.turnPlayer, game.turn)
}

/** Counts the uses of an attack by the turn's player in their previous `turnCount` turns. */
export function countAttackUses(game: Game, attackNameId: number, turnCount: number): number {
  const earliestTurn = Math.max(1, game.turn - 2 * turnCount)
  let useCount = 0
  for (let turn = game.turn - 2; turn >= earliestTurn; turn -= 2) {
    if (game.getLoggedAttackNameId(game.turnPlayer, turn) === attackNameId) useCount++
  }
  return useCount
}
