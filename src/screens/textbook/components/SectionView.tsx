import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Body, Deferred, TapGuard } from '../../../components';
import type { Block } from '../../../data/markdown';
import { BlockView } from './BlockView';

/** About one screen of blocks. Later blocks are mounted after the first paint. */
const INITIAL_BLOCK_COUNT = 12;

type Props = PropsWithChildren<{
  blocks: Block[];
  /** The index in `blocks` to scroll to on mount. Change the component's `key` to scroll again. */
  targetIndex: number;
  /** Normalised search terms to highlight. */
  words: readonly string[];
}>;

/**
 * Renders `blocks` and then `children`. It is not virtualised: a virtualised list estimates the heights of unmounted
 * blocks, and so can miss the target by several screens.
 */
export function SectionView({ blocks, targetIndex, words, children }: Props): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const scrollToTarget = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollView.current?.scrollTo({ y: nativeEvent.layout.height, animated: false });
  };
  const blockViews = blocks.map((block, index) => <BlockView key={index} block={block} words={words} />);
  const deferredIndex = targetIndex + INITIAL_BLOCK_COUNT;
  return (
    <Body ref={scrollView}>
      <TapGuard>
        {targetIndex > 0 && <View onLayout={scrollToTarget}>{blockViews.slice(0, targetIndex)}</View>}
        {blockViews.slice(targetIndex, deferredIndex)}
        <Deferred>
          {blockViews.slice(deferredIndex)}
          {children}
        </Deferred>
      </TapGuard>
    </Body>
  );
}
