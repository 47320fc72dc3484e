import pg from 'pg'

/** SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention. */
const OUTAGE_SQLSTATE = /^(08|40|53|57)/
const SOCKET_ERROR_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/
/** pg and pg-pool report these without a code. */
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded|timeout expired|Query read timeout|Client has encountered a connection)/

/** Returns whether a migration has changed the result columns of a prepared statement. */
export function isStalePlanError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery'
}

/** Returns whether `error` means that PostgreSQL is unreachable, too slow or migrating, so that a retry may succeed. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || OUTAGE_SQLSTATE.test(error.code ?? '') || isStalePlanError(error)
  }
  const { code = '', message = '', syscall } = error as Partial<NodeJS.ErrnoException>
  return syscall === 'connect' || SOCKET_ERROR_CODE.test(code) || DRIVER_MESSAGE.test(message)
}
