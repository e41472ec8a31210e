import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** False until the screen is first shown. Unlike `useIsFocused`, it renders nothing when the screen is left. */
export function useWasFocused(): boolean {
  const navigation = useNavigation();
  const [wasFocused, setWasFocused] = useState(() => navigation.isFocused());
  useEffect(() => navigation.addListener('focus', () => setWasFocused(true)), [navigation]);
  return wasFocused;
}
