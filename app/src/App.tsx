import { ExpoRoot } from 'expo-router'
import { ServicesContext, type Services } from './services/services.ts'

const routes = require.context('./app', true, /\.tsx$/)

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  )
}
