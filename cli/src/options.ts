import { availableParallelism } from 'node:os'
import { InvalidArgumentError, Option } from 'commander'

const MAX_THREAD_COUNT = 256
const MAX_SEED = 2 ** 32 - 1

/** Returns a commander option parser that accepts the integers from `min` to `max`. */
export function createIntegerParser(min: number, max: number): (text: string) => number {
  return (text) => {
    const value = Number(text)
    if (/^\d+$/.test(text) && value >= min && value <= max) return value
    throw new InvalidArgumentError(`Expected an integer from ${min} to ${max}.`)
  }
}

export function createThreadsOption(defaultCount = availableParallelism()): Option {
  return new Option('--threads <count>', 'worker threads')
    .argParser(createIntegerParser(1, MAX_THREAD_COUNT))
    .default(defaultCount)
}

export function createSeedOption(defaultSeed = 1): Option {
  return new Option('--seed <number>', 'seed of the simulated games')
    .argParser(createIntegerParser(0, MAX_SEED))
    .default(defaultSeed)
}
