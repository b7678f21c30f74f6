import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { SearchBox } from './SearchBox';
import { CONTROL_HEIGHT, fontFamilies, typography } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import type { SearchText } from '../../hooks/useSearchText';
import { IconButton } from '../IconButton';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onFocus' | 'onBlur'> {
  search: SearchText;
  placeholder: string;
}

export function SearchField({
  search,
  placeholder,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { textStore, changeText, submitText } = search;
  const text = useSyncExternalStore(textStore.subscribe, textStore.getValue);
  return (
    <SearchBox>
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => submitText(text)}
        style={styles.input}
        {...inputProps}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="onSurfaceVariant"
          label={t('explore.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </SearchBox>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    padding: 0,
    fontSize: typography.body.fontSize,
    fontFamily: fontFamilies.regular,
    color: colors.onSurface,
  },
}));
