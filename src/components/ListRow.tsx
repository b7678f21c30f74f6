import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card, Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { CONTROL_HEIGHT, spacing } from '../constants/theme';

export interface ListRowProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  value?: string;
  isDestructive?: boolean;
  hasChevron?: boolean;
  /** When defined, the row is one option of a radio group. */
  isSelected?: boolean;
}

export function ListRow({
  label,
  onPress,
  icon,
  value,
  isDestructive,
  hasChevron = true,
  isSelected,
}: ListRowProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'onSurfaceVariant'} />}
      <AppText
        color={isDestructive ? 'error' : 'onSurface'}
        weight={isSelected ? 'semiBold' : 'regular'}
        style={styles.label}
      >
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="secondary" color="onSurfaceVariant">
          {value}
        </AppText>
      )}
      {isSelected && <Icon name="checkmark" color="primary" />}
      {hasChevron && <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />}
    </Touchable>
  );
}

/** A card with a divider between its rows. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
