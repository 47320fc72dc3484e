import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { ApiError } from '../services/api-error.ts'
import { NAMESPACES } from './i18n.ts'

/**
 * Returns a function that translates an error. An ApiError uses `refusals.<code>` from the first namespace that
 * defines it, with the error's details as interpolation values. Any other error gets a generic message.
 */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('common')
  return useCallback(
    (error) => {
      const defaultValue = t('errors.unexpected')
      if (!(error instanceof ApiError)) return defaultValue
      return t(`refusals.${error.code}`, { ns: NAMESPACES, defaultValue, replace: error.details })
    },
    [t],
  )
}
