import { emailSchema } from '@deck/contract/accounts'
import { WEB_PAGE_PATHS } from '@deck/contract/web-pages'
import { normalizeDigits } from '@deck/domain/accounts'
import formBody from '@fastify/formbody'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import type { TFunction } from 'i18next'
import { z } from 'zod'
import { getClientAddress } from '../../http/client-address.ts'
import { html, sendPage, type Html } from '../../http/html-page.ts'
import { Refusal } from '../../http/refusal.ts'
import { getRequestLanguage } from '../../i18n/i18n.ts'
import type { AccountDataStore } from './account-data.ts'
import { sendChallengeMail, verifyCode, type EmailSignInDependencies } from './email-sign-in.ts'

type DeletionPageDependencies = EmailSignInDependencies & { accountData: AccountDataStore }

const formSchema = z.object({ email: z.string(), code: z.string().optional() })
type FormRequest = FastifyRequest<{ Body: z.infer<typeof formSchema> }>

interface PageState {
  step: 'email' | 'code' | 'deleted'
  email: string
  /** A key under `deletion.problems`. */
  problem?: string
}

function renderFields(t: TFunction, { step, email, problem }: PageState): Html {
  const alert = problem ? html`<p role="alert">${t(`deletion.problems.${problem}`)}</p>` : ''
  if (step === 'email') {
    return html`<label for="email">${t('deletion.email')}</label>
      <input id="email" name="email" type="email" autocomplete="email" required value="${email}" />
      ${alert}
      <button class="button">${t('deletion.sendCode')}</button>
      <p>${t('deletion.noEmail')}</p>`
  }
  return html`<p>${t('deletion.codeSent', { email })}</p>
    <input name="email" type="hidden" value="${email}" />
    <label for="code">${t('deletion.code')}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
    ${alert}
    <button class="button danger">${t('deletion.confirm')}</button>`
}

function sendDeletionPage(reply: FastifyReply, state: PageState): FastifyReply {
  if (state.step === 'deleted') {
    return sendPage(reply, (t) => ({
      title: t('deletion.deletedTitle'),
      content: html`<p>${t('deletion.deleted')}</p>`,
    }))
  }
  return sendPage(reply.status(state.problem ? 400 : 200), (t) => ({
    title: t('deletion.title'),
    content: html`<p>${t('deletion.scope')}</p>
      <p>${t('deletion.subscription')}</p>
      <form method="post">${renderFields(t, state)}</form>
      <a href=".${WEB_PAGE_PATHS.support}">${t('support.title')}</a>`,
  }))
}

async function submitForm(deps: DeletionPageDependencies, request: FormRequest): Promise<PageState> {
  const email = emailSchema.safeParse(request.body.email).data
  if (!email) return { step: 'email', email: request.body.email, problem: 'invalid_email' }

  try {
    if (request.body.code === undefined) {
      await sendChallengeMail(
        deps,
        { email, purpose: 'deletion', language: getRequestLanguage(request) },
        getClientAddress(request),
      )
      return { step: 'code', email }
    }
    await verifyCode(deps, { email, code: normalizeDigits(request.body.code) })
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    return { step: error.code === 'sign_in_code_incorrect' ? 'code' : 'email', email, problem: error.code }
  }

  // Only the owner of the address learns whether it has an account.
  const user = await deps.users.findUserByEmail(email)
  if (!user) return { step: 'email', email, problem: 'no_account' }
  await deps.accountData.deleteAccount(user.id)
  return { step: 'deleted', email }
}

/** Lets a player delete their account without the app, as Google Play requires. */
export function addDeletionPage(fastify: FastifyInstance, deps: DeletionPageDependencies): void {
  // An encapsulated scope, so that the API's routes do not accept form bodies.
  void fastify.register(async (scope) => {
    await scope.register(formBody)
    scope.get(WEB_PAGE_PATHS.deleteAccount, { schema: { hide: true } }, (_request, reply) =>
      sendDeletionPage(reply, { step: 'email', email: '' }),
    )
    scope.post(
      WEB_PAGE_PATHS.deleteAccount,
      { schema: { hide: true, body: formSchema } },
      async (request: FormRequest, reply) => sendDeletionPage(reply, await submitForm(deps, request)),
    )
  })
}
