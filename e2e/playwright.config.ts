import { defineConfig } from '@playwright/test'
import { launchOptions, phoneOptions } from './support/chromium.ts'

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...phoneOptions,
    // Set by the global setup before the workers load this file.
    baseURL: process.env.E2E_APP_URL,
    launchOptions,
    // On a busy machine, a sliding sheet can move between the press and the release of a click.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: './acceptance' },
    { name: 'journeys', testDir: './journeys' },
  ],
})
