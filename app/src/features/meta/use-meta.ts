import metaData from '@deck/data/meta.json'
import type { Meta } from '@deck/domain/meta'
import { createContext, use } from 'react'

export const bundledMeta = metaData as unknown as Meta

export const MetaContext = createContext<Meta>(bundledMeta)

/** Returns the newest tier list on the device. Its identity changes only when a new version arrives. */
export function useMeta(): Meta {
  return use(MetaContext)
}
