import Constants from 'expo-constants'
import { useTranslation } from 'react-i18next'
import {
  BackHeader,
  Column,
  GradeBadge,
  HeroPanel,
  ListPanel,
  ListRow,
  Screen,
  Section,
  spacing,
  Text,
} from '../../ui/index.ts'
import { useOpenUrl } from './use-open-web-page.ts'

const DATA_SOURCES = [
  { name: 'Limitless', contribution: 'tournaments', url: 'https://play.limitlesstcg.com' },
  { name: 'flibustier', contribution: 'cardList', url: 'https://github.com/flibustier/pokemon-tcg-pocket-database' },
  { name: 'TCGdex', contribution: 'cardNames', url: 'https://github.com/tcgdex/cards-database' },
  { name: 'wsgtcyx', contribution: 'cardNames', url: 'https://github.com/wsgtcyx/cards-database' },
  { name: 'PocketDecks', contribution: 'cardFacts', url: 'https://github.com/PocketDecks/pokemon-tcg-pocket-cards' },
  { name: 'Vociferix', contribution: 'cardFacts', url: 'https://github.com/Vociferix/ptcgp-data' },
  {
    name: 'hugoburguete',
    contribution: 'cardFacts',
    url: 'https://github.com/hugoburguete/pokemon-tcg-pocket-card-database',
  },
] as const

export function AboutScreen() {
  const { t } = useTranslation(['accounts', 'common'])
  const openUrl = useOpenUrl()
  return (
    <Screen header={<BackHeader title={t('about.title')} />}>
      <HeroPanel>
        <Column align="center" gap={spacing.xs}>
          <GradeBadge grade="Diamond" size={64} />
          <Text variant="figure24">{t('common:appName')}</Text>
          <Text variant="caption" color="text2">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
          <Text color="text2" align="center">
            {t('about.method')}
          </Text>
        </Column>
      </HeroPanel>
      <Section title={t('about.disclaimerTitle')}>
        <Text color="text2">{t('about.disclaimer')}</Text>
      </Section>
      <Section title={t('about.credits')}>
        <ListPanel>
          {DATA_SOURCES.map(({ name, contribution, url }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={t(`about.contributions.${contribution}`)}
              chevron
              onPress={() => openUrl(url)}
            />
          ))}
        </ListPanel>
      </Section>
    </Screen>
  )
}
