import { useIsFocused } from '@react-navigation/native';
import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

/** useQuery that fetches only while its screen is focused, and again on each return to it. */
export function useScreenQuery<Data, QueryError, Key extends QueryKey>(
  options: UseQueryOptions<Data, QueryError, Data, Key>,
): UseQueryResult<Data, QueryError> {
  const isFocused = useIsFocused();
  return useQuery({ staleTime: 0, ...options, subscribed: isFocused });
}
