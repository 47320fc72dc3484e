import { createContext } from 'react'

/** Maps a printing id to the URL of its licensed artwork. Without a provider, faces show only the drawn emblem. */
export const ArtworkUrlContext = createContext<(printingId: string) => string | undefined>(() => undefined)
