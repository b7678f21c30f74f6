import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  /** `stack` has a back arrow, `modal` a close button, and `tab` a large title. */
  variant?: 'stack' | 'modal' | 'tab';
  actions?: ReactNode;
  hasBorder?: boolean;
}

/** `children` replace the title. */
export function ScreenHeader({
  title,
  variant = 'stack',
  actions,
  hasBorder = true,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, hasBorder && styles.border]}>
      {variant === 'stack' && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      {variant === 'modal' && (
        <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
      )}
      <View style={[styles.title, variant === 'tab' && styles.tabTitle]}>
        {children}
        {title !== undefined && (
          <AppText
            variant={variant === 'tab' ? 'title' : 'heading'}
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  border: { borderBottomWidth: 1, borderColor: colors.outlineVariant },
  title: { flex: 1, paddingHorizontal: 6 },
  tabTitle: { paddingLeft: spacing.lg - 6 },
}));
