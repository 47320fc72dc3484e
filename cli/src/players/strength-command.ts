import { countOutcomes, type Series } from '@deck/analysis/pool'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { PLAYER_NAMES, type PlayerName } from '@deck/sim'
import { Command } from 'commander'
import { round } from 'es-toolkit'
import { parsePlayers } from '../deck/simulate-command.ts'
import { createIntegerParser, createThreadsOption } from '../options.ts'
import { runWithGamePool } from '../run-with-game-pool.ts'
import { readArchetypeLists } from './read-archetype-lists.ts'

interface StrengthOptions {
  players: [PlayerName, PlayerName]
  lists: number
  games: number
  threads: number
}

export const strengthCommand = new Command('strength')
  .description('Play mirror matches between two players and print the results of the first')
  .argument('<directories...>', 'formats whose lists are played')
  .option('--players <first,second>', `two of ${PLAYER_NAMES.join(', ')}`, parsePlayers, ['standard', 'random'])
  .option('--lists <count>', 'archetypes of each format, the most common first', createIntegerParser(1, 10_000), 25)
  .option('--games <count>', 'games with each list', createIntegerParser(1, 1_000_000), 100)
  .addOption(createThreadsOption(1))
  .action(async (directories: string[], { players, lists, games, threads }: StrengthOptions) => {
    const formats = await Promise.all(directories.map(readArchetypeLists))
    const decks = formats.flatMap((archetypes) => archetypes.slice(0, lists).map(([deck]) => deck!))
    const series = decks.map((deck, seed): Series => ({ decks: [deck, deck], players, seed, gameCount: games }))
    const startUsage = process.cpuUsage()
    const results = await runWithGamePool((pool) => pool.playSeries({ catalogue: bundledCatalogue, series }), threads)
    const { user, system } = process.cpuUsage(startUsage)
    const { wins, losses, ties } = countOutcomes(results.flatMap(({ outcomes }) => outcomes))
    const score = round((100 * (wins + ties / 2)) / (decks.length * games), 2)
    console.log(JSON.stringify({ lists: decks.length, wins, losses, ties, score, cpuSeconds: (user + system) / 1e6 }))
  })
