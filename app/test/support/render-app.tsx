import path from 'node:path'
import { jest } from '@jest/globals'
import { act, renderRouter } from 'expo-router/testing-library'
import { ServicesContext } from '../../src/services/services.ts'
import { stubApi } from './stub-api.ts'
import { createTestServices } from './test-services.ts'

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/app')
const START_UP_DURATION_MS = 100

/** Renders every route and provider, on fake timers. `services` overrides stand-ins; `replies` goes to `stubApi`. */
export async function renderApp({ initialUrl = '/', services: overrides, replies } = {}) {
  stubApi(replies)
  const services = createTestServices(overrides)
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>
  renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper })
  await act(() => jest.advanceTimersByTimeAsync(START_UP_DURATION_MS))
  return { services }
}
