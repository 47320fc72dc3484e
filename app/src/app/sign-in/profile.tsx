import { NewProfileScreen } from '../../features/accounts/NewProfileScreen.tsx'
import { useProfile } from '../../services/session.ts'

export default function NewProfileRoute() {
  const profile = useProfile()
  return profile && <NewProfileScreen profile={profile} />
}
