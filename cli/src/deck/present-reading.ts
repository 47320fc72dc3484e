import { getNewestExpansion, type Catalogue } from '@deck/domain/cards'
import { DECK_SIZE, findCardProblems } from '@deck/domain/decks'
import {
  countStatedCards,
  hasInvalidEnergy,
  isPaperSetCode,
  suggestCards,
  type DeckReading,
  type UnresolvedEntry,
} from '@deck/domain/exchange'

export function describeUnresolvedEntry(entry: UnresolvedEntry, catalogue: Catalogue): string {
  switch (entry.reason) {
    case 'unknown_name':
      return `No card is named "${entry.text}"`
    case 'unknown_set':
    case 'unknown_number':
      return isPaperSetCode(entry.setCode)
        ? `"${entry.text}" is not a Pokémon TCG Pocket card: ${entry.setCode} looks like a set of the paper game`
        : `Unknown card "${entry.text}": update expansion ${entry.setCode}`
    case 'unknown_card':
      return `Unknown card number ${entry.text}: update to an expansion after ${getNewestExpansion(catalogue)?.code}`
    case 'name_id_conflict':
      return `"${entry.text}" names two cards: ${entry.cardId} is ${catalogue.findCard(entry.cardId)?.name}`
  }
}

/** Lists only the rules that the deck breaks however its ambiguous and unresolved lines are settled. */
function listProblems(reading: DeckReading, catalogue: Catalogue): string[] {
  const { format, cards, ambiguous, unresolved } = reading
  // The candidates of one entry share their name and stage, so any of them serves for these rules.
  const ambiguousCards = ambiguous.map(({ candidates: [cardId = ''], count }) => ({ cardId, count }))
  const ruleCodes = findCardProblems([...cards, ...ambiguousCards], catalogue).map(({ code }) => code)
  const conditionsByProblem = {
    'bad-energy': hasInvalidEnergy(reading),
    'not-20-cards': countStatedCards(reading) !== DECK_SIZE,
    'more-than-2-of-a-name': ruleCodes.includes('too_many_copies'),
    'no-basic-pokemon': ruleCodes.includes('no_basic_pokemon') && unresolved.length === 0,
    'unknown-card': format !== 'text_list' && unresolved.length > 0,
  }
  return Object.entries(conditionsByProblem).flatMap(([problem, isPresent]) => (isPresent ? problem : []))
}

/** Returns the output of `deck read`. */
export function presentReading(reading: DeckReading, catalogue: Catalogue) {
  return {
    format: reading.format.replaceAll('_', '-'),
    name: reading.name,
    cards: reading.cards.map(({ cardId, count }): [string, number] => [cardId, count]),
    energy: reading.energyTypes,
    ambiguous: reading.ambiguous,
    unresolved: reading.unresolved.map((entry, index) => ({
      text: entry.text,
      count: entry.count,
      reason: entry.reason.replaceAll('_', '-'),
      message: describeUnresolvedEntry(entry, catalogue),
      // Each search takes milliseconds, and a file can have thousands of lines.
      suggestions: index < DECK_SIZE ? suggestCards(entry, catalogue).flat() : [],
    })),
    ignoredLines: reading.ignoredLines,
    total: countStatedCards(reading),
    problems: listProblems(reading, catalogue),
  }
}
