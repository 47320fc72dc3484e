import type { AnalysisRequestBody } from '@deck/contract/analyses'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useServices } from '../../../services/services.ts'
import { useCreateAnalysis } from '../use-analysis.ts'
import { playAd } from './play-ad.ts'

/** Submits `request`, and shows a free player the ad while the server runs it. */
export function useAnalysisRun(request: Omit<AnalysisRequestBody, 'id'>) {
  const { ads } = useServices()
  const { mutate, data: analysis, error, status } = useCreateAnalysis()
  // Every retry sends the same id, so a request whose reply was lost is charged once.
  const [id] = useState(() => randomUUID())
  const [canShowResult, setCanShowResult] = useState(false)

  function submitRequest() {
    mutate(
      { ...request, id },
      {
        async onSuccess({ tierAtRun }) {
          if (tierAtRun === 'free') await playAd(ads)
          setCanShowResult(true)
        },
      },
    )
  }

  return { submitRequest, analysis, error, status, canShowResult }
}
