import { expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Modal } from 'react-native'
import { Button, OptionSheet, RetryBanner, showToast, Stepper, ToastHost } from '../../src/ui/index.ts'
import { renderComponent } from '../support/render-component.tsx'

const OPTIONS = [
  { value: 'fire', label: 'Fire' },
  { value: 'water', label: 'Water' },
]

function renderOptionSheet() {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() }
  renderComponent(<OptionSheet selectedValue={null} visible title="Type" options={OPTIONS} {...handlers} />)
  return handlers
}

test('a loading Button is disabled', () => {
  renderComponent(<Button loading label="Save" onPress={jest.fn()} />)
  expect(screen.getByRole('button', { name: 'Save', disabled: true })).toBeTruthy()
})

test('a Stepper at its maximum cannot increase', () => {
  renderComponent(<Stepper label="copies" value={9} min={1} max={9} onChange={jest.fn()} />)
  expect(screen.getByRole('button', { name: 'Increase copies', disabled: true })).toBeTruthy()
})

test('an OptionSheet closes after a selection', () => {
  const { onSelect, onClose } = renderOptionSheet()
  fireEvent.press(screen.getByRole('radio', { name: 'Water' }))
  expect(onSelect).toHaveBeenCalledWith('water')
  expect(onClose).toHaveBeenCalled()
})

test("Android's back button closes a sheet", () => {
  const { onClose } = renderOptionSheet()
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')
  expect(onClose).toHaveBeenCalled()
})

test('a RetryBanner includes the date of an update before today', () => {
  renderComponent(<RetryBanner lastUpdatedAt={new Date(2020, 0, 15)} onRetry={jest.fn()} />)
  expect(screen.getByText(/last updated .*2020/)).toBeTruthy()
})

test('a toast disappears after its duration', () => {
  renderComponent(<ToastHost />)
  act(() => showToast('Deck saved'))
  expect(screen.getByText('Deck saved')).toBeTruthy()
  act(() => jest.advanceTimersByTime(4000))
  expect(screen.queryByText('Deck saved')).toBeNull()
})
