import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import pg from 'pg'

/** Starts a loopback TCP proxy in front of the database at `databaseUrl`, whose `url` replaces that address. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl)
  const upstreamAddress = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  const sockets = new Set()
  let state = 'open'

  function forwardData(source, destination) {
    sockets.add(source)
    source.on('data', (data) => destination.write(data)).on('error', () => {})
    source.on('close', () => {
      sockets.delete(source)
      // A frozen network does not deliver the end of a connection either.
      if (state !== 'frozen') destination.destroy()
    })
    if (state === 'frozen') source.pause()
  }

  const listener = createServer({ noDelay: true }, (client) => {
    if (state === 'disconnected') return client.destroy()
    const upstream = connect({ ...upstreamAddress, noDelay: true })
    forwardData(client, upstream)
    forwardData(upstream, client)
  })
  await once(listener.listen(0, '127.0.0.1'), 'listening')

  function setState(newState, updateSocket) {
    state = newState
    sockets.forEach(updateSocket)
  }

  const disconnect = () => setState('disconnected', (socket) => socket.destroy())
  const credentials = `${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}`
  return {
    url: `postgres://${credentials}@127.0.0.1:${listener.address().port}/${database}`,
    /** Closes the existing connections and every new one. */
    disconnect,
    /** Keeps connections open and forwards nothing. */
    freeze: () => setState('frozen', (socket) => socket.pause()),
    restore: () => setState('open', (socket) => socket.resume()),
    async close() {
      disconnect()
      await once(listener.close(), 'close')
    },
  }
}
