import { rm } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { buildRelease } from './build-release.ts'

const outputDirectory = fileURLToPath(new URL('../../dist', import.meta.url))
await rm(outputDirectory, { recursive: true, force: true })
await buildRelease(outputDirectory)
console.log(`Built server.js, worker.js and operator.js in ${outputDirectory}`)
