import {
  DECK_SIZE,
  MAX_COPIES_PER_NAME,
  MAX_DECKS_PER_USER,
  MAX_ENERGY_TYPES,
  type DeckProblem,
} from '@deck/domain/decks'
import { useTranslation } from 'react-i18next'
import { useCardName } from '../../i18n/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import { DeckLimitError } from './store/deck-store.ts'

export function useDeckProblemMessage(): (problem: DeckProblem) => string {
  const { t } = useTranslation('decks')
  const { cards } = useCatalogue()
  const getCardName = useCardName()

  return (problem) => {
    switch (problem.code) {
      case 'unknown_card':
        return t('problems.unknownCard', { cardId: problem.cardId, setCode: problem.setCode })
      case 'wrong_card_count':
        return t(problem.cardCount < DECK_SIZE ? 'problems.tooFewCards' : 'problems.tooManyCards', {
          deckSize: DECK_SIZE,
          difference: Math.abs(DECK_SIZE - problem.cardCount),
        })
      case 'too_many_copies': {
        const card = cards.find(({ name }) => name === problem.name)
        return t('problems.tooManyCopies', {
          limit: MAX_COPIES_PER_NAME,
          name: card ? getCardName(card) : problem.name,
        })
      }
      case 'no_basic_pokemon':
        return t('problems.noBasicPokemon')
      case 'wrong_energy_count':
        return t('problems.wrongEnergyCount', { limit: MAX_ENERGY_TYPES })
    }
  }
}

/** For a rejection of `createDeck` or `saveDeck`. */
export function useSaveErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('decks')
  return (error) =>
    error instanceof DeckLimitError ? t('refusals.deck_limit_reached', { limit: MAX_DECKS_PER_USER }) : t('saveFailed')
}
