import { text } from 'node:stream/consumers'
import { preparePairPredictor } from '@deck/analysis/estimator'
import { NO_EVIDENCE, readResults, type Evidence } from '@deck/analysis/evidence'
import { bundledCatalogue as catalogue } from '@deck/server/bundled/catalogue'
import { bundledEvidence } from '@deck/server/bundled/evidence'
import { Command } from 'commander'
import { createIntegerParser, createThreadsOption } from '../options.ts'
import { runWithGamePool } from '../run-with-game-pool.ts'
import { formatPrediction, parsePairs } from './prediction-lines.ts'

const PROGRESS_GAME_COUNT = 50_000

interface PredictOptions {
  /** False for `--no-evidence`. */
  evidence?: string | false
  games?: number
  threads: number
}

async function loadEvidence(directory: PredictOptions['evidence']): Promise<Evidence> {
  if (directory === undefined) return bundledEvidence
  return directory === false ? NO_EVIDENCE : { version: directory, current: await readResults(directory), earlier: [] }
}

function createProgressReporter(): (gameCount: number) => void {
  let totalGameCount = 0
  return (gameCount) => {
    totalGameCount += gameCount
    if (totalGameCount % PROGRESS_GAME_COUNT < gameCount) console.error(`Played ${totalGameCount} games`)
  }
}

export const predictCommand = new Command('predict')
  .description(
    "Read {a: {cards, energy}, b: {cards, energy}} from each input line, and print a's chance of winning a match",
  )
  .option('--evidence <directory>', 'use lists.jsonl.gz and matches.jsonl.gz instead of the bundled results')
  .option('--no-evidence', 'use no tournament results')
  .option(
    '--games <count>',
    'simulated games for each line (default: more for a shorter input)',
    createIntegerParser(0, 100_000),
  )
  .addOption(createThreadsOption())
  .action(async (options: PredictOptions) => {
    const evidence = await loadEvidence(options.evidence)
    const pairs = parsePairs(await text(process.stdin), catalogue)
    const onGamesPlayed = createProgressReporter()
    const estimates = await runWithGamePool(async (pool) => {
      const predictPairs = await preparePairPredictor({
        catalogue,
        evidence,
        play: (series) => pool.playSeries({ catalogue, series, onGamesPlayed }),
      })
      return predictPairs(pairs, options.games)
    }, options.threads)
    for (const estimate of estimates) console.log(formatPrediction(estimate))
  })
