import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { compileDeck, createMatch, PLAYER_NAMES, type PlayerName } from '@deck/sim'
import { Command } from 'commander'
import { createIntegerParser, createSeedOption } from '../options.ts'
import { createNarrator } from './narrator.ts'
import { readDeckFile } from './read-deck-file.ts'
import { parsePlayers } from './simulate-command.ts'

interface ReplayOptions {
  players: [PlayerName, PlayerName]
  seed: number
  game: number
}

const compileDeckFile = (path: string) => compileDeck(readDeckFile(path), bundledCatalogue)

export const replayCommand = new Command('replay')
  .description('Print one game of `simulate` turn by turn, with both hands and boards')
  .argument('<first>', 'deck list of player A')
  .argument('<second>', 'deck list of player B')
  .option('--players <first,second>', `two of ${PLAYER_NAMES.join(', ')}`, parsePlayers, ['standard', 'standard'])
  .addOption(createSeedOption())
  .option('--game <index>', 'index of the game; A goes first in even ones', createIntegerParser(0, 2 ** 31 - 1), 0)
  .action((firstFile: string, secondFile: string, { players, seed, game }: ReplayOptions) => {
    const match = createMatch([compileDeckFile(firstFile), compileDeckFile(secondFile)], players)
    const lines: string[] = []
    const narrator = createNarrator((line) => lines.push(line))
    match.playGame(seed, game, narrator)
    console.log(lines.join('\n'))
  })
