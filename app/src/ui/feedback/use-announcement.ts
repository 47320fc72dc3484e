import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Speaks `message` when it appears or changes. The alert role alone is silent on VoiceOver and TalkBack. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
