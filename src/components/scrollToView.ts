import { createContext, useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** Leaves room for the label above the view. */
const TOP_MARGIN = 32;

type ScrollToView = (view: Pick<View, 'measureLayout'>) => void;

/** Scrolls the enclosing screen or sheet until a view is at the top, or as near as it can be. */
export const ScrollToViewContext = createContext<ScrollToView | null>(null);

/** `contentRef` belongs on a view that holds all the content of the scroll view at `scrollRef`. */
export function useScrollToView<Scroller extends Pick<ScrollView, 'scrollTo'>>() {
  const scrollRef = useRef<Scroller>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback<ScrollToView>((view) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top - TOP_MARGIN }),
    );
  }, []);
  return { scrollRef, contentRef, scrollToView };
}
