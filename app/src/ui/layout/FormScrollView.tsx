import { useEffect, useRef, type RefObject } from 'react'
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native'

const SCROLL_THROTTLE_MS = 50
/** Room for the hint or error below a field. */
const FIELD_MARGIN = 44

/** Scrolls its focused field into view once a KeyboardAvoidingView has shrunk it to make room for the keyboard. */
export function FormScrollView({ onScroll, ...scrollViewProps }: Omit<ScrollViewProps, 'onLayout'>) {
  const scrollViewRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const viewport = useRef({ offset: 0, height: 0 })

  useEffect(() => {
    function revealFocusedField() {
      if (!contentRef.current) return
      // The callback is not called for a field outside the content.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = Math.min(top, top + height + FIELD_MARGIN - viewport.current.height)
        if (viewport.current.offset < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset })
      })
    }
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField)
    return () => subscription.remove()
  }, [])

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={(event) => {
        viewport.current.offset = event.nativeEvent.contentOffset.y
        onScroll?.(event)
      }}
      {...scrollViewProps}
    />
  )
}
