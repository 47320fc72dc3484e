import { useCardName } from '../../i18n/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'

/** Returns a function from a printing id to its card's name, or to the id when the catalogue lacks it. */
export function usePrintingName(): (printingId: string) => string {
  const catalogue = useCatalogue()
  const getCardName = useCardName()
  return (printingId) => {
    const card = catalogue.findCard(printingId)
    return card ? getCardName(card) : printingId
  }
}
