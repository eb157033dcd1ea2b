import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Tabs and pages under the top of the stack stay mounted, so `refetchOnMount` does not cover a return to them. */
export function useRefetchOnFocus({
  isStale,
  refetch,
}: Pick<UseQueryResult, 'isStale' | 'refetch'>): void {
  const navigation = useNavigation();

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (isStale) {
          refetch({ cancelRefetch: false });
        }
      }),
    [navigation, isStale, refetch],
  );
}
