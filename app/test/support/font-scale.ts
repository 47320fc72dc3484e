import { Dimensions } from 'react-native'

/** Sets the system text size for the following renders. The presets default to 2. */
export function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } })
}
