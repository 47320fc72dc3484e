import type { FastifyRequest } from 'fastify'
import ipaddr from 'ipaddr.js'

/** Returns the key of the per-address rate limits. An IPv6 subscriber can use any address of a /64 network. */
export function getClientAddress({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip
  const address = ipaddr.IPv6.parse(ip)
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString()
  return new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toNormalizedString()
}
