/**
 * Confines screen readers to the topmost sheet or dialog. Paper's Modal does not: its
 * `accessibilityViewIsModal` hides only sibling views, and only on iOS.
 */
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from './ServicesContext';
import { Store } from '../utils/Store';

// Longer than Paper's fade-in, because a screen reader skips a transparent view.
const FOCUS_DELAY_MS = 300;

/** The IDs of the open modals, topmost last. */
const ModalStackContext = createContext(new Store<string[]>([]));

export function ModalStackProvider({ children }: PropsWithChildren): ReactElement {
  const [modalIds] = useState(() => new Store<string[]>([]));
  return <ModalStackContext value={modalIds}>{children}</ModalStackContext>;
}

/** Hides `children` from screen readers while any modal is open. */
export function ModalBackground({ children }: PropsWithChildren): ReactElement {
  const { subscribe, getValue } = useContext(ModalStackContext);
  const isCovered = useSyncExternalStore(subscribe, () => getValue().length > 0);
  return (
    // A view that is flattened only while uncovered would reparent every screen on each change.
    <View collapsable={false} aria-hidden={isCovered} style={styles.background}>
      {children}
    </View>
  );
}

interface ModalFocus {
  /** True while another modal is open above this one. */
  isCovered: boolean;
  /** The accessible view that takes the focus whenever this modal becomes the topmost. */
  focusTargetRef: RefObject<View | null>;
}

export function useModalFocus(isOpen: boolean): ModalFocus {
  const { moveAccessibilityFocus } = useDevice();
  const modalIds = useContext(ModalStackContext);
  const modalId = useId();
  const focusTargetRef = useRef<View>(null);
  const isCovered = useSyncExternalStore(modalIds.subscribe, () =>
    modalIds.getValue().slice(0, -1).includes(modalId),
  );

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    modalIds.setValue([...modalIds.getValue(), modalId]);
    return () => modalIds.setValue(modalIds.getValue().filter((id) => id !== modalId));
  }, [isOpen, modalIds, modalId]);

  useEffect(() => {
    if (!isOpen || isCovered) {
      return undefined;
    }
    const timeoutId = setTimeout(() => {
      if (focusTargetRef.current) {
        moveAccessibilityFocus(focusTargetRef.current);
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen, isCovered, moveAccessibilityFocus]);

  return { isCovered, focusTargetRef };
}

const styles = StyleSheet.create({ background: { flex: 1 } });
