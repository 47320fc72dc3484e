import { useEffect } from 'react'
import { useServices } from '../../services/services.ts'
import { useSession, useSessionStore } from '../../services/session.ts'
import { createStoredAnalyses } from '../analyses/stored-analyses.ts'
import { createStoredOverview } from '../analyses/use-analysis-overview.ts'
import { useCollectionActions } from '../collection/use-collection.ts'
import { useDeckActions } from '../decks/use-decks.ts'

/** Erases the account's data from this device when the account is deleted, here or elsewhere. */
export function DeviceDataEraser() {
  const { deviceStorage, fileStorage } = useServices()
  const { userId } = useSession()
  const { addDeletionListener } = useSessionStore()
  const decks = useDeckActions()
  const collection = useCollectionActions()

  useEffect(
    () =>
      addDeletionListener(() =>
        Promise.all([
          decks.eraseDeviceData(),
          collection.eraseDeviceData(),
          createStoredOverview(deviceStorage, userId).remove(),
          createStoredAnalyses(fileStorage, userId).remove(),
        ]),
      ),
    [addDeletionListener, decks, collection, deviceStorage, fileStorage, userId],
  )
  return null
}
