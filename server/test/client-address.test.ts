import { expect, test } from '@jest/globals'
import { getClientAddress } from '../src/http/client-address.ts'

test.each([
  ['two addresses of one IPv6 /64 network', '2001:db8:1:2::1', '2001:DB8:1:2:aaaa:bbbb:cccc:dddd'],
  ['an IPv4 address and its IPv6 mapping', '198.51.100.1', '::ffff:198.51.100.1'],
])('%s share their rate limits', (_description, firstIp, secondIp) => {
  expect(getClientAddress({ ip: firstIp })).toBe(getClientAddress({ ip: secondIp }))
})

test.each([
  ['two IPv6 /64 networks', '2001:db8:1:2::1', '2001:db8:1:3::1'],
  ['two IPv4 addresses', '198.51.100.1', '198.51.100.2'],
  ['two mapped IPv4 addresses', '::ffff:198.51.100.1', '::ffff:198.51.100.2'],
])('%s have separate rate limits', (_description, firstIp, secondIp) => {
  expect(getClientAddress({ ip: firstIp })).not.toBe(getClientAddress({ ip: secondIp }))
})
