import { getLowestBit } from '../bits.ts'
import { GameEvent, NONE, Stat } from '../indices.ts'
import type { PokemonIndex } from '../observer.ts'
import { getDiscardHolder } from '../state/board-state.ts'
import { IMMOBILE_CONDITIONS, Phase, QuestionKind, Register, TurnFlag } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { switchActive } from './board.ts'
import { countAllProvidedEnergy, getEnergyValue, moveEnergy } from './energy.ts'
import { hasStat, raiseEvent } from './passives.ts'
import { getRetreatCost } from './pokemon-stats.ts'
import { ask } from './questions.ts'

export function canRetreat(game: Game, active: PokemonIndex): boolean {
  return (
    !game.hasTurnFlag(TurnFlag.Retreated) &&
    !game.hasAnyFlag(active, IMMOBILE_CONDITIONS) &&
    !hasStat(game, active, Stat.cannotRetreat) &&
    countAllProvidedEnergy(game, active) >= getRetreatCost(game, active)
  )
}

export function startRetreat(game: Game, newActive: PokemonIndex): void {
  game.turnFlags |= TurnFlag.Retreated
  game.setRegister(Register.Chosen, 1 << newActive)
  game.setRegister(Register.RemainingCount, getRetreatCost(game, game.getActive(game.turnPlayer)))
  game.phase = Phase.Retreat
  continueRetreat(game)
}

/** Pays the rest of the cost, stopping whenever the player must pick an Energy type, and then switches. */
export function continueRetreat(game: Game): void {
  const player = game.turnPlayer
  const active = game.getActive(player)
  while (game.getRegister(Register.RemainingCount) > 0) {
    const types = game.getEnergyTypeMask(active)
    const paysEverything = countAllProvidedEnergy(game, active) <= game.getRegister(Register.RemainingCount)
    const type = paysEverything ? getLowestBit(types) : ask(game, player, QuestionKind.EnergyType, types)
    if (type === NONE) return
    game.addToRegister(Register.RemainingCount, -getEnergyValue(game, active, type))
    moveEnergy(game, active, getDiscardHolder(player), type, 1, NONE)
  }
  game.phase = Phase.Main
  raiseEvent(game, GameEvent.retreated, 1 << active, active)
  switchActive(game, getLowestBit(game.getRegister(Register.Chosen)), 'retreat')
}
