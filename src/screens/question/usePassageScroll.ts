import { useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

interface PassageScroll {
  scroller: RefObject<ScrollView | null>;
  viewport: RefObject<View | null>;
  content: RefObject<View | null>;
  keepParagraph: (paragraph: number) => (view: View | null) => void;
  /** Centres the point `share` (0 to 1) of the way down a paragraph. */
  centreOn: (paragraph: number, share: number) => void;
}

/** A span inside text cannot be measured, but in Japanese its place in the paragraph gives its line closely enough. */
export function usePassageScroll(): PassageScroll {
  const scroller = useRef<ScrollView>(null);
  const viewport = useRef<View>(null);
  const content = useRef<View>(null);
  const paragraphs = useRef<(View | null)[]>([]);
  return {
    scroller,
    viewport,
    content,
    keepParagraph: paragraph => view => {
      paragraphs.current[paragraph] = view;
    },
    centreOn: (paragraph, share) => {
      if (!content.current) return;
      paragraphs.current[paragraph]?.measureLayout(content.current, (_left, top, _width, height) =>
        viewport.current?.measure((_x, _y, _across, visible) =>
          scroller.current?.scrollTo({ y: Math.max(0, top + height * share - visible / 2), animated: false }),
        ),
      );
    },
  };
}
