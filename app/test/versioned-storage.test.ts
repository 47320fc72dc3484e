import { beforeEach, expect, test } from '@jest/globals'
import { z } from 'zod'
import { createVersionedItem } from '../src/services/versioned-storage.ts'
import { createTestServices } from './support/test-services.ts'

let storage
const createItem = (options) =>
  createVersionedItem(storage, { key: 'count', version: 1, schema: z.number(), ...options })

beforeEach(() => {
  storage = createTestServices().deviceStorage
})

test('an absent value reads as null', async () => {
  expect(await createItem().read()).toBeNull()
})

test('an older value passes through each migration in order', async () => {
  await createItem().write(1)
  const migrations = { 1: (value) => value + 1, 2: (value) => value * 10 }
  expect(await createItem({ version: 3, migrations }).read()).toBe(20)
})

test('a value of a newer version is rejected', async () => {
  await createItem({ version: 2 }).write(1)
  await expect(createItem().read()).rejects.toThrow('Cannot migrate "count" from version 2 to 1')
})
