export { ImportScreen as default } from '../features/decks/import/ImportScreen.tsx'
