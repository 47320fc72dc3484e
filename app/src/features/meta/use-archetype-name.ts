import { joinTitleNames, splitTitleName } from '@deck/domain/meta'
import { useCardName } from '../../i18n/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'

/**
 * Returns a function that translates an archetype's English name card by card. It takes the name alone because a
 * stored analysis can name an archetype that has left the tier list.
 */
export function useArchetypeName(): (englishName: string) => string {
  const { cards } = useCatalogue()
  const getCardName = useCardName()

  function translateCardName(name: string): string {
    const card = cards.find((candidate) => candidate.name === name)
    return card ? getCardName(card) : name
  }
  return (englishName) => joinTitleNames(splitTitleName(englishName).map(translateCardName))
}
