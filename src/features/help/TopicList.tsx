import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconCircle, type IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListRow';
import { spacing, type Tone } from '../../constants/theme';

interface TopicListProps<Key extends string> {
  heading: string;
  /** Its keys choose the topics and their order. */
  icons: Record<Key, IconName>;
  topics: Record<NoInfer<Key>, { title: string; text: string }>;
  tone?: Tone;
}

export function TopicList<Key extends string>({
  heading,
  icons,
  topics,
  tone,
}: TopicListProps<Key>): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading">
        {heading}
      </AppText>
      <ListGroup>
        {(Object.keys(icons) as Key[]).map((key) => (
          <View key={key} accessible style={styles.topic}>
            <IconCircle name={icons[key]} tone={tone} />
            <View style={styles.text}>
              <AppText weight="semiBold">{topics[key].title}</AppText>
              <AppText color="onSurfaceVariant">{topics[key].text}</AppText>
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingVertical: spacing.xs },
  topic: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
});
