export { TierListScreen as default } from '../../features/meta/TierListScreen.tsx'
