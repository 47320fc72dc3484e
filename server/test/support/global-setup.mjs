import { tsImport } from 'tsx/esm/api'

// Jest does not transform the ES module imports of a global setup, so tsx loads them.
export default async function createTemplateDatabase() {
  const { createTemporaryDatabase } = await tsImport('@deck/dev/database', import.meta.url)
  const { prepareDatabase } = await tsImport('../../src/prepare-database.ts', import.meta.url)
  process.env.TEMPLATE_DATABASE_URL = await createTemporaryDatabase()
  await prepareDatabase(process.env.TEMPLATE_DATABASE_URL)
}
