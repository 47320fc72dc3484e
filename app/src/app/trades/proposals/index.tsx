export { ProposalListScreen as default } from '../../../features/trades/proposals/ProposalListScreen.tsx'
