import path from 'node:path'
import { jest } from '@jest/globals'
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { ScrollView } from 'react-native'
import { ServicesContext } from '../../src/services/services.ts'
import { stubApi } from './stub-api.ts'
import { createTestServices } from './test-services.ts'

export const ROUTES_DIRECTORY = path.join(__dirname, '../../src/app')
const START_UP_DURATION_MS = 100
const LAYOUT_DURATION_MS = 200
const LIST_LAYOUT = { x: 0, y: 0, width: 718, height: 600 }

/** Renders every route and provider, on fake timers. `services` overrides stand-ins; `replies` goes to `stubApi`. */
export async function renderApp({ initialUrl = '/', services: overrides, replies } = {}) {
  stubApi(replies)
  const services = createTestServices(overrides)
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>
  renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper })
  await act(() => jest.advanceTimersByTimeAsync(START_UP_DURATION_MS))
  return { services }
}

/** Gives every scroll view a size. A virtualised list renders no row without one. */
export async function layOutLists() {
  await act(() => jest.advanceTimersByTimeAsync(LAYOUT_DURATION_MS))
  for (const scrollView of screen.UNSAFE_queryAllByType(ScrollView)) {
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: LIST_LAYOUT }, persist() {} })
  }
  await act(() => jest.advanceTimersByTimeAsync(LAYOUT_DURATION_MS))
}
