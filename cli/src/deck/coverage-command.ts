import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { isCardSimulated } from '@deck/sim'
import { Command } from 'commander'

export const coverageCommand = new Command('coverage')
  .description('Count the playable cards whose whole text is simulated')
  .option('--json', 'print JSON')
  .action((options: { json?: boolean }) => {
    const { cards } = bundledCatalogue
    const missingCards = cards.filter((card) => !isCardSimulated(card))
    const simulated = cards.length - missingCards.length
    if (options.json) {
      return console.log(JSON.stringify({ cards: cards.length, simulated, missing: missingCards.map(({ id }) => id) }))
    }
    console.log(`${simulated} of ${cards.length} cards are simulated`)
    for (const { name, id } of missingCards) console.log(`Not simulated: ${name} ${id}`)
  })
