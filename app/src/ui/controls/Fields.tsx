import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { memo, useState, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View, type TextInputProps } from 'react-native'
import { useAnnouncement } from '../feedback/use-announcement.ts'
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '../font-scale.tsx'
import { Icon } from '../Icon.tsx'
import { Column, Row } from '../layout/Flex.tsx'
import { Text } from '../Text.tsx'
import { createStyles, useTheme } from '../theme/ThemeProvider.tsx'
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/tokens.ts'
import { fonts } from '../theme/typography.ts'
import { IconButton } from './IconButton.tsx'

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
}

function Input({ style, onFocus, onBlur, ...inputProps }: InputProps) {
  const { colors, scheme } = useTheme()
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <TextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.text3}
      cursorColor={colors.accent}
      style={[styles.input, isFocused && styles.focused, style]}
      onFocus={(event) => {
        setIsFocused(true)
        onFocus?.(event)
      }}
      onBlur={(event) => {
        setIsFocused(false)
        onBlur?.(event)
      }}
      {...inputProps}
    />
  )
}

export function FieldError({ message }: { message: string }) {
  const styles = useStyles()
  useAnnouncement(message)
  return (
    <Row role="alert" gap={6}>
      <Icon icon={CircleAlert} color="bad" size={14} />
      <Text variant="caption" color="bad" style={styles.errorText}>
        {message}
      </Text>
    </Row>
  )
}

export interface TextFieldProps extends InputProps {
  label: string
  /** Replaces `hint` while set. */
  error?: string
  hint?: string
}

export function TextField({ label, error, hint, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles()
  return (
    <Column gap={6}>
      <Text aria-hidden variant="bodyStrong" color="text2">
        {label}
      </Text>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        style={[styles.textField, inputProps.multiline && styles.multiline, Boolean(error) && styles.invalid, style]}
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="text3">
          {hint}
        </Text>
      ) : null}
    </Column>
  )
}

interface SearchFieldProps extends InputProps {
  value: string
  onChangeText: (text: string) => void
  /** Also the accessible name. */
  placeholder: string
}

const ClearButton = memo(function ClearButton({ onChangeText }: Pick<SearchFieldProps, 'onChangeText'>) {
  const { t } = useTranslation('common')
  const styles = useStyles()
  return (
    <View style={styles.clearButton}>
      <IconButton icon={X} color="text2" label={t('actions.clearSearch')} onPress={() => onChangeText('')} />
    </View>
  )
})

export const SearchField = memo(function SearchField(props: SearchFieldProps) {
  const styles = useStyles()
  return (
    <View style={styles.search}>
      <Input
        role="searchbox"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.searchInput}
        {...props}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} color="text3" size={18} />
      </View>
      {props.value !== '' && <ClearButton onChangeText={props.onChangeText} />}
    </View>
  )
})

const useStyles = createStyles(({ colors }) => ({
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
  },
  focused: { borderColor: colors.accent, outlineStyle: 'solid', outlineWidth: 0 },
  invalid: { borderColor: colors.bad },
  textField: { minHeight: 48 },
  multiline: { minHeight: 120, paddingVertical: spacing.md, textAlignVertical: 'top' },
  errorText: { flex: 1 },
  search: { justifyContent: 'center' },
  searchInput: { paddingLeft: 39, paddingRight: MIN_TARGET_SIZE },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}))
