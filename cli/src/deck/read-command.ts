import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { Command } from 'commander'
import { presentReading } from './present-reading.ts'
import { parseDeckFile } from './read-deck-file.ts'

export const readCommand = new Command('read')
  .description('Print the cards, energy and problems of a deck as JSON')
  .argument('<file>', 'text list, game code or v1: payload')
  .action((file: string) => {
    console.log(JSON.stringify(presentReading(parseDeckFile(file, bundledCatalogue), bundledCatalogue)))
  })
