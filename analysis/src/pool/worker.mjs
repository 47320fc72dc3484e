import { workerData } from 'node:worker_threads'

const { default: playTask } = await import(workerData.moduleUrl)

export default playTask
