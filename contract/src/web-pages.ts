/** The server's public pages, which the app and the store listings link to. */
export const WEB_PAGE_PATHS = {
  terms: '/terms',
  privacy: '/privacy',
  support: '/support',
  deleteAccount: '/delete-account',
}

export type WebPage = keyof typeof WEB_PAGE_PATHS
