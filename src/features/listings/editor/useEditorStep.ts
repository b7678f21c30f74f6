import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { EDITOR_STEPS, type EditorStep } from './editorSteps';

export interface StepNavigation {
  step: EditorStep;
  previousStep: EditorStep | undefined;
  nextStep: EditorStep | undefined;
  setStep(step: EditorStep): void;
}

/** Android's back button returns to the previous step before it closes the editor. */
export function useEditorStep(): StepNavigation {
  const [step, setStep] = useState<EditorStep>('photos');
  const stepIndex = EDITOR_STEPS.indexOf(step);
  const previousStep: EditorStep | undefined = EDITOR_STEPS[stepIndex - 1];

  useFocusEffect(
    useCallback(() => {
      if (!previousStep) {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep(previousStep);
        return true;
      });
      return () => subscription.remove();
    }, [previousStep]),
  );

  return { step, previousStep, nextStep: EDITOR_STEPS[stepIndex + 1], setStep };
}
