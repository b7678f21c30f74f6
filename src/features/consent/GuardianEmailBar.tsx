import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConsentForm } from './useConsentForm';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GuardianEmailField } from '../../components/forms/GuardianFields';
import { BottomBar, OfflineHint } from '../../components/layout/BottomBar';
import { BottomSheet } from '../../components/layout/BottomSheet';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import type { CurrentUser } from '../../services/api/generated';
import { getGuardianContactOptions } from '../../services/api/generated/@tanstack/react-query.gen';

interface ChangeEmailButtonProps {
  ownEmail: string;
  guardianEmail: string;
}

function ChangeEmailButton({ ownEmail, guardianEmail }: ChangeEmailButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const { form, isSubmitting, submitConsent } = useConsentForm(ownEmail, closeSheet);

  function openSheet(): void {
    form.reset({ guardianConsent: true, guardianEmail });
    setIsSheetVisible(true);
  }

  return (
    <>
      <Button
        variant="neutral"
        label={t('consent.email.change')}
        needsConnection
        onPress={openSheet}
      />
      <BottomSheet
        title={t('consent.email.sheetTitle')}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={
          <>
            <OfflineHint />
            <Button
              label={t('consent.submit')}
              needsConnection
              isLoading={isSubmitting}
              onPress={submitConsent}
            />
          </>
        }
      >
        <AppText color="onSurfaceVariant">{t('consent.email.sheetMessage')}</AppText>
        <GuardianEmailField
          control={form.control}
          name="guardianEmail"
          onSubmitEditing={submitConsent}
        />
      </BottomSheet>
    </>
  );
}

/** Shows where the guardian's link was sent. The email can be changed unless they withdrew consent. */
export function GuardianEmailBar({ user }: { user: CurrentUser }): ReactElement | null {
  const { t } = useTranslation();
  const guardianEmail = useScreenQuery(getGuardianContactOptions()).data?.guardianEmail;
  if (!guardianEmail) {
    return null;
  }
  return (
    <BottomBar needsConnection={user.guardianConsent}>
      <View accessible>
        <AppText variant="secondary" color="onSurfaceVariant" isCentered>
          {t('consent.email.sentTo')}
        </AppText>
        <AppText weight="semiBold" isCentered>
          {guardianEmail}
        </AppText>
      </View>
      {user.guardianConsent && (
        <ChangeEmailButton ownEmail={user.email} guardianEmail={guardianEmail} />
      )}
    </BottomBar>
  );
}
