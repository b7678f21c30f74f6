import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconCircle } from './Icon';
import { radii } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';
import type { UserSummary } from '../services/api/generated';
import { resolveApiUrl } from '../services/api/urls';

interface AvatarProps {
  user: Pick<UserSummary, 'displayName' | 'avatarUrl'>;
  size: number;
}

export function Avatar({ user: { displayName, avatarUrl }, size }: AvatarProps): ReactElement {
  const styles = useStyles();
  const style = [styles.circle, { width: size, height: size }];
  if (avatarUrl) {
    return <Image source={resolveApiUrl(avatarUrl)} recyclingKey={avatarUrl} style={style} />;
  }
  if (!displayName) {
    return <IconCircle name="person" size={size} tone="neutral" />;
  }
  const [initial = ''] = displayName;
  return (
    <View aria-hidden style={style}>
      <AppText
        weight="bold"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
    backgroundColor: colors.primaryTint,
  },
}));
