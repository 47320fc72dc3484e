import { calibrateEvidence } from '@deck/analysis/estimator'
import { NO_EVIDENCE, readResults, summarizeResults } from '@deck/analysis/evidence'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { Command } from 'commander'
import { createCachedSimulation } from '../backtest/game-cache.ts'
import { createThreadsOption } from '../options.ts'
import { runWithGamePool } from '../run-with-game-pool.ts'
import { writeDataFile } from './write-data-file.ts'

const CALIBRATION_GAME_COUNT = 24_000

async function readTotals(directory: string) {
  return summarizeResults(await readResults(directory))
}

export const evidenceCommand = new Command('evidence')
  .description('Write data/evidence.json')
  .argument('<current>', "directory with the current format's archetype totals")
  .argument('[earlier...]', 'directories with the totals of earlier formats, newest first')
  .addOption(createThreadsOption())
  .action(async (currentDirectory: string, earlierDirectories: string[], { threads }: { threads: number }) => {
    const formats = {
      current: await readTotals(currentDirectory),
      earlier: await Promise.all(earlierDirectories.map(readTotals)),
    }
    const calibration = await runWithGamePool((pool) => {
      const { play, catalogue } = createCachedSimulation(pool, bundledCatalogue)
      return calibrateEvidence(play, { ...NO_EVIDENCE, ...formats }, catalogue, CALIBRATION_GAME_COUNT)
    }, threads)
    await writeDataFile('evidence.json', { ...formats, calibration })
  })
