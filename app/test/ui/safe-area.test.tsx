import { expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native'
import { BottomSheet, Screen, Text } from '../../src/ui/index.ts'
import { PHONE_METRICS, renderComponent } from '../support/render-component.tsx'

const { frame, insets } = PHONE_METRICS
const KEYBOARD_HEIGHT = 336
const content = <Text>Content</Text>

/** Sums the style `property` over the native views that enclose the content. */
function sumEnclosingStyle(property) {
  let total = 0
  for (let node = screen.getByText('Content'); node; node = node.parent) {
    if (typeof node.type === 'string') total += StyleSheet.flatten(node.props.style)?.[property] ?? 0
  }
  return total
}

async function showKeyboard() {
  const [container] = screen.UNSAFE_getByType(KeyboardAvoidingView).children
  const endCoordinates = { screenY: frame.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT }
  await act(async () => fireEvent(container, 'layout', { nativeEvent: { layout: frame }, persist() {} }))
  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }))
}

test('a header starts below the status bar', () => {
  renderComponent(<Screen header={content} />)
  expect(sumEnclosingStyle('paddingTop')).toBe(insets.top)
})

test.each([
  ['a footer', <Screen footer={content} />],
  ['a list', <Screen scroll={false}>{content}</Screen>],
  ['a sheet', <BottomSheet visible title="Sheet" footer={content} />],
])('%s ends above the home indicator', (_name, element) => {
  renderComponent(element)
  expect(sumEnclosingStyle('paddingBottom')).toBe(insets.bottom)
})

test("a footer keeps a gap above Android's navigation bar", () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android')
  renderComponent(<Screen footer={content} />)
  platform.restore()
  expect(sumEnclosingStyle('paddingBottom')).toBe(insets.bottom + 12)
})

test.each([
  ['a footer', 12, <Screen footer={content} />],
  ['a sheet', 16, <BottomSheet visible title="Sheet" footer={content} />],
])('%s ends %i points above the keyboard', async (_name, expectedGap, element) => {
  renderComponent(element)
  await showKeyboard()
  expect(sumEnclosingStyle('paddingBottom')).toBe(KEYBOARD_HEIGHT + expectedGap)
})
