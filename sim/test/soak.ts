// Plays checked games over the whole catalogue, and lists the texts that never took effect.
import { parseArgs } from 'node:util'
import { createCardTable } from '../src/engine/state/card-table.ts'
import { compileDeck } from '../src/index.ts'
import { catalogue } from './support/catalogue.ts'
import { createCheckedMatch } from './support/random-games.ts'
import { createRandomList } from './support/random-lists.ts'

const PROGRESS_INTERVAL = 20_000

const { values: options } = parseArgs({
  options: {
    games: { type: 'string', default: '1000000' },
    'games-per-pair': { type: 'string', default: '40' },
    player: { type: 'string', default: 'random' },
  },
})
const gameCount = Number(options.games)
const gamesPerPair = Number(options['games-per-pair'])

const unusedKeys = new Set(
  catalogue.cards.flatMap(({ id, attacks }) => [id, ...attacks.map(({ name }) => `${id} ${name}`)]),
)

function createUsageObserver(decks) {
  const definitions = createCardTable(decks).cards.map((card) => card.definition)
  const markPlayed = (card) => unusedKeys.delete(definitions[card].id)
  return {
    onCardPlayed: markPlayed,
    onCardPutIntoPlay: markPlayed,
    onAttack: (_attacker, card, index) =>
      unusedKeys.delete(`${definitions[card].id} ${definitions[card].attacks[index].name}`),
  }
}

let failureCount = 0
for (let pairIndex = 0; pairIndex * gamesPerPair < gameCount; pairIndex++) {
  const featuredCard = catalogue.cards[pairIndex % catalogue.cards.length]
  const lists = [createRandomList(2 * pairIndex, featuredCard), createRandomList(2 * pairIndex + 1)]
  const decks = lists.map((list) => compileDeck(list, catalogue))
  const playGame = createCheckedMatch(decks, options.player, { observer: createUsageObserver(decks) })
  for (let seed = pairIndex * gamesPerPair; seed < Math.min(gameCount, (pairIndex + 1) * gamesPerPair); seed++) {
    if (seed > 0 && seed % PROGRESS_INTERVAL === 0) console.error(`${seed} games so far`)
    try {
      playGame(seed)
    } catch (error) {
      failureCount++
      console.error(`seed ${seed}: ${error.message} in ${JSON.stringify(lists)}`)
    }
  }
}
console.log(`${gameCount} games, ${failureCount} failures`)
console.log(`Cards never played and attacks never used: ${[...unusedKeys].join(', ') || 'none'}`)
process.exitCode = failureCount === 0 ? 0 : 1
