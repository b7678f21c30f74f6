import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AddPhotoTile } from './AddPhotoTile';
import { PhotoTile } from './PhotoTile';
import type { PhotoUploads } from './usePhotoUploads';
import { spacing } from '../../constants/theme';
import { getErrorMessage } from '../../services/api/errors';
import { Field } from '../forms/Field';

// The column width that a tile's full text needs at a font scale of 1.
const MINIMUM_FULL_COLUMN_WIDTH = 140;

interface PhotoGridProps {
  uploads: PhotoUploads;
  /** Marks the first photo as the cover and lets the user choose another. */
  hasCover?: boolean;
  columnCount?: number;
  /** The form's error. The cause of a failed upload takes precedence. */
  error?: string;
}

export function PhotoGrid({
  uploads,
  hasCover = false,
  columnCount = 2,
  error,
}: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / columnCount < MINIMUM_FULL_COLUMN_WIDTH * fontScale;
  // Rounded down, because a row that sums to over 100% wraps its last cell.
  const cellStyle = [styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` } as const];
  const failedPhoto = uploads.photos.find((photo) => photo.status === 'failed');
  return (
    <Field
      label={t('photos.label')}
      isLabelHidden
      error={failedPhoto ? getErrorMessage(failedPhoto.error) : error}
    >
      <View style={styles.grid}>
        {uploads.photos.map((photo, index) => (
          <View key={photo.id} style={cellStyle}>
            <PhotoTile {...{ uploads, photo, hasCover, isCompact }} position={index + 1} />
          </View>
        ))}
        {uploads.photos.length < uploads.maximumCount && (
          <View style={cellStyle}>
            <AddPhotoTile uploads={uploads} isCompact={isCompact} />
          </View>
        )}
      </View>
      {uploads.picker.pickerSheets}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
