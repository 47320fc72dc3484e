import { memo } from 'react'
import { Text, type TextProps } from 'react-native'
import { shallow } from 'zustand/shallow'

type FaceTextProps = Pick<TextProps, 'style' | 'numberOfLines' | 'adjustsFontSizeToFit' | 'children'>

/** Compares style arrays by element, so that a recycled face renders only the texts that changed. */
function arePropsEqual(previous: FaceTextProps, next: FaceTextProps): boolean {
  return (
    previous.children === next.children &&
    previous.numberOfLines === next.numberOfLines &&
    previous.adjustsFontSizeToFit === next.adjustsFontSizeToFit &&
    shallow(previous.style, next.style)
  )
}

/** Text that scales with the face's width instead of the system text size. */
export const FaceText = memo(function FaceText(props: FaceTextProps) {
  return <Text allowFontScaling={false} {...props} />
}, arePropsEqual)
