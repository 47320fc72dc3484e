import { expect, jest, test } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native'
import { FormScrollView } from '../../src/ui/layout/FormScrollView.tsx'
import { renderComponent } from '../support/render-component.tsx'

const VIEWPORT_HEIGHT = 300
const FIELD_HEIGHT = 48

/** Opens the keyboard for a field at `fieldTop`, and returns the mock of `scrollTo`. */
function showKeyboard(fieldTop) {
  const field = { measureLayout: (_content, onSuccess) => onSuccess(0, fieldTop, 300, FIELD_HEIGHT) }
  TextInput.State = { currentlyFocusedInput: () => field }
  renderComponent(<FormScrollView />)
  const scrollView = screen.UNSAFE_getByType(ScrollView)
  // The preset's ScrollView has no native content view.
  scrollView.props.innerViewRef.current = {}
  const scrollTo = jest.spyOn(scrollView.instance, 'scrollTo').mockClear()
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } })
  DeviceEventEmitter.emit('keyboardDidShow', {})
  return scrollTo
}

test('a field behind the keyboard is scrolled above it, with room for its error', () => {
  expect(showKeyboard(500)).toHaveBeenCalledWith({ y: 292 })
})

test('a field above the keyboard is not scrolled', () => {
  expect(showKeyboard(100)).not.toHaveBeenCalled()
})
