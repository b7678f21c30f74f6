import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { useModalFocus } from './ModalStackContext';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { radii, spacing } from '../constants/theme';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
}

const ConfirmationContext = createContext<(request: ConfirmationRequest) => void>(() => {});

export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  // The request outlives `isVisible`, so the text stays during the closing animation.
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const { focusTargetRef } = useModalFocus(isVisible);

  const requestConfirmation = useCallback((newRequest: ConfirmationRequest) => {
    Keyboard.dismiss();
    setRequest(newRequest);
    setIsVisible(true);
  }, []);

  const closeDialog = (): void => setIsVisible(false);

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      <Dialog visible={isVisible} onDismiss={closeDialog} style={styles.dialog}>
        {request && (
          <ScrollView
            role="alertdialog"
            aria-label={request.title}
            contentContainerStyle={styles.content}
          >
            <View ref={focusTargetRef} accessible role="heading">
              <AppText variant="heading">{request.title}</AppText>
            </View>
            <AppText color="onSurfaceVariant" style={styles.message}>
              {request.message}
            </AppText>
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'destructive' : 'primary'}
              onPress={() => {
                closeDialog();
                request.onConfirm();
              }}
            />
            <Button
              label={request.cancelLabel ?? t('common.cancel')}
              variant="neutral"
              onPress={closeDialog}
            />
          </ScrollView>
        )}
      </Dialog>
    </ConfirmationContext>
  );
}

export function useConfirmation(): (request: ConfirmationRequest) => void {
  return useContext(ConfirmationContext);
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.chip, maxHeight: '90%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  message: { marginBottom: spacing.md },
});
