import { ActionKind, getActionCard, getActionKind, getActionTarget, type Action } from './actions.ts'
import { advanceGame } from './advance-game.ts'
import { CardKind } from './compiled-card.ts'
import { createContext, createFrame } from './context.ts'
import { GameEvent, getCardBit, NONE, Stat } from './indices.ts'
import type { CardIndex, PokemonIndex } from './observer.ts'
import { queueAttack } from './rules/attacks.ts'
import { attachTool, evolvePokemon, putIntoPlay, replaceStadium } from './rules/board.ts'
import { attachFromZone } from './rules/energy.ts'
import { flipCoin, flipEffectCoin } from './rules/luck.ts'
import { raiseEvent, sumStat } from './rules/passives.ts'
import { startRetreat } from './rules/retreat.ts'
import { finishPlacement } from './rules/set-up.ts'
import { addToDiscard, takeFromHand } from './rules/zones.ts'
import { Phase, PokemonFlag, TurnFlag } from './state/flags.ts'
import type { Game } from './state/game.ts'

function queueActivation(game: Game, card: CardIndex, self: PokemonIndex): void {
  game.enqueueFrame(createFrame(createContext(card, self, self), game.cards[card]!.activation!.entry))
}

function playCard(game: Game, card: CardIndex, target: PokemonIndex): void {
  const { kind } = game.cards[card]!
  game.observer?.onCardPlayed?.(card, kind <= CardKind.Fossil || kind === CardKind.Tool ? target : NONE)
  takeFromHand(game, card)
  switch (kind) {
    case CardKind.Basic:
    case CardKind.Fossil:
      putIntoPlay(game, card, target)
      if (game.phase === Phase.Main) raiseEvent(game, GameEvent.benchedFromHand, 1 << target, target)
      return
    case CardKind.Evolution:
      evolvePokemon(game, target, card)
      return raiseEvent(game, GameEvent.evolvedFromHand, 1 << target, target)
    case CardKind.Tool:
      return attachTool(game, target, card)
    case CardKind.Stadium:
      game.turnFlags = (game.turnFlags | TurnFlag.PlayedStadium) & ~TurnFlag.UsedStadium
      return replaceStadium(game, card, card)
    default:
      if (kind === CardKind.Supporter) game.turnFlags |= TurnFlag.PlayedSupporter
      addToDiscard(game, game.turnPlayer, getCardBit(card))
      queueActivation(game, card, target)
  }
}

function startAttack(game: Game, card: CardIndex, attackIndex: number): void {
  const player = game.turnPlayer
  const attacker = game.getActive(player)
  game.phase = Phase.TurnEnd
  game.observer?.onAttack?.(attacker, card, attackIndex)
  if (game.hasAnyFlag(attacker, PokemonFlag.Confused) && !flipCoin(game, player)) return
  for (let coinCount = sumStat(game, attacker, Stat.attackNeedsHeads); coinCount > 0; coinCount--) {
    if (!flipEffectCoin(game, player)) return
  }
  game.addFlags(attacker, PokemonFlag.AttackedThisTurn)
  game.logAttack(game.turn, card, attackIndex)
  queueAttack(game, attacker, card, attackIndex)
}

/** Applies an action from `listActions`, and plays on until the next decision or the end of the game. */
export function applyAction(game: Game, action: Action): void {
  const card = getActionCard(action)
  const target = getActionTarget(action)
  switch (getActionKind(action)) {
    case ActionKind.EndTurn:
      if (game.phase === Phase.SetUp) finishPlacement(game)
      else game.phase = Phase.TurnEnd
      break
    case ActionKind.Attack:
      startAttack(game, card, target)
      break
    case ActionKind.PlayCard:
      playCard(game, card, target)
      break
    case ActionKind.AttachEnergy:
      attachFromZone(game, target, game.zoneEnergy, 1, NONE)
      game.zoneEnergy = NONE
      break
    case ActionKind.Retreat:
      startRetreat(game, target)
      break
    case ActionKind.UseAbility:
      if (game.cards[card]!.activation!.isOncePerTurn) game.addFlags(target, PokemonFlag.UsedAbilityThisTurn)
      else game.repeatedUseCount++
      game.observer?.onAbility?.(card, target)
      queueActivation(game, card, target)
      break
    case ActionKind.UseStadium:
      game.turnFlags |= TurnFlag.UsedStadium
      game.observer?.onAbility?.(card, target)
      queueActivation(game, card, target)
      break
    default:
      game.answerQuestion(target)
  }
  advanceGame(game)
}
