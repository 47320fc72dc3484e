import { getProfile, updateProfile, type Profile, type ProfileChanges } from '@deck/contract/accounts'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useApi } from '../../services/api.ts'
import { useSession, useSessionStore } from '../../services/session.ts'

const PROFILE_QUERY_KEY = ['profile']

/** Keeps the value of `useProfile` current. */
export function useProfileQuery() {
  const api = useApi()
  const { status } = useSession()
  const { setProfile } = useSessionStore()
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    enabled: status === 'signedIn',
    async queryFn({ signal }) {
      const profile = await api.call(getProfile, {})
      if (!signal.aborted) setProfile(profile)
      return profile
    },
  })
}

/** Returns a function that stores the profile from a mutation's reply, discarding any older download in flight. */
export function useReplaceProfile() {
  const queryClient = useQueryClient()
  const { setProfile } = useSessionStore()
  return async (profile: Profile) => {
    await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY })
    setProfile(profile)
  }
}

export function useUpdateProfile() {
  const api = useApi()
  return useMutation({
    // Runs quick successive changes in order.
    scope: { id: 'profile' },
    mutationFn: (changes: ProfileChanges) => api.call(updateProfile, { body: changes }),
    onSuccess: useReplaceProfile(),
  })
}
