import { createBlock } from '@deck/contract/player-safety'
import type { Trader } from '@deck/contract/trades'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Flag from 'lucide-react-native/icons/flag'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import { useState, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { BottomSheet, Button, Column, IconButton, ListRow, PressableScale, Text } from '../../../ui/index.ts'
import { useTradeMutation } from '../trade-mutations.ts'
import { ReportForm } from './ReportForm.tsx'

function PlayerSheet({ player, onClose }: { player: Trader; onClose(): void }) {
  const { t } = useTranslation('trades')
  const name = player.displayName
  const [step, setStep] = useState<'menu' | 'report' | 'block'>('menu')
  const block = useTradeMutation(createBlock, t('player.blocked', { name }))

  return (
    <BottomSheet visible title={step === 'menu' ? name : t(`player.${step}Title`, { name })} onClose={onClose}>
      {step === 'menu' && (
        <Column>
          <ListRow icon={Flag} title={t('player.report')} onPress={() => setStep('report')} />
          <ListRow icon={UserRoundX} title={t('player.block')} destructive onPress={() => setStep('block')} />
        </Column>
      )}
      {step === 'report' && <ReportForm playerId={player.id} onSent={onClose} />}
      {step === 'block' && (
        <>
          <Text variant="paragraph" color="text2">
            {t('player.blockMessage')}
          </Text>
          <Button
            variant="danger"
            label={t('player.block')}
            loading={block.isPending}
            onPress={() => block.mutate({ params: { id: player.id } }, { onSuccess: onClose })}
          />
        </>
      )}
    </BottomSheet>
  )
}

/** Opens Report and Block for `player`. `children` replace the default icon button. */
export function PlayerMenu({ player, children }: PropsWithChildren<{ player: Trader }>) {
  const { t } = useTranslation('trades')
  // Holds the player, because a refresh may change `player` while the sheet is open.
  const [openedPlayer, setOpenedPlayer] = useState<Trader | null>(null)
  const label = t('player.menu', { name: player.displayName })
  const openSheet = () => setOpenedPlayer(player)
  return (
    <>
      {children ? (
        <PressableScale accessibilityHint={label} onPress={openSheet}>
          {children}
        </PressableScale>
      ) : (
        <IconButton icon={Ellipsis} color="text3" label={label} onPress={openSheet} />
      )}
      {openedPlayer && <PlayerSheet player={openedPlayer} onClose={() => setOpenedPlayer(null)} />}
    </>
  )
}
