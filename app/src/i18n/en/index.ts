import { FINDING_TEMPLATES } from '@deck/domain/analyses'
import accounts from './accounts.json'
import analyses from './analyses.json'
import billing from './billing.json'
import cards from './cards.json'
import collection from './collection.json'
import common from './common.json'
import decks from './decks.json'
import exchange from './exchange.json'
import hints from './hints.json'
import home from './home.json'
import meta from './meta.json'
import trades from './trades.json'

export const en = {
  accounts,
  analyses,
  billing,
  cards,
  collection,
  common,
  decks,
  exchange,
  findings: FINDING_TEMPLATES,
  hints,
  home,
  meta,
  trades,
}
