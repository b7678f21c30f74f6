import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { CONTROL_HEIGHT, radii } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Icon } from '../Icon';

/** The filled box of Explore's search field and of Home's link to it. */
export function SearchBox({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={useStyles().box}>
      <Icon name="search" size={20} color="onSurfaceVariant" />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
