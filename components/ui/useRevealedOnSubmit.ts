import { createContext, use, useEffect, useRef } from 'react';
import { View } from 'react-native';

/** The fields of a form that show an error now. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** Returns a ref for a field, which its form scrolls to when Save is refused. */
export function useRevealedOnSubmit(isInvalid: boolean) {
  const invalidFields = use(InvalidFieldsContext);
  const field = useRef<View>(null);

  useEffect(() => {
    const view = field.current;
    if (!isInvalid || !view) return;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [invalidFields, isInvalid]);

  return field;
}
