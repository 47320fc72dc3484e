import type { ErrorBoundaryProps } from 'expo-router'
import { DeviceDataEraser } from '../features/accounts/DeviceDataEraser.tsx'
import { GuardedStack } from '../features/accounts/GuardedStack.tsx'
import { SessionProvider } from '../features/accounts/SessionProvider.tsx'
import { CollectionProvider } from '../features/collection/CollectionProvider.tsx'
import { ContentProvider } from '../features/content/ContentProvider.tsx'
import { DeckStoreProvider } from '../features/decks/DeckStoreProvider.tsx'
import { CrashScreen } from '../features/errors/CrashScreen.tsx'
import { LanguageProvider } from '../features/language/LanguageProvider.tsx'
import { PushListener } from '../features/notifications/PushListener.tsx'
import { AppShell, SplashGate } from '../ui/index.ts'

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <AppShell>
      <SplashGate>
        <CrashScreen onRetry={retry} />
      </SplashGate>
    </AppShell>
  )
}

export default function RootLayout() {
  return (
    <AppShell>
      <LanguageProvider>
        <ContentProvider>
          <SessionProvider>
            <DeckStoreProvider>
              <CollectionProvider>
                <DeviceDataEraser />
                <SplashGate>
                  <GuardedStack />
                  <PushListener />
                </SplashGate>
              </CollectionProvider>
            </DeckStoreProvider>
          </SessionProvider>
        </ContentProvider>
      </LanguageProvider>
    </AppShell>
  )
}
