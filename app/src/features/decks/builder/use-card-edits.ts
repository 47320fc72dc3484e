import { useMemo } from 'react'
import { playHaptic } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useBuilder } from './builder-store.ts'

/** Returns stable press handlers, which memoised card faces need. */
export function useCardEdits() {
  const builder = useBuilder()
  const catalogue = useCatalogue()
  return useMemo(
    () => ({
      addCard(cardId: string) {
        if (builder.addCard(cardId, catalogue)) playHaptic('impact')
      },
      removeCard(cardId: string) {
        builder.removeCard(cardId, catalogue)
        playHaptic('selection')
      },
      openCardDetail: builder.openCardDetail,
    }),
    [builder, catalogue],
  )
}
