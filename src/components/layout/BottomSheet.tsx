import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Modal, Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSafeView } from './KeyboardSafeView';
import { SheetScrollView } from './SheetScrollView';
import { useSheetSlide } from './useSheetSlide';
import { radii, spacing } from '../../constants/theme';
import { useModalFocus } from '../../context/ModalStackContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export interface BottomSheetProps extends PropsWithChildren {
  isVisible: boolean;
  onClose(): void;
  title?: string;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
}

/** Paper's Modal supplies the backdrop and closes on Android's back button. */
export function BottomSheet({
  isVisible,
  onClose,
  title,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xxl;
  const isOpen = useIsFocused() && isVisible;
  // A Portal renders outside the screen, so the screen's navigation contexts are passed on.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const { slideStyle, dragGesture } = useSheetSlide(isOpen, onClose);
  const { isCovered, focusTargetRef } = useModalFocus(isOpen);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  const handle = <View style={styles.handle} />;
  const header =
    title === undefined ? (
      <Pressable
        ref={focusTargetRef}
        role="button"
        aria-label={t('common.close')}
        onPress={() => onClose()}
      >
        {handle}
      </Pressable>
    ) : (
      <>
        {handle}
        <View style={styles.header}>
          <View ref={focusTargetRef} accessible role="heading" style={styles.title}>
            <AppText variant="heading">{title}</AppText>
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      </>
    );

  return (
    <Portal>
      {/* Modal takes no accessibility props, and its backdrop must be hidden with the sheet. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.layer}>
        <Modal
          visible={isOpen}
          onDismiss={onClose}
          overlayAccessibilityLabel={t('common.dismiss')}
          style={styles.modal}
        >
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>
              <Animated.View
                role="dialog"
                aria-label={title}
                style={[
                  styles.sheet,
                  { maxHeight, paddingBottom: insets.bottom + spacing.md },
                  slideStyle,
                ]}
              >
                <KeyboardSafeView style={styles.body}>
                  <GestureDetector gesture={dragGesture}>
                    <View collapsable={false}>{header}</View>
                  </GestureDetector>
                  <SheetScrollView>{children}</SheetScrollView>
                  {footer && <View style={styles.footer}>{footer}</View>}
                </KeyboardSafeView>
              </Animated.View>
            </NavigationRouteContext>
          </NavigationContext>
        </Modal>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { flex: 1, pointerEvents: 'box-none' },
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: radii.chip,
    borderTopRightRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  body: { flexShrink: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.circle,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
}));
