import { getPlayableCopies } from '@deck/domain/collection'
import { useMemo } from 'react'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useCollection } from '../../collection/use-collection.ts'

/** Returns the `allowedCopies` of an analysis request. */
export function useAllowedCopies(isOwnedOnly: boolean): Record<string, number> | undefined {
  const collection = useCollection()
  const catalogue = useCatalogue()
  return useMemo(
    () => (isOwnedOnly ? getPlayableCopies(collection, catalogue) : undefined),
    [isOwnedOnly, collection, catalogue],
  )
}
