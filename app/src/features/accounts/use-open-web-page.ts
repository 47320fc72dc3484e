import { WEB_PAGE_PATHS, type WebPage } from '@deck/contract/web-pages'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useServices } from '../../services/services.ts'
import { showToast } from '../../ui/index.ts'

/** Returns a function that opens `url` in the browser and reports a failure in a toast. */
export function useOpenUrl() {
  const { t } = useTranslation('accounts')
  return (url: string) => Linking.openURL(url).catch(() => showToast(t('legal.openFailed'), 'bad'))
}

/** Returns a function that opens one of the server's public pages in the browser. */
export function useOpenWebPage() {
  const openUrl = useOpenUrl()
  const { apiUrl } = useServices()
  return (page: WebPage) => openUrl(apiUrl + WEB_PAGE_PATHS[page])
}
