import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../components/IconButton';
import { spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';
import { ZoomableGallery } from '../features/workDetail/ZoomableGallery';
import type { ScreenProps } from '../navigation/types';

export function ImageViewerScreen({ route, navigation }: ScreenProps<'ImageViewer'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <ZoomableGallery {...route.params} onDismiss={navigation.goBack} />
      <IconButton
        isOverlay
        icon="close"
        label={t('common.close')}
        onPress={navigation.goBack}
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  closeButton: { position: 'absolute', left: spacing.sm },
}));
