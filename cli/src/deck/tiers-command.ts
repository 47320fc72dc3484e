import { buildTierList } from '@deck/analysis/archetypes'
import { readResults } from '@deck/analysis/evidence'
import type { Archetype } from '@deck/domain/meta'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { bundledMeta } from '@deck/server/bundled/meta'
import { Command } from 'commander'
import { runWithGamePool } from '../run-with-game-pool.ts'

async function rankEvidence(directory: string): Promise<Archetype[]> {
  const results = await readResults(directory)
  const tierList = await runWithGamePool((gamePool) =>
    buildTierList({ results, catalogue: bundledCatalogue, gamePool }),
  )
  if (tierList.isEarly) console.error('The format is early, so the tiers also rest on simulated games.')
  return tierList.archetypes
}

function convertToJson({ id, strategy, updatedAt, decklist, energyTypes, ...archetype }: Archetype) {
  return { ...archetype, cards: decklist.map(({ cardId, count }) => [cardId, count]), energy: energyTypes }
}

function formatArchetype({ tier, name, winRate, range: [low, high], matchCount, share }: Archetype): string {
  const record = `${winRate.toFixed(1)}% (${low.toFixed(1)} to ${high.toFixed(1)})`
  return `${tier}  ${name.padEnd(44)} ${record}  ${String(matchCount).padStart(6)} matches  ${share.toFixed(1).padStart(4)}% of decks`
}

export const tiersCommand = new Command('tiers')
  .description('Print the tier list')
  .option('--evidence <directory>', 'rank lists.jsonl.gz and matches.jsonl.gz instead of the bundled results')
  .option('--json', 'print JSON')
  .action(async ({ evidence, json }: { evidence?: string; json?: boolean }) => {
    const archetypes = evidence === undefined ? bundledMeta.archetypes : await rankEvidence(evidence)
    console.log(json ? JSON.stringify(archetypes.map(convertToJson)) : archetypes.map(formatArchetype).join('\n'))
  })
