import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useServices } from '../../../services/services.ts'

const QUERY_KEY = ['camera-permission']

/** The permission is read again when the app regains focus, so a change made in Settings applies at once. */
export function useCameraPermission() {
  const { camera } = useServices()
  const queryClient = useQueryClient()
  const { data: permission, isPending } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => camera.getPermission(),
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  })
  const request = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSuccess: (newPermission) => queryClient.setQueryData(QUERY_KEY, newPermission),
  })
  return { permission, isPending, requestPermission: () => request.mutate() }
}
