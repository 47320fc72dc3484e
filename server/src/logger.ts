import {
  destination as createDestination,
  pino,
  stdSerializers,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino'

/** HTTP clients quote the request URL in their messages, and Google Play's contains a purchase token. */
const URL_PATH = /(https?:\/\/[^\s/]+)\/\S+/g

/** Omits all other properties, because database errors hold row values and HTTP errors hold request headers. */
function serializeError(error: unknown) {
  const { type, code, message, stack } = stdSerializers.err(Object(error) as Error)
  return { type, code, message: message?.replace(URL_PATH, '$1'), stack: stack?.replace(URL_PATH, '$1') }
}

/** One write for several lines instead of a system call for each request. pino also flushes on exit. */
const BUFFERED_STANDARD_OUTPUT = { sync: false, minLength: 4096, periodicFlush: 100 }

/** Writes one JSON object per line to `destination`, which defaults to standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { err: serializeError } },
    destination ?? createDestination(BUFFERED_STANDARD_OUTPUT),
  )
}
