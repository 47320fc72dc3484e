import type { Card, CostType } from '@deck/domain/cards'
import type { SpecialCondition } from '../language/index.ts'

/**
 * A physical card: `player * 32 + slot`. Player 0 holds the first deck. Slots 0 to 19 follow the order of the list's
 * entries, one per copy. Higher slots hold cards from outside the deck.
 */
export type CardIndex = number

/** A Pokémon in play: `player * 4 + n`. It keeps its index when it switches or evolves. */
export type PokemonIndex = number

export const Outcome = { FirstDeckWins: 0, SecondDeckWins: 1, Tie: 2 } as const
export type Outcome = (typeof Outcome)[keyof typeof Outcome]

export type DamageCause = 'attack' | 'attackEffect' | 'ability' | 'trainer' | 'poison' | 'burn'

/** A live, read-only view of the whole game, hidden cards included. Players never receive it. */
export interface GameView {
  /** 0 during set-up, then 1 to 30, counting the turns of both players. */
  readonly turn: number
  readonly firstPlayer: number
  readonly turnPlayer: number
  getCard(card: CardIndex): Card
  getPoints(player: number): number
  /** Bit `slot` is set for each card in the zone. */
  getHandMask(player: number): number
  getDeckMask(player: number): number
  /** Returns -1 when no Stadium is in play. */
  getStadium(): CardIndex
  /** Returns -1 while the Active Spot is empty. */
  getActive(player: number): PokemonIndex
  /** Returns the top card of the Pokémon, or -1 when `pokemon` is not in play. */
  getPokemonCard(pokemon: PokemonIndex): CardIndex
  getDamage(pokemon: PokemonIndex): number
  getRemainingHp(pokemon: PokemonIndex): number
  /** Counts the attached Energy of `type`, or of all types. */
  countEnergy(pokemon: PokemonIndex, type?: CostType): number
  getToolMask(pokemon: PokemonIndex): number
  hasCondition(pokemon: PokemonIndex, condition: SpecialCondition): boolean
  /** Counts the Energy that `pokemon` lacks for the attack at `attackIndex` of its top card. */
  countMissingEnergy(pokemon: PokemonIndex, attackIndex: number): number
}

/** Receives the events of the real game, never those of a player's look-ahead. A play is reported before its effects. */
export interface GameObserver {
  /** `view` stays valid until the game ends. */
  onGameStart?(view: GameView): void
  onOpeningHand?(player: number, handMask: number): void
  /** Called before the turn's draw. */
  onTurnStart?(player: number, turn: number): void
  /** Called after the attack or pass, before end-of-turn effects and Checkup. */
  onTurnEnd?(player: number, turn: number): void
  /** A card enters a hand by a draw or a search. `source` is the card whose effect moved it, or -1 for the turn's draw. */
  onDraw?(card: CardIndex, source: CardIndex): void
  /** An effect moves `card` to a deck or a discard pile, or from play to a hand. */
  onCardMoved?(card: CardIndex, destination: 'hand' | 'deck' | 'discard', source: CardIndex): void
  /** A card is played from the hand. `target` is the Pokémon that it becomes, evolves or is attached to, or -1. */
  onCardPlayed?(card: CardIndex, target: PokemonIndex): void
  /** The effect of `source` puts `card` onto the Bench or evolves `target` into it. */
  onCardPutIntoPlay?(card: CardIndex, target: PokemonIndex, source: CardIndex): void
  /** An Ability, Tool or Stadium is used or triggered. */
  onAbility?(card: CardIndex, holder: PokemonIndex): void
  /** `count` is negative when Energy is removed. `source` is -1 for the turn's attachment and for a retreat. */
  onEnergyChange?(pokemon: PokemonIndex, type: CostType, count: number, source: CardIndex): void
  onSwitch?(newActive: PokemonIndex, reason: 'retreat' | 'effect' | 'promotion'): void
  /** `attackIndex` indexes the attacks of `card`. */
  onAttack?(attacker: PokemonIndex, card: CardIndex, attackIndex: number): void
  /** The running effect continues as an attack of `card` or, if `attackIndex` is -1, as the Supporter `card`. */
  onCopy?(card: CardIndex, attackIndex: number): void
  /** For Poison and Burn, `source` is the card that inflicted the condition. */
  onDamage?(target: PokemonIndex, amount: number, source: CardIndex, cause: DamageCause): void
  onHeal?(target: PokemonIndex, amount: number, source: CardIndex): void
  onConditionChange?(target: PokemonIndex, condition: SpecialCondition, isPresent: boolean): void
  onCoin?(player: number, isHeads: boolean): void
  /** Called while `target` is still in play. `source` is the card that damaged it last, or -1. */
  onKnockOut?(target: PokemonIndex, card: CardIndex, source: CardIndex, points: number): void
  onGameEnd?(outcome: Outcome): void
}
