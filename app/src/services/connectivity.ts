import { focusManager, onlineManager } from '@tanstack/react-query'
import { getNetworkStateAsync, useNetworkState } from 'expo-network'
import { useEffect, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

/** Reports the device's connection and the app's focus to TanStack Query, which refetches when either returns. */
export function useDeviceStateSync(): void {
  const { isConnected = true } = useNetworkState()
  useEffect(() => onlineManager.setOnline(isConnected), [isConnected])

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'))
    return () => subscription.remove()
  }, [])
}

/** Returns whether the device has a network connection. The server may be unreachable even so. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
}

/** Queries the connection again, in case the system did not report its return. */
export async function refreshIsOnline(): Promise<void> {
  const { isConnected = true } = await getNetworkStateAsync()
  onlineManager.setOnline(isConnected)
}
