import { createPrivateKey, X509Certificate } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { emailSchema } from '@deck/contract/accounts'
import { z } from 'zod'

/** A variable that holds a path. Its value is the parsed file, so that a wrong file stops the start-up. */
function createFileSchema<Value>(description: string, parseFile: (content: Buffer) => Value) {
  return z.string().transform((path, context) => {
    try {
      return parseFile(readFileSync(path))
    } catch {
      context.addIssue(`Expected the path of ${description}`)
      return z.NEVER
    }
  })
}

const listSchema = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
)
const pageUrlSchema = z.url({ protocol: /^https?$/, normalize: true, error: 'Expected an http(s) URL' })
const privateKeyFileSchema = createFileSchema('a .p8 private key', (content) => createPrivateKey(content))
const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() })

/** The settings for distribution through the App Store and Google Play. */
export const storeSettingsSchema = z.object({
  TERMS_URL: pageUrlSchema,
  PRIVACY_URL: pageUrlSchema,
  SUPPORT_EMAIL: z.email('Expected an e-mail address'),
  /** The iOS bundle identifier and the Android package name. */
  APP_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_FILE: privateKeyFileSchema.optional(),
  APP_STORE_APP_APPLE_ID: z.coerce.number().int().positive().optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_KEY_FILE: privateKeyFileSchema.optional(),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema(
    'a certificate',
    (content) => new X509Certificate(content),
  ).optional(),
  GOOGLE_CLIENT_IDS: listSchema.optional(),
  GOOGLE_PLAY_KEY_FILE: createFileSchema("a service account's JSON key", (content) =>
    serviceAccountSchema.parse(JSON.parse(content.toString())),
  ).optional(),
  GOOGLE_PLAY_PUSH_EMAIL: emailSchema.optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.optional(),
})

export type StoreSettings = z.infer<typeof storeSettingsSchema>
type Variable = keyof StoreSettings

/** Setting any of a group's own variables enables its feature, which then requires all of the group's variables. */
const SETTING_GROUPS = {
  iosLinks: { own: ['APPLE_TEAM_ID'], shared: ['APP_ID'] },
  androidLinks: { own: ['ANDROID_CERTIFICATE_FINGERPRINTS'], shared: ['APP_ID'] },
  appleSignIn: { own: ['APPLE_SIGN_IN_KEY_ID', 'APPLE_SIGN_IN_KEY_FILE'], shared: ['APP_ID', 'APPLE_TEAM_ID'] },
  appStore: {
    own: [
      'APP_STORE_APP_APPLE_ID',
      'APP_STORE_ISSUER_ID',
      'APP_STORE_KEY_ID',
      'APP_STORE_KEY_FILE',
      'APP_STORE_ROOT_CERTIFICATE_FILE',
    ],
    shared: ['APP_ID'],
  },
  googlePlay: { own: ['GOOGLE_PLAY_KEY_FILE', 'GOOGLE_PLAY_PUSH_EMAIL'], shared: ['APP_ID'] },
} as const satisfies Record<string, { own: Variable[]; shared: Variable[] }>

type GroupName = keyof typeof SETTING_GROUPS
export type SettingGroup<Name extends GroupName> = Required<
  Pick<StoreSettings, (typeof SETTING_GROUPS)[Name]['own' | 'shared'][number]>
>

export function hasSettingGroup<Name extends GroupName>(
  settings: StoreSettings,
  name: Name,
): settings is StoreSettings & SettingGroup<Name> {
  const { own, shared } = SETTING_GROUPS[name]
  return [...own, ...shared].every((variable) => settings[variable] !== undefined)
}

/** Reports each variable that a partly set group lacks. */
export function checkSettingGroups(settings: StoreSettings, context: z.RefinementCtx): void {
  for (const { own, shared } of Object.values(SETTING_GROUPS)) {
    const setVariable = own.find((variable) => settings[variable] !== undefined)
    if (!setVariable) continue
    for (const variable of [...own, ...shared].filter((name) => settings[name] === undefined)) {
      context.addIssue({ code: 'custom', path: [variable], message: `Required because ${setVariable} is set` })
    }
  }
}
