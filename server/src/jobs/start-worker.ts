import { createAnalysisJob } from '../features/analyses/jobs.ts'
import type { RunAnalysisDependencies } from '../features/analyses/run-analysis.ts'
import { createBackgroundJobs, type JobDependencies } from '../features/jobs.ts'
import { startJobRunner, type JobRunner } from './job-runner.ts'
import type { Job } from './job.ts'

const BACKGROUND_CONCURRENCY = 3
/** One analysis already uses every thread of the engine. */
const ANALYSIS_CONCURRENCY = 1

export type WorkerDependencies = JobDependencies & RunAnalysisDependencies

export async function startWorker(
  databaseUrl: string,
  deps: WorkerDependencies,
  additionalJobs: Job[] = [],
): Promise<JobRunner> {
  const { logger } = deps
  const backgroundJobs = [...createBackgroundJobs(deps), ...additionalJobs]
  const runners = [
    await startJobRunner(databaseUrl, { jobs: backgroundJobs, concurrency: BACKGROUND_CONCURRENCY, logger }),
    await startJobRunner(databaseUrl, { jobs: [createAnalysisJob(deps)], concurrency: ANALYSIS_CONCURRENCY, logger }),
  ]
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()))
    },
  }
}
