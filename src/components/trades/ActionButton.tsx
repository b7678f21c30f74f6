import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../Button';

/** A trade action in a ButtonRow. The primary variant takes most of the free width. */
export function ActionButton({ variant = 'primary', ...buttonProps }: ButtonProps): ReactElement {
  const style = variant === 'primary' ? styles.primary : styles.secondary;
  return <Button needsConnection variant={variant} style={style} {...buttonProps} />;
}

const styles = StyleSheet.create({
  primary: { flexGrow: 8, flexShrink: 1 },
  secondary: { flexGrow: 1, flexShrink: 1 },
});
