import { writeFile } from 'node:fs/promises'
import { fitWeights, prepareTraining } from '@deck/analysis/backtest'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { Command } from 'commander'
import { createCachedSimulation } from '../backtest/game-cache.ts'
import { readFormats } from '../backtest/read-formats.ts'
import { createThreadsOption } from '../options.ts'
import { runWithGamePool } from '../run-with-game-pool.ts'

const ANALYSIS_DIRECTORY = new URL('../../../analysis/src/', import.meta.url)
const SIGNIFICANT_DIGIT_COUNT = 4
const MIN_FORMAT_COUNT = 3

async function writeWeights(filePath: string, weights: object, indent?: number): Promise<void> {
  const roundNumber = (_key: string, value: unknown) =>
    typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)) : value
  await writeFile(new URL(filePath, ANALYSIS_DIRECTORY), `${JSON.stringify(weights, roundNumber, indent)}\n`)
}

export const estimatorCommand = new Command('estimator')
  .description("Fit the estimator's general weights, and the held-out weights of the backtest")
  .argument('<directory>', 'directory with one subdirectory of tournament results for each format')
  .addOption(createThreadsOption())
  .action(async (directory: string, { threads }: { threads: number }) => {
    const formats = await readFormats(directory)
    const scorableNames = formats.filter(({ results }) => results.matches.length > 0).map(({ name }) => name)
    if (scorableNames.length < MIN_FORMAT_COUNT) {
      throw new Error(`${directory} has fewer than ${MIN_FORMAT_COUNT} formats with single matches`)
    }
    const training = await runWithGamePool(
      (pool) => prepareTraining(createCachedSimulation(pool, bundledCatalogue), formats),
      threads,
    )
    const heldOutWeights = scorableNames.map((name) => [
      name,
      fitWeights(training.filter((format) => format.name !== name)),
    ])
    await writeWeights('estimator/weights.json', fitWeights(training), 2)
    await writeWeights('backtest/held-out-weights.json', Object.fromEntries(heldOutWeights))
  })
