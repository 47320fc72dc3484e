import { router } from 'expo-router'

export function openArchetype(archetypeId: string): void {
  router.navigate({ pathname: '/archetypes/[id]', params: { id: archetypeId } })
}

export function openTierList(): void {
  router.navigate('/meta')
}
