import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useApi } from '../../services/api.ts'
import { useServices } from '../../services/services.ts'
import { useSession } from '../../services/session.ts'
import { createPushRegistration } from './push-registration.ts'

const REGISTRATION_STALE_TIME_MS = 24 * 60 * 60_000

/** Keeps the server's record of this device in line with the session, the switch and the system permission. */
export function usePush() {
  const api = useApi()
  const queryClient = useQueryClient()
  const { push, deviceStorage } = useServices()
  const isSignedIn = useSession().status === 'signedIn'
  const locale = useTranslation().i18n.language
  const registration = push && createPushRegistration({ api, push, deviceStorage, isSignedIn, locale })
  const queryKey = ['push', locale]

  const { data: isEnabled } = useQuery<boolean>({
    queryKey,
    queryFn: registration?.syncRegistration ?? skipToken,
    // While disabled it is always stale, so that a permission granted in the system settings is noticed on return.
    staleTime: (query) => (query.state.data ? REGISTRATION_STALE_TIME_MS : 0),
  })
  const setEnabled = useMutation({
    scope: { id: 'push' },
    mutationFn: async (shouldEnable: boolean) => (await registration?.setEnabled(shouldEnable)) ?? false,
    onSuccess: (isRegistered) => queryClient.setQueryData(queryKey, isRegistered),
  })

  /** Asks for permission once, at the first action that notifications follow up on. */
  async function offerPush(): Promise<void> {
    if (registration && !(await registration.hasBeenAsked())) setEnabled.mutate(true)
  }

  return { isEnabled, setEnabled, offerPush }
}
