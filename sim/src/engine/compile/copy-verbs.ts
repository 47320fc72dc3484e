import type { CopyStep } from '../../language/index.ts'
import { getLowestBit } from '../bits.ts'
import { STOP, WAIT, type Instruction, type PokemonTest } from '../compiled-card.ts'
import { createContext, createFrame, getController, getSelf, type Context } from '../context.ts'
import { NONE, toCardIndex } from '../indices.ts'
import type { CardIndex } from '../observer.ts'
import { canPayForAttack, queueAttack } from '../rules/attacks.ts'
import { pickRandomBit, pickRandomIndex } from '../rules/luck.ts'
import { ask } from '../rules/questions.ts'
import { getZone, revealInHand, shuffleSearchedDeck } from '../rules/zones.ts'
import { QuestionKind, TurnFlag } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { compileZoneQuery } from './amounts.ts'
import { compileSimpleStep, type VerbCompilers } from './scope.ts'
import { compileTarget, withSingleTarget } from './targets.ts'

/** Returns the indices of the attacks of `card` that the `self` of `context` can copy, as a mask. */
function findCopyableAttacks(game: Game, card: CardIndex, context: Context, needsEnergy = false): number {
  const { attacks } = game.cards[card]!
  let indices = 0
  for (let index = 0; index < attacks.length; index++) {
    const attack = attacks[index]!
    if (!attack.isCopyable || (attack.isAllowed !== null && !attack.isAllowed(game, context))) continue
    if (!needsEnergy || canPayForAttack(game, attack, context)) indices |= 1 << index
  }
  return indices
}

function queueCopy(game: Game, card: CardIndex, attackIndex: number, context: Context): number {
  game.observer?.onCopy?.(card, attackIndex)
  queueAttack(game, getSelf(context), card, attackIndex)
  return STOP
}

export const COPY_VERBS: VerbCompilers<CopyStep> = {
  copyAttack({ target, needsEnergy }, scope) {
    if (scope.attack) scope.attack.isCopyable = false
    const hasAttack: PokemonTest = (game, pokemon, context) =>
      findCopyableAttacks(game, game.getTopCardIndex(pokemon), context, needsEnergy) !== 0
    return withSingleTarget(compileTarget(target, hasAttack), (game, pokemon, context) => {
      const card = game.getTopCardIndex(pokemon)
      const options = findCopyableAttacks(game, card, context, needsEnergy)
      const attackIndex = ask(game, getController(context), QuestionKind.Branch, options)
      return attackIndex === NONE ? WAIT : queueCopy(game, card, attackIndex, context)
    })
  },

  copyRandomAttack({ zones }, scope) {
    if (scope.attack) scope.attack.isCopyable = false
    const copyAttack: Instruction = (game, context) => {
      const player = getController(context)
      let slots = 0
      for (let index = 0; index < zones.length; index++) slots |= getZone(game, player ^ 1, zones[index]!)
      // Reservoir sampling makes every attack equally likely, not every card.
      let attackCount = 0
      let pickedCard = NONE
      let pickedIndex = NONE
      for (; slots !== 0; slots &= slots - 1) {
        const card = toCardIndex(player ^ 1, getLowestBit(slots))
        for (let indices = findCopyableAttacks(game, card, context); indices !== 0; indices &= indices - 1) {
          if (pickRandomIndex(game, player, ++attackCount) !== 0) continue
          pickedCard = card
          pickedIndex = getLowestBit(indices)
        }
      }
      return pickedCard === NONE ? STOP : queueCopy(game, pickedCard, pickedIndex, context)
    }
    return { instructions: [copyAttack] }
  },

  copySupporter({ zone, cards }, { effectKind }) {
    const getSupporters = compileZoneQuery('opponent', zone, cards)
    const copierFlag = effectKind === 'trainer' ? TurnFlag.TrainerCopiedSupporter : 0
    return compileSimpleStep(
      (game, context) => {
        const player = getController(context)
        if (zone === 'deck') shuffleSearchedDeck(game, player ^ 1)
        const slot = pickRandomBit(game, player, getSupporters(game, context))
        if (slot === NONE) return
        if (zone === 'hand') revealInHand(game, player ^ 1, 1 << slot)
        const card = toCardIndex(player ^ 1, slot)
        const { activation } = game.cards[card]!
        const copyContext = createContext(card, game.getActive(player), game.getActive(player))
        game.observer?.onCopy?.(card, NONE)
        game.turnFlags = (game.turnFlags & ~TurnFlag.TrainerCopiedSupporter) | copierFlag
        if (activation?.isUsable(game, copyContext)) game.enqueueFrame(createFrame(copyContext, activation.entry))
      },
      (game, context) => getZone(game, getController(context) ^ 1, zone) !== 0,
    )
  },
}
