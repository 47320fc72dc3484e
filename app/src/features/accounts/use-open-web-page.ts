import { WEB_PAGE_PATHS, type WebPage } from '@deck/contract/web-pages'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useServices } from '../../services/services.ts'
import { showToast } from '../../ui/index.ts'

/** Returns a function that opens one of the server's public pages in the browser. */
export function useOpenWebPage() {
  const { t } = useTranslation('accounts')
  const { apiUrl } = useServices()
  return (page: WebPage) =>
    Linking.openURL(apiUrl + WEB_PAGE_PATHS[page]).catch(() => showToast(t('legal.openFailed'), 'bad'))
}
