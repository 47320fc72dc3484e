import { createSimulationEngine, DEFAULT_SEED, warmUpThreads } from '@deck/analysis'
import { createGamePool } from '@deck/analysis/pool'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { bundledEvidence } from '@deck/server/bundled/evidence'
import { bundledMeta } from '@deck/server/bundled/meta'
import { presentReport } from '@deck/server/features/analyses/present-analysis'
import { validateReport } from '@deck/server/features/analyses/validate-report'
import { Command } from 'commander'
import { createSeedOption, createThreadsOption } from '../options.ts'
import { formatAnalysis } from './format-analysis.ts'
import { presentResult } from './present-result.ts'
import { readDeckFile } from './read-deck-file.ts'

interface AnalyseOptions {
  json?: boolean
  seed: number
  threads: number
}

function toSeconds(milliseconds: number): number {
  return Math.round(milliseconds) / 1000
}

export const analyseCommand = new Command('analyse')
  .description('Print the Pro analysis of a deck')
  .argument('<file>', 'deck list')
  .option('--json', 'print JSON')
  .addOption(createSeedOption(DEFAULT_SEED))
  .addOption(createThreadsOption())
  .action(async (file: string, { json, seed, threads }: AnalyseOptions) => {
    const deck = readDeckFile(file)
    const data = { catalogue: bundledCatalogue, meta: bundledMeta, evidence: bundledEvidence }
    const pool = createGamePool({ threadCount: threads })
    try {
      const engine = createSimulationEngine(pool)
      await Promise.all([warmUpThreads(pool, data), engine.prepare(data)])
      const startTime = performance.now()
      const report = validateReport(await engine.analyse({ ...data, deck, seed }), deck, data.catalogue)
      const timing = { seconds: toSeconds(performance.now() - startTime), startupSeconds: toSeconds(startTime) }

      const result = presentResult(presentReport(report, 'pro', data.catalogue))
      console.log(json ? JSON.stringify({ ...result, ...timing }) : formatAnalysis(report, data.catalogue))
    } finally {
      await pool.close()
    }
  })
