import { requestSignInMail, signInWithCode, signInWithLink, type SignInReply } from '@deck/contract/accounts'
import { useMutation } from '@tanstack/react-query'
import { useErrorMessage } from '../../i18n/index.ts'
import { useApi, type Api } from '../../services/api.ts'
import type { AuthProvider } from '../../services/auth-provider.ts'
import { useSessionStore } from '../../services/session.ts'
import { showToast } from '../../ui/index.ts'

function useSignInMutation<Input>(authenticate: (api: Api, input: Input) => Promise<SignInReply | null>) {
  const api = useApi()
  const { signIn } = useSessionStore()
  return useMutation({
    async mutationFn(input: Input) {
      const reply = await authenticate(api, input)
      if (reply) await signIn(reply)
    },
  })
}

export function useRequestSignInMail() {
  const api = useApi()
  return useMutation({ mutationFn: (email: string) => api.call(requestSignInMail, { body: { email } }) })
}

export function useSignInWithCode(email: string) {
  return useSignInMutation((api, code: string) => api.call(signInWithCode, { body: { email, code } }))
}

export function useSignInWithLink() {
  return useSignInMutation((api, token: string) => api.call(signInWithLink, { body: { token } }))
}

export function useSignInWithProvider() {
  return useSignInMutation((api, provider: AuthProvider) => provider.signIn(api))
}

export function useSignOut() {
  const { signOut } = useSessionStore()
  const getErrorMessage = useErrorMessage()
  return useMutation({ mutationFn: signOut, onError: (error) => showToast(getErrorMessage(error), 'bad') })
}
