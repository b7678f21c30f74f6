import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useSavedWork } from '../../hooks/useSavedWork';
import type { WorkReference } from '../../services/api/generated';
import { IconButton } from '../IconButton';

interface SaveButtonProps {
  work: Pick<WorkReference, 'id' | 'title'>;
  size?: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function SaveButton({ work, color, ...buttonProps }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isSaved, toggleSaved } = useSavedWork(work.id);
  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'error' : color}
      label={t(isSaved ? 'common.unsaveWork' : 'common.saveWork', { title: work.title })}
      onPress={toggleSaved}
      {...buttonProps}
    />
  );
}
