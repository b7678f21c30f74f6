import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../Button';

/** A text action at the trailing edge of a ScreenHeader. */
export function HeaderButton(props: Omit<ButtonProps, 'variant' | 'size' | 'style'>): ReactElement {
  return <Button variant="text" size="medium" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { maxWidth: '50%', paddingHorizontal: 10 } });
