import {
  createContext,
  type RefObject,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '@/style/theme';

type ScrollToField = (field: View) => void;

interface ErrorScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  /** The value for `ErrorScrollContext`. */
  scrollToField: ScrollToField | null;
  /** Scrolls, once, to the first field that has or receives an error. */
  requestErrorScroll: () => void;
}

export const ErrorScrollContext = createContext<ScrollToField | null>(null);

export function useErrorScroll(): ErrorScroll {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [scrollToField, setScrollToField] = useState<ScrollToField | null>(
    null,
  );

  const requestErrorScroll = () => {
    let hasScrolled = false;
    const scrollOnce: ScrollToField = field => {
      if (!hasScrolled && contentRef.current) {
        hasScrolled = true;
        field.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({
            y: top - spacing.gutter,
            animated: !isMotionReduced,
          }),
        );
      }
    };
    setScrollToField(() => scrollOnce);
  };

  return { scrollViewRef, contentRef, scrollToField, requestErrorScroll };
}

/** Returns the ref for a field's outer view, which the enclosing form scrolls to when `hasError` is true. */
export function useErrorScrollTarget(
  hasError: boolean,
): RefObject<View | null> {
  const fieldRef = useRef<View>(null);
  const scrollToField = useContext(ErrorScrollContext);

  useEffect(() => {
    if (hasError && fieldRef.current) {
      scrollToField?.(fieldRef.current);
    }
  }, [hasError, scrollToField]);

  return fieldRef;
}
