import type { CardIndex, PokemonIndex } from '../observer.ts'
import type { Game } from '../state/game.ts'
import {
  addCopy,
  Anchor,
  getLastingAnchor,
  getLastingCard,
  getLastingHolder,
  getLastTurn,
  replaceHolder,
  toSingleCopy,
  type LastingEffect,
} from '../state/lasting-effect.ts'
import { getLastingPassive, refreshPassives } from './passives.ts'

function isRedundant(game: Game, effect: LastingEffect, existing: LastingEffect): boolean {
  const passive = getLastingPassive(game, effect)
  const existingPassive = getLastingPassive(game, existing)
  return (
    passive.doesNotStack &&
    existingPassive.doesNotStack &&
    passive.hook === existingPassive.hook &&
    getLastingHolder(effect) === getLastingHolder(existing)
  )
}

export function addLastingEffect(game: Game, effect: LastingEffect): void {
  for (let index = 0; index < game.lastingCount; index++) {
    const existing = game.getLasting(index)
    if (isRedundant(game, effect, existing)) return
    if (toSingleCopy(existing) === effect) return game.setLasting(index, addCopy(existing))
  }
  game.appendLasting(effect)
  refreshPassives(game)
}

/** Whether a lasting effect that `card` created is on `pokemon`, on its spot or on a player. */
export function hasLastingEffect(game: Game, pokemon: PokemonIndex, card: CardIndex): boolean {
  for (let index = 0; index < game.lastingCount; index++) {
    const effect = game.getLasting(index)
    const isInScope = getLastingAnchor(effect) === Anchor.Player || getLastingHolder(effect) === pokemon
    if (isInScope && getLastingCard(effect) === card) return true
  }
  return false
}

export function endLastingEffectsOn(game: Game, pokemon: PokemonIndex): void {
  const previousCount = game.lastingCount
  for (let index = previousCount - 1; index >= 0; index--) {
    const effect = game.getLasting(index)
    if (getLastingAnchor(effect) === Anchor.Pokemon && getLastingHolder(effect) === pokemon) game.removeLasting(index)
  }
  if (game.lastingCount < previousCount) refreshPassives(game)
}

/** Ends the effects whose last turn is the current one. */
export function expireLastingEffects(game: Game): void {
  const previousCount = game.lastingCount
  for (let index = previousCount - 1; index >= 0; index--) {
    if (getLastTurn(game.getLasting(index)) <= game.turn) game.removeLasting(index)
  }
  if (game.lastingCount < previousCount) refreshPassives(game)
}

/** Keeps the effects on two spots in place when their Pokémon switch. */
export function swapSpotEffects(game: Game, first: PokemonIndex, second: PokemonIndex): void {
  for (let index = 0; index < game.lastingCount; index++) {
    const effect = game.getLasting(index)
    if (getLastingAnchor(effect) !== Anchor.Spot) continue
    if (getLastingHolder(effect) === first) game.setLasting(index, replaceHolder(effect, second))
    else if (getLastingHolder(effect) === second) game.setLasting(index, replaceHolder(effect, first))
  }
}
