import { readFile } from 'node:fs/promises'

/** `scope` is a page or a locator. A string `name` must match exactly. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true })
}

export function pressButton(scope, name) {
  return getButton(scope, name).click()
}

/** `name` may omit the tab's count or badge. */
export function getTab(scope, name) {
  return scope.getByRole('tab', { name })
}

/** Presses `button` and returns the file that reaches the share sheet, which in a browser is a download. */
export async function receiveSharedFile(button) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()])
  return readFile(await download.path())
}

/** Presses `button` and hands `file` to the picker that it opens. */
export async function pickFile(button, file) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()])
  await chooser.setFiles(file)
}
