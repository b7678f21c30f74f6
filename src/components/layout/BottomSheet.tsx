import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSafeView } from './KeyboardSafeView';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 220;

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
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
    offset.set(withTiming(isOpen ? 0 : SLIDE_DISTANCE, { duration: SLIDE_DURATION_MS }));
  }, [isOpen, offset]);

  return (
    <Portal>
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
                <View style={styles.handle} />
                {title !== undefined && (
                  <View style={styles.header}>
                    <AppText variant="heading" role="heading" style={styles.title}>
                      {title}
                    </AppText>
                    <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                  </View>
                )}
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
                {footer && <View style={styles.footer}>{footer}</View>}
              </KeyboardSafeView>
            </Animated.View>
          </NavigationRouteContext>
        </NavigationContext>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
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
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
}));
