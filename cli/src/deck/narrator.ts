import {
  getCardOwner,
  getPokemonOwner,
  Outcome,
  type CardIndex,
  type DamageCause,
  type GameObserver,
  type GameView,
  type PokemonIndex,
} from '@deck/sim'
import { capitalize } from 'es-toolkit'
import { describeSide, getCardName, listCardNames, PLAYER_LABELS } from './describe-position.ts'

const ZONE_NAMES = { hand: 'hand', deck: 'deck', discard: 'discard pile' }

/** Returns an observer that passes each event of one game to `printLine`. Effects are indented under their play. */
export function createNarrator(printLine: (line: string) => void): GameObserver {
  let view: GameView
  const printPlay = (player: number, text: string) => printLine(`  ${PLAYER_LABELS[player]} ${text}.`)
  const printEffect = (text: string) => printLine(`    ${text}.`)
  const getName = (card: CardIndex) => getCardName(view, card)
  const formatScore = () => `A ${view.getPoints(0)}, B ${view.getPoints(1)}`

  function formatPokemon(pokemon: PokemonIndex): string {
    const owner = getPokemonOwner(pokemon)
    const spot = view.getActive(owner) === pokemon ? '' : 'Benched '
    return `${PLAYER_LABELS[owner]}'s ${spot}${getName(view.getPokemonCard(pokemon))}`
  }

  function formatCause(source: CardIndex, cause: DamageCause): string {
    if (cause === 'attack') return ''
    return ` from ${cause === 'poison' || cause === 'burn' ? capitalize(cause) : getName(source)}`
  }

  function formatCardPlay(card: CardIndex, target: PokemonIndex): string {
    const { name, trainerKind, evolvesFrom } = view.getCard(card)
    if (target < 0) return `plays ${name}`
    if (trainerKind === 'tool') return `attaches ${name} to ${formatPokemon(target)}`
    if (evolvesFrom) return `evolves ${formatPokemon(target)} into ${name}`
    return view.getActive(getPokemonOwner(target)) < 0 ? `starts with ${name}` : `benches ${name}`
  }

  return {
    onGameStart(gameView) {
      view = gameView
      printLine(`Set-up: ${PLAYER_LABELS[view.firstPlayer]} goes first`)
    },
    onOpeningHand: (player, hand) => printPlay(player, `opens with ${listCardNames(view, player, hand).join(', ')}`),
    onTurnStart(player, turn) {
      const stadium = view.getStadium() < 0 ? [] : [`Stadium:  ${getName(view.getStadium())}`]
      printLine(`\nTurn ${turn}: ${PLAYER_LABELS[player]} (points: ${formatScore()})`)
      for (const line of [...describeSide(view, 0), ...describeSide(view, 1), ...stadium]) printLine(`  | ${line}`)
    },
    onTurnEnd: (player) => printPlay(player, 'ends the turn'),
    onDraw(card, source) {
      if (source < 0) printPlay(getCardOwner(card), `draws ${getName(card)}`)
      else printEffect(`${PLAYER_LABELS[getCardOwner(card)]} gets ${getName(card)}`)
    },
    onCardMoved: (card, destination) =>
      printEffect(`${getName(card)} goes to ${PLAYER_LABELS[getCardOwner(card)]}'s ${ZONE_NAMES[destination]}`),
    onCardPlayed: (card, target) => printPlay(getCardOwner(card), formatCardPlay(card, target)),
    onCardPutIntoPlay: (card, target) =>
      printEffect(`${PLAYER_LABELS[getCardOwner(card)]} ${formatCardPlay(card, target)}`),
    onAbility(card, holder) {
      const { name, ability } = view.getCard(card)
      const isAbility = ability !== null && view.getPokemonCard(holder) === card
      printLine(`  ${isAbility ? `${formatPokemon(holder)} uses ${ability.name}` : `The effect of ${name} applies`}.`)
    },
    onEnergyChange(pokemon, type, count, source) {
      const energy = `${Math.abs(count)} ${capitalize(type)} Energy`
      if (count > 0 && source < 0) printPlay(view.turnPlayer, `attaches ${energy} to ${formatPokemon(pokemon)}`)
      else if (source < 0) printPlay(view.turnPlayer, `pays ${energy} for a retreat`)
      else printEffect(`${formatPokemon(pokemon)} ${count > 0 ? 'gets' : 'loses'} ${energy}`)
    },
    onSwitch(newActive, reason) {
      const name = getName(view.getPokemonCard(newActive))
      if (reason === 'effect') printEffect(`${formatPokemon(newActive)} moves to the Active Spot`)
      else printPlay(getPokemonOwner(newActive), `${reason === 'retreat' ? 'retreats to' : 'sends in'} ${name}`)
    },
    onAttack: (attacker, card, attackIndex) =>
      printLine(`  ${formatPokemon(attacker)} attacks with ${view.getCard(card).attacks[attackIndex]?.name}.`),
    onCopy: (card, attackIndex) =>
      printEffect(`It copies ${view.getCard(card).attacks[attackIndex]?.name ?? getName(card)}`),
    onDamage: (target, amount, source, cause) =>
      printEffect(
        `${formatPokemon(target)} takes ${amount} damage${formatCause(source, cause)} (${view.getRemainingHp(target)} HP left)`,
      ),
    onHeal: (target, amount) => printEffect(`${formatPokemon(target)} heals ${amount} damage`),
    onConditionChange: (target, condition, isPresent) =>
      printEffect(`${formatPokemon(target)} is ${isPresent ? 'now' : 'no longer'} ${capitalize(condition)}`),
    onCoin: (player, isHeads) => printEffect(`${PLAYER_LABELS[player]} flips ${isHeads ? 'heads' : 'tails'}`),
    onKnockOut: (target) => printEffect(`${formatPokemon(target)} is Knocked Out (points: ${formatScore()})`),
    onGameEnd(outcome) {
      const result = outcome === Outcome.Tie ? 'The game is a tie' : `${PLAYER_LABELS[outcome]} wins`
      printLine(`\n${result} on turn ${view.turn} (points: ${formatScore()})`)
    },
  }
}
