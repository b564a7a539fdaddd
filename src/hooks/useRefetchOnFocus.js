import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Runs a query again when the user comes back to its screen. */
export function useRefetchOnFocus({ refetch }) {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetch()),
    [navigation, refetch],
  );
}
