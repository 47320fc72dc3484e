import { Redirect } from 'expo-router'
import { EditProfileScreen } from '../features/accounts/EditProfileScreen.tsx'
import { useProfile } from '../services/session.ts'

export default function EditProfileRoute() {
  const profile = useProfile()
  return profile ? <EditProfileScreen profile={profile} /> : <Redirect href="/sign-in" />
}
