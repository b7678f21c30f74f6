import type { ReactElement } from 'react';

import { ReportSheet } from '../features/moderation/ReportSheet';
import type { ScreenProps } from '../navigation/types';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  return <ReportSheet target={route.params} />;
}
