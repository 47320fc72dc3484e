import AxeBuilder from '@axe-core/playwright'
import { expect, test } from '@playwright/test'
import { createPlayerScreens, openScreen, SIGNED_OUT_SCREENS } from '../support/screens.ts'

const MIN_TARGET_SIZE = 44
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab']
const CONTROL_SELECTOR = ['input', 'textarea', ...CONTROL_ROLES.map((role) => `[role=${role}]`)].join(',')

async function listSeriousViolations(page, axeOptions) {
  // The legacy mode saves opening a second page, which only cross-origin frames need.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'], ...axeOptions })
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}

/** Runs in the page. */
function describeControls(elements) {
  return elements.map(({ role, ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
    role,
    label: ariaLabel ?? textContent,
    size: Math.min(offsetWidth, offsetHeight),
  }))
}

async function expectAccessibleScreens(page, urlsByName) {
  for (const [name, url] of Object.entries(urlsByName)) {
    await page.emulateMedia({ colorScheme: 'light' })
    await openScreen(page, url)
    const controls = await page.locator(CONTROL_SELECTOR).filter({ visible: true }).evaluateAll(describeControls)
    const unusableControls = controls.filter(({ label, size }) => !label || size < MIN_TARGET_SIZE)
    expect.soft(unusableControls, `unlabelled or small controls on ${name}`).toEqual([])
    expect.soft(await listSeriousViolations(page), `axe on ${name}`).toEqual([])

    await page.emulateMedia({ colorScheme: 'dark' })
    const darkViolations = await listSeriousViolations(page, { runOnly: ['color-contrast'] })
    expect.soft(darkViolations, `dark contrast on ${name}`).toEqual([])
  }
}

// The other journeys run on a wider screen.
test.use({ viewport: { width: 360, height: 740 } })

test('the screens before sign-in are accessible', async ({ page }) => {
  await expectAccessibleScreens(page, SIGNED_OUT_SCREENS)
})

test("a player's screens are accessible", async ({ page }) => {
  test.slow()
  await expectAccessibleScreens(page, await createPlayerScreens(page, { isPro: true }))
})
