import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../constants/theme';

export function FormHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, paddingVertical: spacing.xs } });
