import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ListingEditorState } from './useListingEditor';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { spacing } from '../../../constants/theme';

export function PhotosStep({ editor }: { editor: ListingEditorState }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="secondary" color="onSurfaceVariant" style={styles.subheading}>
        {t('listings.editor.photosHint', { count: editor.uploads.maximumCount })}
      </AppText>
      <PhotoGrid
        uploads={editor.uploads}
        hasCover
        error={editor.hasPhotoError ? t('listings.editor.photoRequired') : undefined}
      />
      <Notice icon="bulb-outline" tone="warning" message={t('listings.editor.photosTip')} />
    </>
  );
}

const styles = StyleSheet.create({ subheading: { marginTop: -spacing.md } });
