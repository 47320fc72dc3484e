export { AboutScreen as default } from '../features/accounts/AboutScreen.tsx'
