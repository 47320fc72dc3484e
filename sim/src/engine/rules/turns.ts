import { getLowestBit } from '../bits.ts'
import { GameEvent, getPokemonOwner, NONE } from '../indices.ts'
import { Outcome } from '../observer.ts'
import { Phase, PokemonFlag } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { discardZoneEnergy, produceZoneEnergy } from './energy.ts'
import { endGame } from './knock-outs.ts'
import { expireLastingEffects } from './lasting-effects.ts'
import { raiseEvent } from './passives.ts'
import { checkConditions } from './special-conditions.ts'
import { drawCards } from './zones.ts'

export const TURN_LIMIT = 30

const SINGLE_TURN_FLAGS =
  PokemonFlag.EnteredPlayThisTurn |
  PokemonFlag.EvolvedThisTurn |
  PokemonFlag.BecameActiveThisTurn |
  PokemonFlag.UsedAbilityThisTurn |
  PokemonFlag.AttackedThisTurn |
  PokemonFlag.TookLethalAttackDamage

export function isFirstTurn(game: Game): boolean {
  return game.turn <= 2
}

function raisePlayerEvent(game: Game, event: number, player: number): void {
  if (game.mayHaveTrigger(event)) raiseEvent(game, event, game.getPokemonMask(player), game.getActive(player))
}

function resetTurnHistory(game: Game, player: number): void {
  game.turnFlags = 0
  game.repeatedUseCount = 0
  game.setTurnPoints(player, 0)
  game.setKnockedOutTypes(player ^ 1, 0)
  for (let rest = game.inPlayMask; rest !== 0; rest &= rest - 1) {
    const pokemon = getLowestBit(rest)
    if (game.hasAnyFlag(pokemon, PokemonFlag.AttackedThisTurn)) game.addFlags(pokemon, PokemonFlag.AttackedBefore)
    const damageFlag = getPokemonOwner(pokemon) === player ? 0 : PokemonFlag.DamagedWhileActiveLastTurn
    game.clearFlags(pokemon, SINGLE_TURN_FLAGS | damageFlag)
  }
}

export function startTurn(game: Game): void {
  if (game.turn === TURN_LIMIT) return endGame(game, Outcome.Tie)
  const player = (game.firstPlayer + game.turn) & 1
  game.turn++
  game.turnPlayer = player
  game.phase = Phase.Main
  resetTurnHistory(game, player)
  game.observer?.onTurnStart?.(player, game.turn)
  drawCards(game, player, 1, NONE)
  if (game.turn > 1) produceZoneEnergy(game)
  raisePlayerEvent(game, GameEvent.ownTurnStart, player)
}

export function endTurn(game: Game): void {
  const player = game.turnPlayer
  game.phase = Phase.Checkup
  game.observer?.onTurnEnd?.(player, game.turn)
  discardZoneEnergy(game)
  if (game.passiveCount === 0) return
  raisePlayerEvent(game, GameEvent.anyTurnEnd, player)
  raisePlayerEvent(game, GameEvent.ownTurnEnd, player)
  raisePlayerEvent(game, GameEvent.opponentTurnEnd, player ^ 1)
  raisePlayerEvent(game, GameEvent.anyTurnEnd, player ^ 1)
}

export function runCheckup(game: Game): void {
  const player = game.turnPlayer
  game.phase = Phase.TurnStart
  if (game.lastingCount > 0) expireLastingEffects(game)
  checkConditions(game, player)
  checkConditions(game, player ^ 1)
  raisePlayerEvent(game, GameEvent.checkup, player)
  raisePlayerEvent(game, GameEvent.checkup, player ^ 1)
}
