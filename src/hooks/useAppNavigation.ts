import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { RootStackParams } from '../navigation/types';

export function useAppNavigation(): StackNavigationProp<RootStackParams> {
  return useNavigation();
}
