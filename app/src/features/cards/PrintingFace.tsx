import { CardFace, type CardFaceProps } from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'

type PrintingFaceProps = { cardId: string } & Omit<CardFaceProps, 'card' | 'printing'>

/** The face of the printing `cardId`, which need not be in the catalogue. */
export function PrintingFace({ cardId, ...faceProps }: PrintingFaceProps) {
  const { findCard, findPrinting } = useCatalogue()
  return <CardFace cardId={cardId} card={findCard(cardId)} printing={findPrinting(cardId)} {...faceProps} />
}
