import { ActionList } from './engine/actions.ts'
import { applyAction } from './engine/apply-action.ts'
import type { CompiledDeck } from './engine/compiled-card.ts'
import { createGameView } from './engine/game-view.ts'
import { listActions } from './engine/list-actions.ts'
import { Outcome, type GameObserver, type GameView } from './engine/observer.ts'
import { hashSeed } from './engine/random.ts'
import { startGame } from './engine/rules/set-up.ts'
import { createCardTable } from './engine/state/card-table.ts'
import { Phase } from './engine/state/flags.ts'
import { Game } from './engine/state/game.ts'
import { createPlayer, type Player, type PlayerName } from './players/index.ts'

type Pair<Element> = readonly [Element, Element]

/** Two decks and their players. It holds all the memory that their games need. */
export class Match {
  /** Choices among two or more actions, over all games so far. */
  decisionCount = 0
  private readonly game: Game
  private readonly view: GameView
  private readonly players: Pair<Player>
  private readonly actions = new ActionList()

  constructor(decks: Pair<CompiledDeck>, playerNames: Pair<PlayerName>) {
    const table = createCardTable(decks)
    this.game = new Game(table)
    this.view = createGameView(this.game)
    this.players = [createPlayer(playerNames[0], table), createPlayer(playerNames[1], table)]
  }

  /** The outcome depends only on `seed` and `gameIndex`. The first deck goes first when `gameIndex` is even. */
  playGame(seed: number, gameIndex: number, observer?: GameObserver): Outcome {
    const { game, players, actions } = this
    const gameSeed = hashSeed(hashSeed(seed, 0), gameIndex)
    startGame(game, hashSeed(gameSeed, 0), gameIndex & 1)
    game.observer = observer
    observer?.onGameStart?.(this.view)
    for (let player = 0; player < 2; player++) {
      players[player]!.startGame(hashSeed(gameSeed, 1 + player))
      observer?.onOpeningHand?.(player, game.getHand(player))
    }

    while (game.phase !== Phase.Over) {
      listActions(game, actions)
      if (actions.count > 1) this.decisionCount++
      applyAction(game, actions.count > 1 ? players[game.decidingPlayer]!.chooseAction(game, actions) : actions.get(0))
    }
    return game.outcome
  }
}

export function createMatch(decks: Pair<CompiledDeck>, playerNames: Pair<PlayerName>): Match {
  return new Match(decks, playerNames)
}

export interface GameSeries {
  decks: Pair<CompiledDeck>
  players: Pair<PlayerName>
  seed: number
  firstGameIndex?: number
  gameCount: number
  observer?: GameObserver
}

/** Counted for the first deck. */
export interface SeriesResult {
  wins: number
  losses: number
  ties: number
  decisions: number
}

export function playGames({ decks, players, seed, firstGameIndex = 0, gameCount, observer }: GameSeries): SeriesResult {
  const match = createMatch(decks, players)
  let wins = 0
  let losses = 0
  for (let index = 0; index < gameCount; index++) {
    const outcome = match.playGame(seed, firstGameIndex + index, observer)
    if (outcome === Outcome.FirstDeckWins) wins++
    else if (outcome === Outcome.SecondDeckWins) losses++
  }
  return { wins, losses, ties: gameCount - wins - losses, decisions: match.decisionCount }
}
