import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface ProfileToolbarProps extends PropsWithChildren {
  title?: string;
  /** Floats the buttons over the cover, with no title or background. */
  isOverlay: boolean;
}

export function ProfileToolbar({ title, isOverlay, children }: ProfileToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.toolbar, !isOverlay && styles.opaque]}>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        isOverlay={isOverlay}
        onPress={navigation.goBack}
      />
      <AppText aria-hidden variant="heading" numberOfLines={1} style={styles.title}>
        {!isOverlay && title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  opaque: {
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
}));
