import { expect, test } from '@playwright/test'
import { pressButton } from '../support/controls.ts'
import { createEmailAddress } from '../support/players.ts'

test.use({ locale: 'de-AT' })

async function selectLanguage(page, rowName, optionName) {
  await page.getByRole('button', { name: rowName }).click()
  await page.getByRole('dialog').getByText(optionName).click()
}

test('the app follows the device until a guest picks a language, which also applies to mail', async ({ page }) => {
  await test.step('the app starts in the language of the device', async () => {
    await page.goto('/')
    await pressButton(page, 'Erst mal umsehen')
    await page.getByRole('tab', { name: 'Profil' }).click()
  })

  await test.step('a picked language applies at once', async () => {
    await selectLanguage(page, 'App-Sprache', '日本語')
    await expect(page.getByRole('tab', { name: 'ホーム' })).toBeVisible()
  })

  await test.step('the picked language survives a restart', async () => {
    await page.reload()
    await expect(page.getByRole('tab', { name: 'ホーム' })).toBeVisible()
  })

  await test.step('the sign-in mail is in the picked language', async () => {
    const email = createEmailAddress()
    await pressButton(page, 'ログイン')
    await page.getByLabel('メールアドレス').fill(email)
    await pressButton(page, 'コードを送信')
    await expect(page.getByLabel('ログインコード')).toBeVisible()
    const mails = await (await page.request.get('/api/dev/mails')).json()
    expect(mails.find(({ to }) => to === email).text).toContain('次のコードを入力してログインしてください')
  })

  await test.step('the picker returns to the language of the device', async () => {
    await page.goto('/profile')
    await selectLanguage(page, 'アプリの言語', '端末の設定に合わせる')
    await expect(page.getByRole('tab', { name: 'Start' })).toBeVisible()
  })
})
