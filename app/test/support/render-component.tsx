import { jest } from '@jest/globals'
import { render } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { i18n } from '../../src/i18n/index.ts'

export const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
}

function Providers({ children }) {
  return (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </SafeAreaProvider>
  )
}

/** Renders an element that needs no router, services or session, on fake timers. */
export function renderComponent(element) {
  jest.useFakeTimers()
  return render(element, { wrapper: Providers })
}
