import { useTranslation } from 'react-i18next'
import { useServices } from '../../../services/services.ts'
import { showToast } from '../../../ui/index.ts'

/** Returns a function that writes `text` to the clipboard and reports the outcome in a toast. */
export function useCopyText(): (text: string, successMessage: string) => void {
  const { t } = useTranslation('exchange')
  const { clipboard } = useServices()
  return (text, successMessage) => {
    clipboard.writeText(text).then(
      () => showToast(successMessage),
      () => showToast(t('share.copyFailed'), 'bad'),
    )
  }
}
