import type { FlatNamespace, ParseKeys } from 'i18next'
import { memoizeByArguments } from '../memoize-by-arguments.ts'
import { i18n } from './i18n.ts'
import { useLanguage } from './use-language.ts'

/** `amount` is the term's only value: a count, or HP. */
export type TranslateTerm<Namespace extends FlatNamespace = 'cards'> = (
  key: ParseKeys<Namespace>,
  amount?: number,
) => string

const getTermTranslator = memoizeByArguments((lng: string, ns: FlatNamespace) =>
  memoizeByArguments((key: string, amount?: number) =>
    i18n.t(key, { lng, ns, count: amount, hp: amount, defaultValue: key }),
  ),
)

/** Replaces `useTranslation` in card cells, which repeat a few terms. It caches each term, because a lookup is slow. */
export function useTerms<Namespace extends FlatNamespace>(namespace: Namespace): TranslateTerm<Namespace> {
  return getTermTranslator(useLanguage(), namespace) as TranslateTerm<Namespace>
}
