import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button, EmptyState, Screen } from '../../ui/index.ts'

export function NotFoundScreen() {
  const { t } = useTranslation('common')
  const router = useRouter()
  return (
    <Screen>
      <EmptyState title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  )
}
