import { getLowestBit, hasBit } from '../bits.ts'
import { Group, type Criteria } from '../compiled-card.ts'
import { getController, getCounterpart, getSelf, type Context } from '../context.ts'
import { ALL_POKEMON, getSideMask } from '../indices.ts'
import { Register } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { getTypeMask } from './pokemon-stats.ts'

function getGroupMask(game: Game, context: Context, group: number): number {
  if (group === Group.self) return 1 << getSelf(context)
  if (group === Group.own) return getSideMask(getController(context))
  if (group === Group.opponent) return getSideMask(getController(context) ^ 1)
  if (group === Group.all) return ALL_POKEMON
  return group === Group.counterpart ? 1 << getCounterpart(context) : game.getRegister(Register.Chosen)
}

function testEachPokemon(
  game: Game,
  context: Context,
  { stageMask, typeMask, test }: Criteria,
  candidates: number,
): number {
  let selected = 0
  for (let rest = candidates; rest !== 0; rest &= rest - 1) {
    const pokemon = getLowestBit(rest)
    if (stageMask !== 0 && !hasBit(stageMask, game.getTopCard(pokemon).stage)) continue
    if (typeMask !== 0 && (getTypeMask(game, pokemon) & typeMask) === 0) continue
    if (test === null || test(game, pokemon, context)) selected |= 1 << pokemon
  }
  return selected
}

/** Returns those of the Pokémon in the mask `candidates` that meet `criteria`. */
export function selectPokemon(game: Game, context: Context, criteria: Criteria, candidates: number): number {
  const { activeMask, damagedMask } = game
  const selected =
    candidates &
    game.inPlayMask &
    getGroupMask(game, context, criteria.group) &
    ((activeMask & criteria.active) | (~activeMask & criteria.benched)) &
    ((damagedMask & criteria.damaged) | (~damagedMask & criteria.undamaged))
  return criteria.testsEachPokemon && selected !== 0 ? testEachPokemon(game, context, criteria, selected) : selected
}
