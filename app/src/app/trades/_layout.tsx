export { TradeStack as default } from '../../features/trades/TradeStack.tsx'
