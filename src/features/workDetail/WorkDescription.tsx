import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';

const COLLAPSED_LINE_COUNT = 4;
// More Latin characters than COLLAPSED_LINE_COUNT lines hold on a wide phone.
const COLLAPSIBLE_LENGTH = 240;

export function WorkDescription({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    text.length > COLLAPSIBLE_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <View>
      <AppText numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </AppText>
      {isCollapsible && (
        <Button
          variant="text"
          size="medium"
          label={t(isExpanded ? 'workDetail.showLess' : 'workDetail.readMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start' } });
