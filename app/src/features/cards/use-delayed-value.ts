import { useEffect, useState } from 'react'

/** Follows `value` after `frameCount` frames. With 0, it follows in the same render. */
export function useDelayedValue<Value>(value: Value, frameCount: number): Value {
  const [delayedValue, setDelayedValue] = useState(value)
  if (frameCount === 0 && delayedValue !== value) setDelayedValue(value)

  useEffect(() => {
    if (frameCount === 0) return
    let remainingCount = frameCount
    function countFrame() {
      remainingCount -= 1
      if (remainingCount > 0) requestId = requestAnimationFrame(countFrame)
      else setDelayedValue(value)
    }
    let requestId = requestAnimationFrame(countFrame)
    return () => cancelAnimationFrame(requestId)
  }, [value, frameCount])

  return delayedValue
}
