import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EDITOR_STEPS, type EditorStep } from './editorSteps';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { CONTROL_HEIGHT, radii, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';

interface StepIndicatorProps {
  currentStep: EditorStep;
  isStepFilled(step: EditorStep): boolean;
  onSelect(step: EditorStep): void;
}

export function StepIndicator({
  currentStep,
  isStepFilled,
  onSelect,
}: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = EDITOR_STEPS.indexOf(currentStep);
  return (
    <View role="tablist" style={styles.row}>
      {EDITOR_STEPS.map((step, index) => {
        const name = t(`listings.editor.steps.${step}`);
        const isCurrent = index === currentIndex;
        const isDone = index < currentIndex && isStepFilled(step);
        return (
          <Fragment key={step}>
            {index > 0 && (
              <View style={[styles.connector, index <= currentIndex && styles.highlighted]} />
            )}
            <Touchable
              role="tab"
              aria-label={t('listings.editor.stepLabel', { position: index + 1, name })}
              aria-selected={isCurrent}
              onPress={() => onSelect(step)}
              style={styles.step}
            >
              <View style={[styles.circle, (isCurrent || isDone) && styles.highlighted]}>
                {isDone ? (
                  <Icon name="checkmark" size={15} color="onPrimary" />
                ) : (
                  <AppText
                    variant="caption"
                    weight="bold"
                    color={isCurrent ? 'onPrimary' : 'onSurfaceVariant'}
                  >
                    {index + 1}
                  </AppText>
                )}
              </View>
              <AppText
                variant="secondary"
                weight="semiBold"
                color={isCurrent ? 'onSurface' : 'onSurfaceVariant'}
              >
                {name}
              </AppText>
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  step: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  circle: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
    backgroundColor: colors.surfaceVariant,
  },
  connector: { flexGrow: 1, height: 2, backgroundColor: colors.outlineVariant },
  highlighted: { backgroundColor: colors.primary },
}));
