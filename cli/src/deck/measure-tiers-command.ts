import path from 'node:path'
import { measureTiers, type TierOutcome } from '@deck/analysis/archetypes'
import { readResults } from '@deck/analysis/evidence'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { Command } from 'commander'
import { createIntegerParser } from '../options.ts'
import { runWithGamePool } from '../run-with-game-pool.ts'

function formatOutcomes(outcomes: TierOutcome[]) {
  const joinColumn = (key: Exclude<keyof TierOutcome, 'tier'>, digitCount: number) =>
    outcomes.map((outcome) => outcome[key].toFixed(digitCount)).join(' / ')
  return {
    'archetypes S / A / B': joinColumn('archetypeCount', 0),
    'by cards': joinColumn('byCards', 1),
    'by label': joinColumn('byLabel', 1),
    'usual lists only': joinColumn('byList', 1),
  }
}

export const measureTiersCommand = new Command('measure-tiers')
  .description("Rank each format's first days, and print each tier's later win rate")
  .argument('<directories...>', 'one directory with lists.jsonl.gz and matches.jsonl.gz for each format')
  .option('--days <count>', 'days that the ranking may use', createIntegerParser(1, 60), 7)
  .action((directories: string[], { days }: { days: number }) =>
    runWithGamePool(async (gamePool) => {
      const rows: Record<string, object> = {}
      for (const directory of directories) {
        const outcomes = await measureTiers(await readResults(directory), days, {
          catalogue: bundledCatalogue,
          gamePool,
        })
        rows[path.basename(directory)] = formatOutcomes(outcomes)
      }
      console.table(rows)
    }),
  )
