import { useEffect, useState } from 'react'

/** Counts down from mount. Reads the clock, because timers pause while the player is in the mail app. */
export function useCountdown(durationSeconds: number) {
  const [startTimeMs, setStartTimeMs] = useState(Date.now)
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds)

  useEffect(() => {
    const interval = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTimeMs) / 1000)
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds))
    }, 1000)
    return () => clearInterval(interval)
  }, [startTimeMs, durationSeconds])

  function restartCountdown() {
    setStartTimeMs(Date.now())
    setRemainingSeconds(durationSeconds)
  }

  return { remainingSeconds, restartCountdown }
}
