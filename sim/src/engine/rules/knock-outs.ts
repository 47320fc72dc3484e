import { getLowestBit } from '../bits.ts'
import { getPokemonOwner, NONE, Stat } from '../indices.ts'
import { Outcome, type PokemonIndex } from '../observer.ts'
import { DamageDetail } from '../state/board-state.ts'
import { Phase, PokemonFlag, QuestionKind } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { switchActive, vacateSpot } from './board.ts'
import { flipEffectCoin } from './luck.ts'
import { hasStat, sumStat } from './passives.ts'
import { getMaxHp, getTypeMask } from './pokemon-stats.ts'
import { ask } from './questions.ts'
import { applyImmunities } from './special-conditions.ts'
import { addToDiscard, putCards } from './zones.ts'

export const POINTS_TO_WIN = 3

export function endGame(game: Game, outcome: Outcome): void {
  game.phase = Phase.Over
  game.outcome = outcome
  game.observer?.onGameEnd?.(outcome)
}

function findKnockedOut(game: Game): number {
  let knockedOut = 0
  // No modifier lowers HP, so the printed value rules most Pokémon out.
  for (let rest = game.printedHpReachedMask; rest !== 0; rest &= rest - 1) {
    const pokemon = getLowestBit(rest)
    if (game.getDamage(pokemon) >= getMaxHp(game, pokemon)) knockedOut |= 1 << pokemon
  }
  return knockedOut
}

/** Returns the points that were awarded. */
function awardPoints(game: Game, pokemon: PokemonIndex, isByAttack: boolean): number {
  const scorer = getPokemonOwner(pokemon) ^ 1
  if (hasStat(game, pokemon, Stat.noPointsOnHeads) && flipEffectCoin(game, scorer ^ 1)) return 0
  const extraPoints = isByAttack ? sumStat(game, game.getActive(scorer), Stat.extraPoints, pokemon) : 0
  const points = game.getTopCard(pokemon).points + extraPoints
  game.addPoints(scorer, points)
  // Knock-outs in the phase `TurnStart` come from Checkup, which belongs to neither turn.
  if (scorer === game.turnPlayer && game.phase !== Phase.TurnStart)
    game.setTurnPoints(scorer, game.getTurnPoints(scorer) + points)
  return points
}

function scoreKnockOut(game: Game, pokemon: PokemonIndex): void {
  const owner = getPokemonOwner(pokemon)
  const isByAttack = game.hasAnyFlag(pokemon, PokemonFlag.TookLethalAttackDamage)
  const points = awardPoints(game, pokemon, isByAttack)
  game.addKnockOutSuffered(owner)
  const source = game.getDamageDetail(pokemon, DamageDetail.LastSource)
  game.observer?.onKnockOut?.(pokemon, game.getTopCardIndex(pokemon), source, points)

  if (isByAttack) game.setKnockedOutTypes(owner, game.getKnockedOutTypes(owner) | getTypeMask(game, pokemon))
  const stack = game.getEvolutionStack(pokemon)
  if (isByAttack && hasStat(game, pokemon, Stat.returnsToHandWhenKnockedOut)) putCards(game, owner, stack, 'hand', NONE)
  else addToDiscard(game, owner, stack)
  addToDiscard(game, owner, game.getTools(pokemon))
}

function countWinConditions(game: Game, player: number): number {
  return (game.getPoints(player) >= POINTS_TO_WIN ? 1 : 0) + (game.getPokemonMask(player ^ 1) === 0 ? 1 : 0)
}

/** Returns false while `player` has yet to pick a new Active Pokémon. */
function fillActiveSpot(game: Game, player: number): boolean {
  if (game.isInPlay(game.getActive(player))) return true
  const pokemon = ask(game, player, QuestionKind.Promotion, game.getPokemonMask(player))
  if (pokemon !== NONE) switchActive(game, pokemon, 'promotion')
  return pokemon !== NONE
}

/** Returns false if the game has ended. */
function resolveKnockOuts(game: Game): boolean {
  // A Pokémon that leaves play can take an HP bonus from others with it.
  for (let knockedOut = findKnockedOut(game); knockedOut !== 0; knockedOut = findKnockedOut(game)) {
    for (let rest = knockedOut; rest !== 0; rest &= rest - 1) scoreKnockOut(game, getLowestBit(rest))
    for (let rest = knockedOut; rest !== 0; rest &= rest - 1) vacateSpot(game, getLowestBit(rest))
  }

  const firstCount = countWinConditions(game, 0)
  const secondCount = countWinConditions(game, 1)
  if (firstCount + secondCount === 0) return true
  if (firstCount === secondCount) endGame(game, Outcome.Tie)
  else endGame(game, firstCount > secondCount ? Outcome.FirstDeckWins : Outcome.SecondDeckWins)
  return false
}

function fillActiveSpots(game: Game): boolean {
  const firstToPromote = game.phase === Phase.TurnStart ? game.turnPlayer ^ 1 : game.turnPlayer
  return fillActiveSpot(game, firstToPromote) && fillActiveSpot(game, firstToPromote ^ 1)
}

const hasEmptyActiveSpot = (game: Game): boolean => (game.activeMask & ~game.inPlayMask) !== 0

/** Handles knock-outs, the result and promotions. Returns false if the game has ended or waits for an answer. */
export function settleBoard(game: Game): boolean {
  if ((game.printedHpReachedMask !== 0 || hasEmptyActiveSpot(game)) && !resolveKnockOuts(game)) return false
  if (game.getReach(Stat.conditionImmunity) !== 0) {
    applyImmunities(game, game.getActive(0))
    applyImmunities(game, game.getActive(1))
  }
  return !hasEmptyActiveSpot(game) || fillActiveSpots(game)
}
