import { deleteAccount, exportAccount } from '@deck/contract/accounts'
import { useMutation } from '@tanstack/react-query'
import { useErrorMessage } from '../../i18n/index.ts'
import { useApi } from '../../services/api.ts'
import { useServices } from '../../services/services.ts'
import { useSessionStore } from '../../services/session.ts'
import { showToast } from '../../ui/index.ts'

const EXPORT_FILE_NAME = 'card-deck-analysis-data.json'

export function useExportAccount() {
  const api = useApi()
  const { shareSheet } = useServices()
  const getErrorMessage = useErrorMessage()
  return useMutation({
    async mutationFn() {
      const content = JSON.stringify(await api.call(exportAccount, {}), null, 2)
      await shareSheet.shareFile({ fileName: EXPORT_FILE_NAME, mimeType: 'application/json', content })
    },
    onError: (error) => showToast(getErrorMessage(error), 'bad'),
  })
}

export function useDeleteAccount() {
  const api = useApi()
  const { clearDeletedAccount } = useSessionStore()
  return useMutation({ mutationFn: () => api.call(deleteAccount, {}), onSuccess: clearDeletedAccount })
}
