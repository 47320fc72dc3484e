import { expect, test } from '@jest/globals'
import { getQuotaStatus } from '../../src/features/analyses/use-quota.ts'

const usedUpQuota = { limit: 2, usedCount: 2, resetsAt: '2027-01-09T00:00:00.000Z' }
const beforeReset = new Date('2027-01-08T23:59:59Z')

test('a used-up quota has no analysis left before the reset', () => {
  expect(getQuotaStatus(usedUpQuota, false, beforeReset)).toMatchObject({ remainingCount: 0, resetsInMs: 1000 })
})

test('the quota is full from the reset time on', () => {
  expect(getQuotaStatus(usedUpQuota, false, new Date(usedUpQuota.resetsAt))).toMatchObject({
    remainingCount: 2,
    resetsAt: new Date('2027-01-10T00:00:00Z'),
  })
})

test('an upgrade raises the limit at once', () => {
  expect(getQuotaStatus(usedUpQuota, true, beforeReset)).toMatchObject({ limit: 4, remainingCount: 2 })
})

test('after a lapse the used count does not exceed the limit', () => {
  const proQuota = { ...usedUpQuota, limit: 4, usedCount: 3 }
  expect(getQuotaStatus(proQuota, false, beforeReset)).toMatchObject({ usedCount: 2, remainingCount: 0 })
})
