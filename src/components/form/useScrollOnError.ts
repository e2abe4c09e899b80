import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import type { View } from 'react-native';

import { useScrollIntoView } from '@/components/ui/FormScrollView';

/**
 * react-hook-form calls `focus` on the first invalid field. For a field that is not a text input,
 * this implements `focus` by scrolling to the view that has the returned ref.
 */
export function useScrollOnError(fieldRef: Ref<{ focus: () => void }>): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useImperativeHandle(fieldRef, () => ({ focus: () => scrollIntoView(viewRef.current) }));
  return viewRef;
}
