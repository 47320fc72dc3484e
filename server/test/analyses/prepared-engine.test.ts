import { getDataVersion } from '@deck/analysis'
import { expect, jest, test } from '@jest/globals'
import { createPreparedEngine } from '../../src/jobs/prepared-engine.ts'

const initialData = { catalogue: { version: 'c1' }, meta: { version: 'm1' }, evidence: { version: 'e1' } }
const refreshedData = { ...initialData, meta: { version: 'm2' }, evidence: { version: 'e2' } }

/** Returns an engine that is ready for `initialData`. A later preparation lasts until `finishPreparation` is called. */
async function createReadyEngine() {
  const resolvers = []
  const prepare = jest.fn(() => new Promise((resolve) => resolvers.push(resolve)))
  const engine = createPreparedEngine(() => ({ prepare, analyse: async (request) => getDataVersion(request) }))

  async function finishPreparation(data) {
    const { completion } = engine.prepareData(data)
    resolvers.at(-1)()
    await completion
  }

  await finishPreparation(initialData)
  return { ...engine, prepare, finishPreparation }
}

test('analyses of one data version share its preparation', async () => {
  const engine = await createReadyEngine()
  await engine.analyse(initialData)
  expect(engine.prepare).toHaveBeenCalledTimes(1)
})

test('the previous data is the fallback while new results are fitted', async () => {
  const engine = await createReadyEngine()
  expect(engine.findFallbackEngine(refreshedData).data).toEqual(initialData)
})

test('the fallback stays when newer results arrive during a fit', async () => {
  const engine = await createReadyEngine()
  engine.prepareData(refreshedData)
  expect(engine.findFallbackEngine({ ...refreshedData, evidence: { version: 'e3' } }).data).toEqual(initialData)
})

test('there is no fallback once the new results are fitted', async () => {
  const engine = await createReadyEngine()
  await engine.finishPreparation(refreshedData)
  expect(engine.findFallbackEngine(refreshedData)).toBeUndefined()
})

test.each(['catalogue', 'meta'])("an operator's edit of the %s has no fallback", async (contentName) => {
  const engine = await createReadyEngine()
  expect(engine.findFallbackEngine({ ...initialData, [contentName]: { version: 'edited' } })).toBeUndefined()
})
