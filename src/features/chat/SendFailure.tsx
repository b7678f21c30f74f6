import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QueuedMessage } from './sendQueueStorage';
import { useDeleteQueuedMessage } from './useDeleteQueuedMessage';
import { useSendQueue } from './useSendQueue';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/layout/BottomBar';

/** Why the server refused a message, with Retry and Delete. */
export function SendFailure({ message }: { message: QueuedMessage }): ReactElement | null {
  const { t } = useTranslation();
  const queue = useSendQueue();
  const deleteMessage = useDeleteQueuedMessage();
  if (!message.errorCode) {
    return null;
  }
  return (
    <View style={styles.failure}>
      <AppText role="alert" variant="secondary" color="error" style={styles.reason}>
        {t(`errors.${message.errorCode}`)}
      </AppText>
      <ButtonRow>
        <Button
          variant="destructive"
          size="small"
          label={t('common.delete')}
          onPress={() => deleteMessage(message)}
        />
        <Button
          variant="tinted"
          size="small"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => queue.retryMessage(message.clientId)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'flex-end', gap: 6, paddingVertical: 6 },
  reason: { textAlign: 'right' },
});
