import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Leaves room for the hint or error under the input. */
const BOTTOM_MARGIN = 36;

/**
 * Scrolls the focused input into the viewport that remains above the keyboard; iOS does not do so
 * for a multiline input. `contentRef` belongs on the ScrollView's only child.
 */
export function useScrollToFocusedInput() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  useFocusEffect(
    useCallback(() => {
      function scrollToInput(_left: number, top: number, _width: number, height: number) {
        const viewport = viewportRef.current;
        // An input that is taller than the viewport keeps its first line visible.
        const offset = Math.min(top, top + height + BOTTOM_MARGIN - viewport.height);
        if (offset > viewport.offset) {
          scrollRef.current?.scrollTo({ y: offset });
        }
      }
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        if (contentRef.current) {
          TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput);
        }
      });
      return () => subscription.remove();
    }, []),
  );

  const scrollHandlers: Pick<ScrollViewProps, 'onLayout' | 'onScroll'> = {
    onLayout: event => {
      viewportRef.current.height = event.nativeEvent.layout.height;
    },
    onScroll: event => {
      viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    },
  };
  return { scrollRef, contentRef, scrollHandlers };
}
