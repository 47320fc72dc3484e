import { tsImport } from 'tsx/esm/api'

export default async function dropTemplateDatabase() {
  const { dropDatabase } = await tsImport('@deck/dev/database', import.meta.url)
  await dropDatabase(process.env.TEMPLATE_DATABASE_URL)
}
