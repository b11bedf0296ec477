import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, useLayoutEffect, useRef, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { ScrollView } from 'react-native';
import { spaces } from '../theme/tokens';
import { TouchContext } from './TouchWatch';

const SCROLLING = {
  contentContainerStyle: { paddingHorizontal: spaces.gutter, paddingBottom: spaces.gutter * 2 },
  keyboardShouldPersistTaps: 'handled',
} as const;

const STAY_AT_OFFSET = { disabled: true };
/** By default the first screenful is drawn two rows at a time, with a layout pass after each. */
const SCREENFUL_AT_ONCE = { initialDrawBatchSize: 12 };

type Props = PropsWithChildren<{ ref?: Ref<ScrollView> }>;

/** The part of a page that scrolls. */
export function Body(props: Props): ReactElement {
  return (
    <ScrollView
      className="flex-1"
      tabIndex={0}
      scrollEventThrottle={200}
      onScroll={useContext(TouchContext)}
      {...SCROLLING}
      {...props}
    />
  );
}

interface ListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top whenever this changes. */
  scrollResetKey?: string;
}

/** A body that is a long list. Rows are reused, so they must keep no state of their own. */
export function ListBody<Item>({ scrollResetKey, ...props }: ListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => {
    if (scrollResetKey !== undefined) list.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);
  return (
    <FlashList
      ref={list}
      tabIndex={0}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      overrideProps={SCREENFUL_AT_ONCE}
      onScroll={useContext(TouchContext)}
      {...SCROLLING}
      {...props}
    />
  );
}
