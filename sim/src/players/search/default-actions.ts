import { ActionKind, createAction, getActionCard, getActionKind, type Action } from '../../engine/actions.ts'
import { getLowestBit } from '../../engine/bits.ts'
import { createContext } from '../../engine/context.ts'
import { NONE } from '../../engine/indices.ts'
import type { PokemonIndex } from '../../engine/observer.ts'
import { canAttachFromZone, countMissingEnergy } from '../../engine/rules/energy.ts'
import { getRemainingHp } from '../../engine/rules/pokemon-stats.ts'
import { PokemonFlag, QuestionKind } from '../../engine/state/flags.ts'
import type { Game } from '../../engine/state/game.ts'
import { Role } from '../profiles/card-profile.ts'
import type { DeckCardProfile } from '../profiles/deck-profile.ts'

/** Whether up to `count` more Energy can change which attacks `pokemon` has, or their damage. */
function gainsFromEnergy(game: Game, profile: DeckCardProfile, pokemon: PokemonIndex, count: number): boolean {
  const { attacks } = profile.card
  for (let index = 0; index < attacks.length; index++) {
    const { cost, countsEnergy } = attacks[index]!
    const missingCount = countMissingEnergy(game, pokemon, cost)
    if (missingCount <= count && (missingCount > 0 || countsEnergy)) return true
  }
  return false
}

function isDefaultAbility(game: Game, profile: DeckCardProfile, pokemon: PokemonIndex): boolean {
  const { role, endsTurn, selfDamage, support } = profile.card
  if ((role !== Role.Charge && role !== Role.Damage) || endsTurn) return false
  const { activation } = game.getTopCard(pokemon)
  if (!activation?.isOncePerTurn || game.hasAnyFlag(pokemon, PokemonFlag.UsedAbilityThisTurn)) return false
  if (selfDamage > 0) {
    const isAttacker = pokemon === game.getActive(game.turnPlayer) && selfDamage < getRemainingHp(game, pokemon)
    if (!isAttacker || !gainsFromEnergy(game, profile, pokemon, support?.charge ?? 0)) return false
  }
  return activation.isUsable(game, createContext(game.getTopCardIndex(pokemon), pokemon, pokemon))
}

/**
 * Returns the next action that a player takes before attacking unless they find a better one, or `NONE`: the turn's
 * Energy, and the Abilities that attach Energy or do damage. Energy that the Active Pokémon cannot use this turn goes
 * to `spareEnergyTarget`, if that is not `NONE`.
 */
export function findDefaultAction(
  game: Game,
  profiles: readonly DeckCardProfile[],
  spareEnergyTarget: PokemonIndex,
): Action {
  const player = game.turnPlayer
  if (game.zoneEnergy !== NONE) {
    const active = game.getActive(player)
    const isSpare =
      spareEnergyTarget !== NONE &&
      game.isInPlay(spareEnergyTarget) &&
      !gainsFromEnergy(game, profiles[game.getTopCardIndex(active)]!, active, 3)
    const target = isSpare ? spareEnergyTarget : active
    if (canAttachFromZone(game, target)) return createAction(ActionKind.AttachEnergy, 0, target)
  }
  for (let rest = game.getPokemonMask(player) & ~game.withoutAbilityMask; rest !== 0; rest &= rest - 1) {
    const pokemon = getLowestBit(rest)
    const card = game.getTopCardIndex(pokemon)
    if (isDefaultAbility(game, profiles[card]!, pokemon)) return createAction(ActionKind.UseAbility, card, pokemon)
  }
  return NONE
}

/** Answers a question of the default `action`. Damage goes where it Knocks Out a Benched Pokémon, or else to the Active Spot. */
export function findDefaultAnswer(game: Game, profiles: readonly DeckCardProfile[], action: Action): Action {
  const options = game.questionOptions
  if (game.questionKind !== QuestionKind.Pokemon) return createAction(ActionKind.Answer, 0, getLowestBit(options))
  const isAbility = getActionKind(action) === ActionKind.UseAbility
  const damage = isAbility ? (profiles[getActionCard(action)]!.card.support?.benchDamage ?? 0) : 0
  for (let rest = options & game.getBenchMask(game.turnPlayer ^ 1); rest !== 0; rest &= rest - 1) {
    const target = getLowestBit(rest)
    if (getRemainingHp(game, target) <= damage) return createAction(ActionKind.Answer, 0, target)
  }
  return createAction(ActionKind.Answer, 0, getLowestBit(options & game.activeMask || options))
}
