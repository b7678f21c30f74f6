import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';

interface PageCounterProps {
  index: number;
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function PageCounter({ index, count, style }: PageCounterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useChangeAnnouncement(t('workDetail.photo', { position: index + 1, total: count }));
  return (
    <View style={[styles.counter, style]}>
      <AppText variant="caption" weight="semiBold" color="onOverlay">
        {index + 1} / {count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  counter: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.circle,
    backgroundColor: colors.overlay,
  },
}));
