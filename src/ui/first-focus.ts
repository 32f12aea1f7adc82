import { type ComponentRef, type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

type Input = ComponentRef<typeof TextInput>;

/** Android raises no keyboard before a sheet's window has the focus, and does not tell when that is. */
const WINDOW_READY_MS = Platform.OS === 'android' ? 150 : 0;

/** Props in place of a phone's own `autoFocus`, which comes too early on Android and selects no text on iOS. */
export function useFirstFocus(wanted: boolean | undefined, outer: Ref<Input> | undefined) {
  const ref = useRef<Input>(null);
  const onPhone = Platform.OS !== 'web';
  const focusLater = useRef(wanted && onPhone);
  useImperativeHandle(outer, () => ref.current!, []);
  useEffect(() => {
    if (!focusLater.current) return;
    const timer = setTimeout(() => ref.current?.focus(), WINDOW_READY_MS);
    return () => clearTimeout(timer);
  }, []);
  return { ref, autoFocus: wanted && !onPhone };
}
