export { ImportCollectionScreen as default } from '../../features/collection/ImportCollectionScreen.tsx'
