import metaData from '@deck/data/meta.json' with { type: 'json' }
import type { Meta } from '@deck/domain/meta'

export const bundledMeta = metaData as unknown as Meta
