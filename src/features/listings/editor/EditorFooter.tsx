import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ListingEditorState } from './useListingEditor';
import { Button } from '../../../components/Button';
import { BottomBar, ButtonRow } from '../../../components/layout/BottomBar';

export function EditorFooter({ editor }: { editor: ListingEditorState }): ReactElement {
  const { t } = useTranslation();
  const { previousStep, nextStep, pendingMode, isPublished } = editor;
  return (
    <BottomBar needsConnection={!nextStep}>
      <ButtonRow>
        {previousStep && (
          <Button
            variant="neutral"
            label={t('common.back')}
            onPress={() => editor.setStep(previousStep)}
          />
        )}
        {nextStep ? (
          <Button
            label={t('common.continue')}
            onPress={() => editor.continueToStep(nextStep)}
            style={styles.mainButton}
          />
        ) : (
          <Button
            label={t(isPublished ? 'listings.editor.saveChanges' : 'listings.editor.publish')}
            needsConnection
            isLoading={pendingMode === 'complete'}
            isDisabled={pendingMode === 'draft'}
            onPress={() => editor.submitListing('complete')}
            style={styles.mainButton}
          />
        )}
      </ButtonRow>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ mainButton: { flexGrow: 1 } });
