import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow, OfflineHint } from '../../components/layout/BottomBar';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ReportItem } from '../../services/api/generated';
import {
  dismissReportMutation,
  hideReportTargetMutation,
  restoreReportTargetMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';

interface ReportProps {
  report: ReportItem;
}

export function OpenTargetButton({ report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWork = report.targetType === 'work';

  function openTarget(): void {
    if (isWork) {
      navigation.push('WorkDetail', { workId: report.targetId });
    } else {
      navigation.push('ArtistProfile', { artistId: report.targetOwnerId });
    }
  }

  const label = t(isWork ? 'moderation.admin.openWork' : 'moderation.admin.openProfile');
  return (
    <Button variant="text" size="medium" label={label} onPress={openTarget} style={styles.link} />
  );
}

export function OpenReportActions({ report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const request = { path: { id: report.id } };
  const dismissal = useApiMutation({
    ...dismissReportMutation(),
    successMessage: t('moderation.admin.dismiss.success'),
  });
  const hiding = useApiMutation({
    ...hideReportTargetMutation(),
    successMessage: t('moderation.admin.hide.success'),
  });

  function confirmHiding(): void {
    requestConfirmation({
      title: t(`moderation.admin.hide.titles.${report.targetType}`, {
        title: report.snapshot.title,
        name: report.targetOwnerName ?? t('common.deletedUser'),
      }),
      message: t(`moderation.admin.hide.messages.${report.targetType}`),
      confirmLabel: t('moderation.admin.hide.label'),
      isDestructive: true,
      onConfirm: () => hiding.mutate(request),
    });
  }

  return (
    <>
      <ButtonRow>
        <OpenTargetButton report={report} />
        <Button
          variant="neutral"
          size="medium"
          label={t('moderation.admin.dismiss.label')}
          needsConnection
          isLoading={dismissal.isPending}
          isDisabled={hiding.isPending}
          onPress={() => dismissal.mutate(request)}
          style={styles.action}
        />
        <Button
          variant="destructive"
          size="medium"
          label={t('moderation.admin.hide.label')}
          needsConnection
          isLoading={hiding.isPending}
          isDisabled={dismissal.isPending}
          onPress={confirmHiding}
          style={styles.action}
        />
      </ButtonRow>
      <OfflineHint />
    </>
  );
}

export function RestoreAction({ report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { label, success, title, messages } = t('moderation.admin.restore', {
    returnObjects: true,
  });
  const { mutate, isPending } = useApiMutation({
    ...restoreReportTargetMutation(),
    successMessage: success,
  });

  function confirmRestore(): void {
    requestConfirmation({
      title,
      message: messages[report.targetType],
      confirmLabel: label,
      onConfirm: () => mutate({ path: { id: report.id } }),
    });
  }

  return (
    <>
      <Button
        variant="tinted"
        size="medium"
        icon="eye-outline"
        label={label}
        needsConnection
        isLoading={isPending}
        onPress={confirmRestore}
      />
      <OfflineHint />
    </>
  );
}

const styles = StyleSheet.create({ link: { marginRight: 'auto' }, action: { minWidth: 80 } });
