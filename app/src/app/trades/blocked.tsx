export { BlockedPlayersScreen as default } from '../../features/trades/players/BlockedPlayersScreen.tsx'
