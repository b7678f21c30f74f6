import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailsStep } from './DetailsStep';
import { EditorFooter } from './EditorFooter';
import { EditorFrame } from './EditorFrame';
import { PhotosStep } from './PhotosStep';
import { PriceStep } from './PriceStep';
import { StepIndicator } from './StepIndicator';
import type { EditorSource } from './useEditorSource';
import { useListingEditor } from './useListingEditor';
import { AppText } from '../../../components/AppText';
import { FormLayout } from '../../../components/forms/FormLayout';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { spacing } from '../../../constants/theme';

export function ListingEditor({ source }: { source: EditorSource }): ReactElement {
  const { t } = useTranslation();
  const editor = useListingEditor(source);
  const { step, isPublished, pendingMode } = editor;
  const headerSaveMode = isPublished ? 'complete' : 'draft';
  const saveButton = (
    <HeaderButton
      label={t(isPublished ? 'common.save' : 'listings.editor.saveDraft')}
      needsConnection
      isLoading={pendingMode === headerSaveMode}
      isDisabled={pendingMode !== undefined}
      onPress={() => editor.submitListing(headerSaveMode)}
    />
  );
  return (
    <EditorFrame isNewWork={!source.work} actions={saveButton}>
      {/* The key starts each step scrolled to its top. */}
      <FormLayout
        key={step}
        footer={<EditorFooter editor={editor} />}
        contentStyle={styles.content}
      >
        <View style={styles.heading}>
          <StepIndicator
            currentStep={step}
            isStepFilled={editor.isStepFilled}
            onSelect={editor.setStep}
          />
          <AppText variant="title" role="heading">
            {t(`listings.editor.headings.${step}`)}
          </AppText>
        </View>
        {step === 'photos' && <PhotosStep editor={editor} />}
        {step === 'details' && <DetailsStep form={editor.form} />}
        {step === 'price' && <PriceStep editor={editor} />}
      </FormLayout>
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  heading: { gap: spacing.sm },
});
