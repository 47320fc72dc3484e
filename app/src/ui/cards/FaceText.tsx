import { Text, type TextProps } from 'react-native'

/** Text that scales with the face's width instead of the system text size. */
export function FaceText(props: TextProps) {
  return <Text allowFontScaling={false} {...props} />
}
