import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { recordSearch, type SearchInput } from './useSearchInput';
import { IconButton } from '../../components/IconButton';
import { SearchBox } from '../../components/works/SearchBox';
import { CONTROL_HEIGHT, fontFamilies, typography } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';

export function SearchField({ searchInput }: { searchInput: SearchInput }): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { textStore, isHistoryVisible, startEditing, changeText, submitText } = searchInput;
  const text = useSyncExternalStore(textStore.subscribe, textStore.getValue);
  return (
    <SearchBox>
      <TextInput
        role="searchbox"
        aria-label={t('explore.searchPlaceholder')}
        placeholder={t('explore.searchPlaceholder')}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        autoFocus={isHistoryVisible}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={changeText}
        onFocus={startEditing}
        // Results appear during typing, so many searches end without a submit.
        onBlur={() => recordSearch(textStore.getValue())}
        onSubmitEditing={() => submitText(text)}
        style={styles.input}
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
