import { isBasicPokemon, type CostType } from '@deck/domain/cards'
import { DECK_SIZE } from '@deck/domain/decks'
import {
  getCardOwner,
  getPokemonOwner,
  Outcome,
  toCardIndex,
  type CardIndex,
  type DamageCause,
  type GameObserver,
  type GameView,
  type PokemonIndex,
} from '@deck/sim'
import { listRoles } from '../cards/card-roles.ts'
import { getAttackKey, type Assist, type AssistKind, type GameRecord } from './game-record.ts'

/** The recorded player. Its card indexes equal its slots, and its Pokémon indexes start at 0. */
const PLAYER = 0
const OPPONENT = 1
const MAX_POKEMON_IN_PLAY = 4
const NONE = -1

const RESULT_BY_OUTCOME = {
  [Outcome.FirstDeckWins]: 'win',
  [Outcome.SecondDeckWins]: 'loss',
  [Outcome.Tie]: 'tie',
} as const

export function createEmptyRecord(): GameRecord {
  return {
    result: 'tie',
    isFirstPlayer: false,
    turnCount: 0,
    openingHandIds: [],
    starterId: '',
    drawTurns: new Map(),
    playTurns: new Map(),
    readyTurns: new Map(),
    damageDealt: new Map(),
    chipDamageTaken: new Map(),
    opponentTrainerPlays: new Map(),
    attacks: [],
    opponentAttacks: [],
    knockOutsTaken: [],
    knockOutsConceded: [],
    assists: [],
  }
}

function setIfAbsent<Value>(map: Map<string, Value>, key: string, value: Value): void {
  if (!map.has(key)) map.set(key, value)
}

function addAmount(totals: Map<string, number>, key: string, amount: number): void {
  totals.set(key, (totals.get(key) ?? 0) + amount)
}

function isOwnCard(card: CardIndex): boolean {
  return card !== NONE && getCardOwner(card) === PLAYER
}

/** Appends a `GameRecord` to `records` for each game that it observes. */
export class GameRecorder implements GameObserver {
  readonly records: GameRecord[] = []
  #view!: GameView
  #record = createEmptyRecord()
  /** By own Pokémon, the assists that it received. They pass on to its evolutions. */
  #receivedAssists = new Map<PokemonIndex, Assist[]>()
  /** By opposing Pokémon, the assists that count once it is knocked out. */
  #pendingAssists = new Map<PokemonIndex, Omit<Assist, 'targetId'>[]>()
  /** The own card whose effect is resolving. */
  #actingCard: CardIndex = NONE
  #forcedSwitch: { pokemon: PokemonIndex; source: CardIndex } | null = null
  /** The own Item or Supporter that raises this turn's damage. */
  #bonusCard: CardIndex = NONE

  onGameStart(view: GameView): void {
    this.#view = view
    this.#record = createEmptyRecord()
  }

  onOpeningHand(player: number, handMask: number): void {
    for (let slot = 0; slot < DECK_SIZE; slot++) {
      if ((handMask & (1 << slot)) === 0) continue
      if (player === PLAYER) this.#record.openingHandIds.push(this.#getCardId(slot))
      this.#recordDraw(toCardIndex(player, slot))
    }
  }

  onTurnStart(_player: number, turn: number): void {
    this.#actingCard = NONE
    this.#forcedSwitch = null
    this.#bonusCard = NONE
    if (turn === 1) this.#record.starterId = this.#getPokemonCardId(this.#view.getActive(PLAYER))
  }

  onTurnEnd(player: number): void {
    if (player !== PLAYER) return
    for (let pokemon = 0; pokemon < MAX_POKEMON_IN_PLAY; pokemon++) this.#recordReadyAttacks(pokemon)
  }

  onDraw(card: CardIndex, source: CardIndex): void {
    this.#recordDraw(card)
    if (isOwnCard(card) && isOwnCard(source)) this.#addAssist('draw', source, card)
  }

  onCardPlayed(card: CardIndex, target: PokemonIndex): void {
    this.#recordPlay(card, target)
    if (!isOwnCard(card)) return
    this.#actingCard = card
    const definition = this.#view.getCard(card)
    if (definition.trainerKind === 'tool') this.#assistPokemon('tool', card, target)
    const isOneTurnEffect = definition.trainerKind === 'item' || definition.trainerKind === 'supporter'
    if (isOneTurnEffect && listRoles(definition).includes('damageBonus')) this.#bonusCard = card
  }

  onCardPutIntoPlay(card: CardIndex, target: PokemonIndex, source: CardIndex): void {
    this.#recordPlay(card, target)
    if (!isOwnCard(card) || !isOwnCard(source)) return
    this.#addAssist(isBasicPokemon(this.#view.getCard(card)) ? 'draw' : 'evolution', source, card)
  }

  onAbility(card: CardIndex): void {
    this.#actingCard = isOwnCard(card) ? card : NONE
  }

  onEnergyChange(pokemon: PokemonIndex, _type: CostType, count: number, source: CardIndex): void {
    if (count > 0) this.#assistPokemon('energy', source, pokemon, count)
  }

  onHeal(target: PokemonIndex, amount: number, source: CardIndex): void {
    this.#assistPokemon('healing', source, target, amount)
  }

  onSwitch(newActive: PokemonIndex, reason: 'retreat' | 'effect' | 'promotion'): void {
    if (reason !== 'effect' || getPokemonOwner(newActive) !== OPPONENT || this.#actingCard === NONE) return
    this.#forcedSwitch = { pokemon: newActive, source: this.#actingCard }
  }

  onAttack(attacker: PokemonIndex, card: CardIndex, attackIndex: number): void {
    const player = getPokemonOwner(attacker)
    const attacks = player === PLAYER ? this.#record.attacks : this.#record.opponentAttacks
    attacks.push({ cardId: this.#getCardId(card), attackIndex, turn: this.#countTurns(player), damage: 0 })
    if (player !== PLAYER) return
    this.#actingCard = card
    // The attack may discard its Energy or end the game before the turn ends.
    this.#recordReadyAttacks(attacker)
  }

  onDamage(target: PokemonIndex, amount: number, source: CardIndex, cause: DamageCause): void {
    const owner = getPokemonOwner(target)
    if (source === NONE || getCardOwner(source) === owner) return
    const sourceId = this.#getCardId(source)
    const { damageDealt, chipDamageTaken, attacks, opponentAttacks } = this.#record
    if (owner === OPPONENT) addAmount(damageDealt, sourceId, amount)
    const attack = (owner === OPPONENT ? attacks : opponentAttacks).at(-1)
    if (attack && (cause === 'attack' || cause === 'attackEffect')) attack.damage += amount

    if (cause === 'attack' && target === this.#view.getActive(owner)) return
    if (owner === OPPONENT) this.#pendingAssists.get(target)?.push({ kind: 'damage', sourceId, amount })
    else addAmount(chipDamageTaken, sourceId, amount)
  }

  onKnockOut(target: PokemonIndex, card: CardIndex, source: CardIndex, points: number): void {
    const owner = getPokemonOwner(target)
    const sourceId = source === NONE || getCardOwner(source) === owner ? null : this.#getCardId(source)
    const knockOuts = owner === PLAYER ? this.#record.knockOutsConceded : this.#record.knockOutsTaken
    knockOuts.push({ cardId: this.#getCardId(card), sourceId, points })
    if (owner === PLAYER || sourceId === null) return

    for (const assist of this.#pendingAssists.get(target) ?? []) {
      this.#record.assists.push({ ...assist, targetId: sourceId })
    }
    if (this.#forcedSwitch?.pokemon === target) this.#addAssist('switch', this.#forcedSwitch.source, source)
    if (this.#bonusCard !== NONE) this.#addAssist('bonus', this.#bonusCard, source)
  }

  onGameEnd(outcome: Outcome): void {
    this.records.push({
      ...this.#record,
      result: RESULT_BY_OUTCOME[outcome],
      isFirstPlayer: this.#view.firstPlayer === PLAYER,
      turnCount: this.#countTurns(PLAYER),
    })
  }

  #getCardId(card: CardIndex): string {
    return this.#view.getCard(card).id
  }

  #getPokemonCardId(pokemon: PokemonIndex): string {
    return this.#getCardId(this.#view.getPokemonCard(pokemon))
  }

  /** Counts the turns that `player` has started. */
  #countTurns(player: number): number {
    const { turn, firstPlayer } = this.#view
    return player === firstPlayer ? Math.ceil(turn / 2) : Math.floor(turn / 2)
  }

  #recordDraw(card: CardIndex): void {
    const { id, type } = this.#view.getCard(card)
    if (isOwnCard(card)) setIfAbsent(this.#record.drawTurns, id, this.#countTurns(PLAYER))
    else if (type === 'trainer') setIfAbsent(this.#record.opponentTrainerPlays, id, false)
  }

  #recordPlay(card: CardIndex, target: PokemonIndex): void {
    const definition = this.#view.getCard(card)
    if (isOwnCard(card)) setIfAbsent(this.#record.playTurns, definition.id, this.#countTurns(PLAYER))
    else if (definition.type === 'trainer') this.#record.opponentTrainerPlays.set(definition.id, true)

    if (definition.evolvesFrom) {
      for (const assist of this.#receivedAssists.get(target) ?? []) assist.targetId = definition.id
    } else if (isBasicPokemon(definition) || definition.trainerKind === 'fossil') {
      // A new Pokémon reuses the index of one that has left play.
      this.#receivedAssists.set(target, [])
      this.#pendingAssists.set(target, [])
    }
  }

  #recordReadyAttacks(pokemon: PokemonIndex): void {
    const card = this.#view.getPokemonCard(pokemon)
    if (card === NONE) return
    const { id, attacks } = this.#view.getCard(card)
    for (let attackIndex = 0; attackIndex < attacks.length; attackIndex++) {
      if (this.#view.countMissingEnergy(pokemon, attackIndex) > 0) continue
      setIfAbsent(this.#record.readyTurns, getAttackKey(id, attackIndex), this.#countTurns(PLAYER))
    }
  }

  #addAssist(kind: AssistKind, source: CardIndex, target: CardIndex, amount = 1): Assist {
    const assist = { kind, sourceId: this.#getCardId(source), targetId: this.#getCardId(target), amount }
    this.#record.assists.push(assist)
    return assist
  }

  #assistPokemon(kind: AssistKind, source: CardIndex, pokemon: PokemonIndex, amount = 1): void {
    if (!isOwnCard(source) || getPokemonOwner(pokemon) !== PLAYER) return
    const assist = this.#addAssist(kind, source, this.#view.getPokemonCard(pokemon), amount)
    this.#receivedAssists.get(pokemon)?.push(assist)
  }
}
