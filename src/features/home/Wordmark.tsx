import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';

export function Wordmark(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.wordmark}>
      <Svg width={28} height={28} viewBox="0 0 28 28" fill="none">
        <Path d="M8.5 11 14 4.5 19.5 11" stroke={colors.primary} strokeWidth={1.7} />
        <Rect
          x={3}
          y={11}
          width={22}
          height={15}
          rx={2}
          stroke={colors.primary}
          strokeWidth={2.4}
        />
        <Circle cx={14} cy={3.5} r={2.7} fill={colors.logoAccent} />
      </Svg>
      <AppText variant="title" role="heading" color="primary" allowFontScaling={false}>
        Geolda
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
