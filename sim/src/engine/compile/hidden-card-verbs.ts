import type { Amount, HiddenCardStep, Side } from '../../language/index.ts'
import { countBits } from '../bits.ts'
import { NEXT, WAIT, type Instruction, type Predicate } from '../compiled-card.ts'
import { getController } from '../context.ts'
import { NONE } from '../indices.ts'
import { findTopSlot, movePinnedCard, putOnBottom, showTopCards } from '../rules/deck-order.ts'
import { pickRandomBit } from '../rules/luck.ts'
import { askForCard } from '../rules/questions.ts'
import { revealInHand, shuffleDeck } from '../rules/zones.ts'
import { Register } from '../state/flags.ts'
import { compileAmount, compileMayBePositive, compileZoneQuery } from './amounts.ts'
import { requireBoth } from './conditions.ts'
import { compileSimpleStep, getPlayer, toPlayerOffset, type CompiledStep, type VerbCompilers } from './scope.ts'

const opponentHasHand: Predicate = (game, context) => game.getHand(getController(context) ^ 1) !== 0

function compileHasDeck(side: Side): Predicate {
  const playerOffset = toPlayerOffset(side)
  return (game, context) => game.getDeck(getPlayer(context, playerOffset)) !== 0
}

/** Leaves the slots that it shows in `Register.Candidates`. */
function compileLook({ side, count }: { side: Side; count: Amount }): CompiledStep {
  const playerOffset = toPlayerOffset(side)
  const getCount = compileAmount(count)
  return compileSimpleStep(
    (game, context) => {
      const slots = showTopCards(
        game,
        getPlayer(context, playerOffset),
        getController(context),
        getCount(game, context),
      )
      game.setRegister(Register.Candidates, slots)
      game.setRegister(Register.Result, countBits(slots))
    },
    requireBoth(compileHasDeck(side), compileMayBePositive(count)),
  )
}

export const HIDDEN_CARD_VERBS: VerbCompilers<HiddenCardStep> = {
  lookAtDeck: compileLook,

  // The controller picks the cards from the top down.
  reorderDeck(step) {
    const playerOffset = toPlayerOffset(step.side)
    const { instructions, isUseful } = compileLook(step)
    const orderCards: Instruction = (game, context) => {
      const player = getController(context)
      const owner = getPlayer(context, playerOffset)
      while (countBits(game.getRegister(Register.Candidates)) > 1) {
        const candidates = game.getRegister(Register.Candidates)
        const slot = askForCard(game, player, owner, candidates)
        if (slot === NONE) return WAIT
        movePinnedCard(game, owner, slot, game.getRegister(Register.Result) - countBits(candidates))
        game.setRegister(Register.Candidates, candidates & ~(1 << slot))
        game.setSeenInDeck(owner, player ^ 1, 0)
      }
      return NEXT
    }
    return { instructions: [...instructions, orderCards], isUseful }
  },

  putTopCardOnBottom: () =>
    compileSimpleStep((game, context) => {
      const player = getController(context)
      const slot = findTopSlot(game, player, game.getDeck(player))
      if (slot !== NONE) putOnBottom(game, player, slot)
    }, compileHasDeck('own')),

  shuffleDeck: () => compileSimpleStep((game, context) => shuffleDeck(game, getController(context))),

  revealOpponentHand: () =>
    compileSimpleStep((game, context) => {
      const opponent = getController(context) ^ 1
      revealInHand(game, opponent, game.getHand(opponent))
    }, opponentHasHand),

  revealRandomCard: () =>
    compileSimpleStep((game, context) => {
      const player = getController(context)
      const slot = pickRandomBit(game, player, game.getHand(player ^ 1))
      if (slot !== NONE) revealInHand(game, player ^ 1, 1 << slot)
    }, opponentHasHand),

  revealFromHand({ cards }) {
    const getMatches = compileZoneQuery('own', 'hand', cards)
    return compileSimpleStep((game, context) => {
      const slots = getMatches(game, context)
      revealInHand(game, getController(context), slots)
      game.setRegister(Register.Result, countBits(slots))
    })
  },

  // Both lists count as known, so the matching cards that are missing from the deck are known to be in the hand.
  revealOpponentDeck({ cards }) {
    const getMatchesInHand = compileZoneQuery('opponent', 'hand', cards)
    return compileSimpleStep(
      (game, context) => revealInHand(game, getController(context) ^ 1, getMatchesInHand(game, context)),
      compileHasDeck('opponent'),
    )
  },
}
