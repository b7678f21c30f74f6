import { useState } from 'react';

import { EDITOR_STEPS, type EditorStep } from './editorSteps';
import { useBackButton } from '../../../hooks/useBackButton';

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

  useBackButton(previousStep !== undefined, () => previousStep && setStep(previousStep));

  return { step, previousStep, nextStep: EDITOR_STEPS[stepIndex + 1], setStep };
}
