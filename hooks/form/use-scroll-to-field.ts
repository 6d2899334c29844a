import { type RefObject, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { clampValue } from '../drawing/projection';

/** Includes the hint shared by two side-by-side fields, which is outside both. */
const BOTTOM_MARGIN_PX = 28;

interface ScrollToField {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Ref for the view that contains every field. */
  contentRef: RefObject<View | null>;
  setFocusedField: (field: View | null) => void;
}

/** Keeps the focused field, with its label and message, visible when the keyboard resizes the form. */
export function useScrollToField(): ScrollToField {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);
  const viewportRef = useRef({ topPx: 0, heightPx: 0 });

  function scrollToField(): void {
    if (!contentRef.current) return;
    fieldRef.current?.measureLayout(contentRef.current, (_x, fieldTopPx, _width, fieldHeightPx) => {
      const { topPx, heightPx } = viewportRef.current;
      const minOffsetPx = fieldTopPx + fieldHeightPx + BOTTOM_MARGIN_PX - heightPx;
      const offsetPx = clampValue(topPx, minOffsetPx, fieldTopPx - SPACE.xs);
      if (offsetPx !== topPx) scrollRef.current?.scrollTo({ y: offsetPx });
    });
  }

  return {
    contentRef,
    setFocusedField(field) {
      fieldRef.current = field;
      scrollToField();
    },
    scrollProps: {
      ref: scrollRef,
      keyboardShouldPersistTaps: 'handled',
      scrollEventThrottle: 32,
      onContentSizeChange: scrollToField,
      onScroll({ nativeEvent }) {
        viewportRef.current.topPx = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        viewportRef.current.heightPx = nativeEvent.layout.height;
        scrollToField();
      },
    },
  };
}
