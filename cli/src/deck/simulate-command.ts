import { createGamePool } from '@deck/analysis/pool'
import type { DeckList } from '@deck/domain/decks'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { compileDeck, PLAYER_NAMES, type PlayerName } from '@deck/sim'
import { Command, InvalidArgumentError } from 'commander'
import { clamp } from 'es-toolkit'
import { createIntegerParser, createSeedOption, createThreadsOption } from '../options.ts'
import { readDeckFile } from './read-deck-file.ts'

/** Enough for every thread to load its code and for the JIT compiler to optimise it before the clock starts. */
const WARM_UP_GAMES_PER_THREAD = { random: 4096, standard: 512 }
/** A short run gets a shorter warm-up: at most this many games for each measured one. */
const MAX_WARM_UP_RATIO = 4
const MIN_WARM_UP_GAMES = 128

interface SimulateOptions {
  games: number
  players: [PlayerName, PlayerName]
  threads: number
  seed: number
  json?: boolean
}

export function parsePlayers(text: string): [PlayerName, PlayerName] {
  const [first, second, ...rest] = text.split(',').map((part) => PLAYER_NAMES.find((name) => name === part.trim()))
  if (first && second && rest.length === 0) return [first, second]
  throw new InvalidArgumentError(`Expected two of ${PLAYER_NAMES.join(', ')}, separated by a comma.`)
}

async function simulateGames(decks: [DeckList, DeckList], { games, players, threads, seed }: SimulateOptions) {
  const pool = createGamePool({ threadCount: threads })
  try {
    // `deep` spends its time in the code of `standard`.
    const warmUpPlayer = players.every((name) => name === 'random') ? 'random' : 'standard'
    const warmUpCount =
      threads * clamp(MAX_WARM_UP_RATIO * games, MIN_WARM_UP_GAMES, WARM_UP_GAMES_PER_THREAD[warmUpPlayer])
    await pool.playSeries({
      catalogue: bundledCatalogue,
      series: [{ decks, players: [warmUpPlayer, warmUpPlayer], seed, firstGameIndex: games, gameCount: warmUpCount }],
    })
    const startUsage = process.cpuUsage()
    const startTime = performance.now()
    const [result] = await pool.playSeries({
      catalogue: bundledCatalogue,
      series: [{ decks, players, seed, gameCount: games }],
    })
    const { user, system } = process.cpuUsage(startUsage)
    const { wins, losses, ties, decisionCount } = result!
    const seconds = Math.round(performance.now() - startTime) / 1000
    return { wins, losses, ties, decisions: decisionCount, cpuSeconds: (user + system) / 1e6, seconds }
  } finally {
    await pool.close()
  }
}

export const simulateCommand = new Command('simulate')
  .description('Play games between two decks and print the results of the first')
  .argument('<first>', 'deck list')
  .argument('<second>', 'deck list')
  .option('--games <count>', 'number of games', createIntegerParser(1, 10_000_000), 1000)
  .option('--players <first,second>', `two of ${PLAYER_NAMES.join(', ')}`, parsePlayers, ['standard', 'standard'])
  .addOption(createThreadsOption(1))
  .addOption(createSeedOption())
  .option('--json', 'print JSON')
  .action(async (firstFile: string, secondFile: string, options: SimulateOptions) => {
    const decks: [DeckList, DeckList] = [readDeckFile(firstFile), readDeckFile(secondFile)]
    const unsimulated = [...new Set(decks.flatMap((deck) => compileDeck(deck, bundledCatalogue).unsimulatedCardIds))]
    const result = await simulateGames(decks, options)
    if (options.json) return console.log(JSON.stringify({ ...result, unsimulated }))

    console.log(`${result.wins} wins, ${result.losses} losses and ${result.ties} ties in ${result.seconds} s`)
    for (const cardId of unsimulated) {
      console.log(`Played without its unscripted text: ${bundledCatalogue.findCard(cardId)?.name} ${cardId}`)
    }
  })
