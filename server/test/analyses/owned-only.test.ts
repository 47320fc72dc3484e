import { expect, jest, test } from '@jest/globals'
import { analyseDeck, fixedEngine, postAnalysis, useAnalysisServer } from './analysis-server.ts'

const server = useAnalysisServer()
const allowedCopies = { 'A1-001': 2, 'A1-002': 1 }

test("the engine receives the request's allowedCopies", async () => {
  const engine = { analyse: jest.fn(fixedEngine.analyse) }
  const analysis = await analyseDeck(server, await server.createPlayer(), { engine, allowedCopies })
  expect(engine.analyse.mock.calls[0][0].allowedCopies).toEqual(allowedCopies)
  expect(analysis.isOwnedOnly).toBe(true)
})

test.each([
  [{ 'A1-002': 1, 'A1-001': 2 }, 'done'],
  [{ 'A1-001': 2 }, 'queued'],
  [undefined, 'queued'],
])(
  'after an owned-only report is cached, a request with allowedCopies %j is %s',
  async (otherCopies, expectedStatus) => {
    await analyseDeck(server, await server.createPlayer(), { allowedCopies })
    const { body } = await postAnalysis(await server.createPlayer(), { allowedCopies: otherCopies })
    expect(body.status).toBe(expectedStatus)
  },
)
