import { register } from 'tsx/esm/api'

// Node 20 does not apply the parent's TypeScript loader to worker threads.
register()
const { default: playTask } = await import('./play-task.ts')

export default playTask
