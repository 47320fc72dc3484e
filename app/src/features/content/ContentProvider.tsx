import { getCatalogue } from '@deck/contract/catalogue'
import { getMeta } from '@deck/contract/meta'
import { createCatalogue, getArtworkUrl, type CatalogueData } from '@deck/domain/cards'
import { hasUnknownCards, type Meta } from '@deck/domain/meta'
import { QueryClientProvider, useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback, useEffect, useMemo, useState, type PropsWithChildren } from 'react'
import { createQueryClient } from '../../services/query-client.ts'
import { useServices, type Services } from '../../services/services.ts'
import { ArtworkUrlContext } from '../../ui/index.ts'
import { bundledCatalogue, CatalogueContext } from '../catalogue/use-catalogue.ts'
import { bundledMeta, MetaContext } from '../meta/use-meta.ts'
import { loadContentStore, type ContentStore } from './content-store.ts'
import { ContentStatusContext, RefreshContentContext } from './use-content-status.ts'

const REFRESH_INTERVAL_MS = 15 * 60_000

interface ContentStores {
  catalogue: ContentStore<CatalogueData>
  meta: ContentStore<Meta>
}

async function loadContentStores(services: Services): Promise<ContentStores> {
  const [catalogue, meta] = await Promise.all([
    loadContentStore<CatalogueData>(services, { name: 'catalogue', endpoint: getCatalogue, bundled: bundledCatalogue }),
    loadContentStore<Meta>(services, { name: 'meta', endpoint: getMeta, bundled: bundledMeta }),
  ])
  return { catalogue, meta }
}

function useContentQuery<Content>({ name, initialSnapshot, refreshContent }: ContentStore<Content>) {
  const { data = initialSnapshot, isError } = useQuery({
    queryKey: [name],
    queryFn: refreshContent,
    refetchInterval: REFRESH_INTERVAL_MS,
    // The store holds the content, and returns the same object until its version changes.
    structuralSharing: false,
    gcTime: 0,
  })
  return { ...data, isError }
}

function ContentScope({ stores, children }: PropsWithChildren<{ stores: ContentStores }>) {
  const queryClient = useQueryClient()
  const { content: catalogueData } = useContentQuery(stores.catalogue)
  const { content: meta, checkedAt, isError: hasCheckFailed } = useContentQuery(stores.meta)

  const catalogue = useMemo(
    () => (catalogueData === bundledCatalogue ? bundledCatalogue : createCatalogue(catalogueData)),
    [catalogueData],
  )
  const refreshContent = useCallback(() => queryClient.refetchQueries({}, { cancelRefetch: false }), [queryClient])
  const status = useMemo(() => ({ checkedAt, hasCheckFailed }), [checkedAt, hasCheckFailed])
  const findArtworkUrl = useCallback((printingId: string) => getArtworkUrl(printingId, catalogue), [catalogue])

  useEffect(() => {
    if (meta.archetypes.some((archetype) => hasUnknownCards(archetype, catalogue))) void refreshContent()
  }, [meta, catalogue, refreshContent])

  return (
    <CatalogueContext value={catalogue}>
      <MetaContext value={meta}>
        <ContentStatusContext value={status}>
          <RefreshContentContext value={refreshContent}>
            <ArtworkUrlContext value={findArtworkUrl}>{children}</ArtworkUrlContext>
          </RefreshContentContext>
        </ContentStatusContext>
      </MetaContext>
    </CatalogueContext>
  )
}

/** Provides the catalogue and the tier list. They belong to no account, so they have their own query cache. */
export function ContentProvider({ children }: PropsWithChildren) {
  const services = useServices()
  const [queryClient] = useState(createQueryClient)
  const [stores, setStores] = useState<ContentStores | null>(null)
  useEffect(() => void loadContentStores(services).then(setStores), [services])

  if (!stores) return null
  return (
    <QueryClientProvider client={queryClient}>
      <ContentScope stores={stores}>{children}</ContentScope>
    </QueryClientProvider>
  )
}
