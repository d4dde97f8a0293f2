import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';

import {
  createStyles,
  MAX_FIXED_FONT_SCALE,
  fontFamilies,
  radii,
  sizes,
  spacing,
  useTheme,
} from '@/constants/theme';

import { GlassSurface } from './GlassSurface';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<ComponentProps<typeof TextInput>, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name, unless `aria-label` is given. */
  placeholder: string;
  floating?: boolean;
  loading?: boolean;
  /** Replaces the magnifier, for example with a back button. */
  leading?: ReactNode;
}

export function SearchField({ floating, loading, leading, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const Surface = floating ? GlassSurface : View;

  return (
    <Surface style={[styles.field, !floating && styles.filled, isFocused && styles.focused]}>
      {leading ?? (
        <View style={styles.icon}>
          {loading ? (
            <ActivityIndicator aria-label={t('ui.loading')} color={colors.accent} />
          ) : (
            <Icon icon={faMagnifyingGlass} size={20} color="textSecondary" />
          )}
        </View>
      )}
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={faXmark}
          label={t('ui.clear')}
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Surface>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xxs,
    borderRadius: radii.full,
  },
  filled: { backgroundColor: colors.surface },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineColor: colors.accent },
  icon: { width: 44, alignItems: 'center', paddingLeft: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
