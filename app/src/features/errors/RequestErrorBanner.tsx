import type { ComponentProps } from 'react'
import { useErrorMessage } from '../../i18n/index.ts'
import { ApiError } from '../../services/api-error.ts'
import { RetryBanner } from '../../ui/index.ts'

type RequestErrorBannerProps = ComponentProps<typeof RetryBanner> & { error: unknown }

/** Shows the server's reason for `error`, or the offline message when no reply arrived. */
export function RequestErrorBanner({ error, message, ...bannerProps }: RequestErrorBannerProps) {
  const getErrorMessage = useErrorMessage()
  const hasServerReplied = error instanceof ApiError && error.status > 0
  return <RetryBanner {...bannerProps} message={hasServerReplied ? getErrorMessage(error) : message} />
}
