import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { STAR_VALUES } from '../../components/Stars';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';

const LEVEL_KEYS = ['poor', 'fair', 'okay', 'good', 'excellent'] as const;

interface StarInputProps {
  /** 0 until the user has chosen. */
  stars: number;
  hasError: boolean;
  onChange(stars: number): void;
}

export function StarInput({ stars, hasError, onChange }: StarInputProps): ReactElement {
  const { t } = useTranslation();
  const levelKey = LEVEL_KEYS[stars - 1];
  const caption = levelKey ? t(`ratings.levels.${levelKey}`) : t('ratings.starsPrompt');
  const error = hasError ? t('ratings.starsRequired') : undefined;
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);
  return (
    <View>
      <View role="radiogroup" aria-label={t('ratings.starsLabel')} style={styles.row}>
        {STAR_VALUES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={t('common.starCount', { count: value })}
            aria-checked={value === stars}
            onPress={() => {
              void selectionAsync();
              onChange(value);
            }}
            style={styles.star}
          >
            {value <= stars ? (
              <Icon name="star" size={40} color="star" />
            ) : (
              <Icon name="star-outline" size={40} color="onSurfaceVariant" />
            )}
          </Touchable>
        ))}
      </View>
      <AppText
        role={hasError ? 'alert' : undefined}
        weight="semiBold"
        color={hasError ? 'error' : 'onSurfaceVariant'}
        isCentered
      >
        {error ?? caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  star: { padding: spacing.xs },
});
