import { backtestFormat } from '@deck/analysis/backtest'
import { GAMES_PER_PAIR } from '@deck/analysis/estimator'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { Command } from 'commander'
import { createCachedSimulation } from './backtest/game-cache.ts'
import { readFormats } from './backtest/read-formats.ts'
import { summarizeScores, type ScoredFormat } from './backtest/summarize-scores.ts'
import { createIntegerParser, createThreadsOption } from './options.ts'
import { runProgram } from './run-program.ts'
import { runWithGamePool } from './run-with-game-pool.ts'

const DEFAULT_GAMES_PER_SAMPLED_MATCH = 12

interface BacktestOptions {
  formats?: string[]
  games: number
  matchGames: number
  threads: number
  json?: boolean
}

const parseGameCount = createIntegerParser(0, 100_000)

const program = new Command('backtest')
  .description('Score the estimator and the baselines on real tournament results')
  .argument('<directory>', 'a format with lists.jsonl.gz and matches.jsonl.gz, or a directory of formats')
  .option('--formats <names>', 'comma-separated formats (default: all with single matches)', (names) =>
    names.split(','),
  )
  .option('--games <count>', 'simulated games for each matchup and swap pair', parseGameCount, GAMES_PER_PAIR)
  .option(
    '--match-games <count>',
    'simulated games for each sampled match',
    parseGameCount,
    DEFAULT_GAMES_PER_SAMPLED_MATCH,
  )
  .addOption(createThreadsOption())
  .option('--json', 'print JSON')
  .action(async (directory: string, options: BacktestOptions) => {
    const formats = (await readFormats(directory, options.formats)).filter(({ results }) => results.matches.length > 0)
    if (formats.length === 0) throw new Error(`${directory} has no format with single matches`)

    const budget = { gamesPerPair: options.games, gamesPerSampledMatch: options.matchGames }
    const scoredFormats: ScoredFormat[] = []
    await runWithGamePool(async (pool) => {
      const simulation = createCachedSimulation(pool, bundledCatalogue)
      for (const format of formats) {
        console.error(`Scoring ${format.name}`)
        scoredFormats.push({ name: format.name, scores: await backtestFormat(simulation, format, budget) })
      }
    }, options.threads)

    if (options.json) console.log(JSON.stringify(summarizeScores(scoredFormats)))
    else console.table(summarizeScores(scoredFormats))
  })

await runProgram(program)
