import { FINDING_TEMPLATES, type FindingLocale } from '@deck/domain/analyses'
import type { Catalogue } from '@deck/domain/cards'
import { createInstance } from 'i18next'

const i18n = createInstance()
void i18n.init({
  lng: 'en',
  resources: { en: { translation: FINDING_TEMPLATES } },
  interpolation: { escapeValue: false },
  initAsync: false,
})

/** The locale of the strings in API replies and command output. */
export function createEnglishLocale(catalogue: Catalogue): FindingLocale {
  return {
    translate: (key, values) => i18n.t(key, { ...values }),
    getCardName: (cardId) => catalogue.findCard(cardId)?.name ?? cardId,
  }
}
