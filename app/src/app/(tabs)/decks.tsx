export { DeckArenaScreen as default } from '../../features/decks/DeckArenaScreen.tsx'
