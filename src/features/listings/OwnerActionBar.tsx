import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOwnerActions } from './useOwnerActions';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BottomBar, ButtonRow } from '../../components/layout/BottomBar';
import { ViewTransactionButton } from '../../components/trades/ViewTransactionButton';
import type { WorkDetail } from '../../services/api/generated';

/** The bottom bar of the seller's own work. */
export function OwnerActionBar({ work }: { work: WorkDetail }): ReactElement {
  const { t } = useTranslation();
  const buttons = useOwnerActions(work);
  const { status, transactionId } = work;
  const note =
    status === 'active'
      ? work.bidCount > 0 && t('listings.owner.hasOffers')
      : t(`listings.owner.statusNotes.${status}`);
  return (
    <BottomBar needsConnection={buttons.length > 0}>
      {note && (
        <AppText variant="secondary" color="onSurfaceVariant" isCentered>
          {note}
        </AppText>
      )}
      {buttons.length > 0 && (
        <ButtonRow>
          {buttons.map((button) => (
            <Button key={button.label} {...button} needsConnection style={styles.button} />
          ))}
        </ButtonRow>
      )}
      {transactionId !== null && <ViewTransactionButton transactionId={transactionId} />}
    </BottomBar>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '48%' } });
