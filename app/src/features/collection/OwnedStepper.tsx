import { MAX_OWNED_COPIES } from '@deck/domain/collection'
import { useTranslation } from 'react-i18next'
import { Stepper } from '../../ui/index.ts'
import { usePrintingName } from '../cards/use-printing-name.ts'
import { useCollectionActions, useOwnedCopies, useSaveFailureToast } from './use-collection.ts'

export function OwnedStepper({ printingId }: { printingId: string }) {
  const { t } = useTranslation('collection')
  const getPrintingName = usePrintingName()
  const { addCopies } = useCollectionActions()
  const showSaveFailure = useSaveFailureToast()
  const copies = useOwnedCopies(printingId)
  return (
    <Stepper
      label={t('ownedCopies', { card: getPrintingName(printingId), printingId })}
      value={copies}
      min={0}
      max={MAX_OWNED_COPIES}
      onChange={(value) => addCopies(printingId, value - copies).catch(showSaveFailure)}
    />
  )
}
