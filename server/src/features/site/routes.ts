import { SIGN_IN_LINK_PATH } from '@deck/contract/accounts'
import { WEB_PAGE_PATHS } from '@deck/contract/web-pages'
import type { FastifyInstance } from 'fastify'
import { html, sendPage } from '../../http/html-page.ts'
import type { Router } from '../../http/router.ts'

export interface SiteSettings {
  termsUrl: string
  privacyUrl: string
  supportEmail: string
  iosApp?: { teamId: string; bundleId: string }
  androidApp?: { packageName: string; certificateFingerprints: string[] }
}

export interface SiteDependencies {
  site: SiteSettings
}

const HIDDEN_ROUTE = { schema: { hide: true } }

/** The files that let iOS and Android open magic links directly in the app. */
function addAppLinkFiles(fastify: FastifyInstance, { iosApp, androidApp }: SiteSettings): void {
  if (iosApp) {
    const details = [
      { appIDs: [`${iosApp.teamId}.${iosApp.bundleId}`], components: [{ '/': `/${SIGN_IN_LINK_PATH}` }] },
    ]
    fastify.get('/.well-known/apple-app-site-association', HIDDEN_ROUTE, () => ({ applinks: { details } }))
  }
  if (androidApp) {
    const target = {
      namespace: 'android_app',
      package_name: androidApp.packageName,
      sha256_cert_fingerprints: androidApp.certificateFingerprints,
    }
    fastify.get('/.well-known/assetlinks.json', HIDDEN_ROUTE, () => [
      { relation: ['delegate_permission/common.handle_all_urls'], target },
    ])
  }
}

export function addSiteRoutes({ fastify }: Router, { site }: SiteDependencies): void {
  // Redirects, so that the operator can move a document without an app release.
  fastify.get(WEB_PAGE_PATHS.terms, HIDDEN_ROUTE, (_request, reply) => reply.redirect(site.termsUrl))
  fastify.get(WEB_PAGE_PATHS.privacy, HIDDEN_ROUTE, (_request, reply) => reply.redirect(site.privacyUrl))
  fastify.get(WEB_PAGE_PATHS.support, HIDDEN_ROUTE, (_request, reply) =>
    sendPage(reply, (t) => ({
      title: t('support.title'),
      content: html`<p>${t('support.contact')}</p>
        <a class="button" href="mailto:${site.supportEmail}">${site.supportEmail}</a>
        <p>${t('support.reporting')}</p>
        <a href=".${WEB_PAGE_PATHS.terms}">${t('support.terms')}</a>
        <a href=".${WEB_PAGE_PATHS.privacy}">${t('support.privacy')}</a>
        <a href=".${WEB_PAGE_PATHS.deleteAccount}">${t('deletion.title')}</a>`,
    })),
  )
  addAppLinkFiles(fastify, site)
}
