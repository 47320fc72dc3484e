// jest-expo's generated mocks of these modules return undefined where the app needs a value.
import { jest } from '@jest/globals'

jest.mock('expo-network', () => ({ useNetworkState: jest.fn(() => ({ isConnected: true })) }))
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }))
