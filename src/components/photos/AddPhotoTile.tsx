import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import type { PhotoUploads } from './usePhotoUploads';
import { radii } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface AddPhotoTileProps {
  uploads: PhotoUploads;
  isCompact: boolean;
}

export function AddPhotoTile({ uploads, isCompact }: AddPhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPreparing, openPicker } = uploads.picker;
  const label = t(isPreparing ? 'photos.preparing' : 'photos.add');
  const counter = `${uploads.photos.length} / ${uploads.maximumCount}`;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={counter}
      aria-busy={isPreparing}
      disabled={isPreparing}
      onPress={openPicker}
      style={styles.tile}
    >
      {isPreparing ? (
        <ActivityIndicator size={30} />
      ) : (
        <Icon name="camera-outline" size={30} color="primary" />
      )}
      {!isCompact && (
        <AppText weight="semiBold" color="primary" isCentered>
          {label}
        </AppText>
      )}
      <AppText variant="caption" color="primary">
        {counter}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.card,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
