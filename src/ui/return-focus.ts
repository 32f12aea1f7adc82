import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** Gives the focus back to what had it before this component. The web's Modal forgets that if a field takes it. */
export function useReturnFocus(): void {
  const [opener] = useState(() => (Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null));
  useEffect(() => () => opener?.focus(), [opener]);
}
