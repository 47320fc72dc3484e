import { readFile, writeFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { compileDeck, type CompiledDeck } from '@deck/sim'
import { createEmptyWeights, fitWeights, type NetworkWeights } from '@deck/sim/fitting'
import { Command } from 'commander'
import { createIntegerParser, createSeedOption } from '../options.ts'
import { readArchetypeLists } from './read-archetype-lists.ts'

const WEIGHTS_PATH = fileURLToPath(new URL('../../../sim/src/players/evaluation/weights.json', import.meta.url))

const COMMON_ARCHETYPE_COUNT = 20

interface FitOptions {
  rounds: number
  games: number
  seed: number
  weights: string
  fresh?: boolean
}

/** Returns two groups of decks: the common archetypes, and a sample of all archetypes. */
async function readDeckGroups(directory: string): Promise<CompiledDeck[][]> {
  const archetypes = await readArchetypeLists(directory)
  const commonLists = archetypes.slice(0, COMMON_ARCHETYPE_COUNT).flatMap((lists) => lists.slice(0, 3))
  return [commonLists, archetypes.flat()].map((lists) => lists.map((list) => compileDeck(list, bundledCatalogue)))
}

/** One array on each line. */
function serializeWeights(weights: NetworkWeights): string {
  return `${JSON.stringify(weights).replaceAll('],', '],\n')}\n`
}

export const fitCommand = new Command('fit')
  .description('Fit the evaluation by self-play. Reads only the lists of each format, not its results.')
  .argument('<directories...>', 'formats whose lists are played')
  .option('--rounds <count>', 'rounds of play and learning', createIntegerParser(1, 100_000), 1000)
  .option('--games <count>', 'games in each round', createIntegerParser(1, 10_000), 500)
  .addOption(createSeedOption())
  .option('--weights <file>', 'file to continue from and to overwrite', WEIGHTS_PATH)
  .option('--fresh', 'start from random weights')
  .action(async (directories: string[], options: FitOptions) => {
    const initialWeights = options.fresh
      ? createEmptyWeights()
      : (JSON.parse(await readFile(options.weights, 'utf8')) as NetworkWeights)
    const rounds = fitWeights({
      deckGroups: (await Promise.all(directories.map(readDeckGroups))).flat(),
      initialWeights,
      roundCount: options.rounds,
      gamesPerRound: options.games,
      seed: options.seed,
    })
    let roundCount = 0
    for (const round of rounds) {
      await writeFile(options.weights, serializeWeights(round.weights))
      console.error(`round ${++roundCount} of ${options.rounds}: squared error ${round.meanSquaredError.toFixed(5)}`)
    }
  })
