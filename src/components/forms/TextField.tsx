import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { Field, FieldBox, type FieldProps } from './Field';
import { fontFamilies, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { formatNumber } from '../../utils/format';
import { countCharacters } from '../../utils/text';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'maxLength'> {
  value: string;
  /** Shows a counter. `maxLength` would block a Hangul syllable that is still being composed. */
  characterLimit?: number | null;
  prefix?: string;
  suffix?: string;
  isPassword?: boolean;
  isEmphasized?: boolean;
  ref?: Ref<TextInput>;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const count = countCharacters(text);
  return (
    <AppText variant="secondary" color={count > limit ? 'error' : 'onSurfaceVariant'}>
      {formatNumber(count)} / {formatNumber(limit)}
    </AppText>
  );
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  style,
  characterLimit,
  prefix,
  suffix,
  isPassword,
  isEmphasized,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const counter = characterLimit ? (
    <CharacterCounter text={inputProps.value} limit={characterLimit} />
  ) : undefined;
  return (
    <Field {...{ label, isLabelHidden, error, hint, counter, style }}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        {Boolean(prefix) && <AppText color="onSurfaceVariant">{prefix}</AppText>}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...(isPassword && {
            secureTextEntry: !isPasswordVisible,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isEmphasized && inputProps.value !== '' && styles.emphasized,
          ]}
          {...inputProps}
        />
        {Boolean(suffix) && <AppText color="onSurfaceVariant">{suffix}</AppText>}
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'common.hidePassword' : 'common.showPassword')}
            size={22}
            color="onSurfaceVariant"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.visibilityButton}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    padding: 0,
    fontSize: 16,
    fontFamily: fontFamilies.regular,
    color: colors.onSurface,
  },
  multiline: { minHeight: 112, paddingVertical: spacing.md, textAlignVertical: 'top' },
  emphasized: { fontFamily: fontFamilies.semiBold },
  visibilityButton: { marginRight: -10 },
}));
