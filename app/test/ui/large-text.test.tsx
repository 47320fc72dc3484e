import { expect, test } from '@jest/globals'
import { renderHook, screen } from '@testing-library/react-native'
import { BottomSheet, Screen, SplitRow, Text, useCardColumnCount } from '../../src/ui/index.ts'
import { setFontScale } from '../support/font-scale.ts'
import { renderComponent } from '../support/render-component.tsx'

const content = <Text>Content</Text>

test.each([
  ['the body', 2, <Screen>{content}</Screen>],
  ['a header', 1.3, <Screen header={content} />],
  ['a sheet opened from a header', 2, <Screen header={<BottomSheet visible>{content}</BottomSheet>} />],
])('text in %s scales up to %d times', (_name, expectedScale, element) => {
  renderComponent(element)
  expect(screen.getByText('Content')).toHaveProp('maxFontSizeMultiplier', expectedScale)
})

function renderSplitRow(fontScale) {
  setFontScale(fontScale)
  renderComponent(<SplitRow trailing={content}>{content}</SplitRow>)
  return screen.UNSAFE_getByType(SplitRow).findByType('View')
}

test('a control is beside its text at the default size', () => {
  expect(renderSplitRow(1)).toHaveStyle({ flexDirection: 'row' })
})

test('a control is below its text at twice the size', () => {
  expect(renderSplitRow(2)).not.toHaveStyle({ flexDirection: 'row' })
})

test('a card grid has fewer columns at twice the size', () => {
  setFontScale(2)
  expect(renderHook(() => useCardColumnCount(5)).result.current).toBe(3)
})
