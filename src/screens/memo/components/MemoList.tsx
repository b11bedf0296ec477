import { memo, type ReactElement } from 'react';
import { EmptyState, ListBody } from '../../../components';
import type { Memo } from '../../../data/records';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { holdsAll, wordsOf } from '../../../study/search';
import { DraftRows } from './DraftRows';
import { MemoRow } from './MemoRow';

interface Props {
  memos: readonly Memo[];
  /** Returns each memo's normalised text, in the order of `memos`. */
  getSearchIndex: () => string[];
  query: string;
}

/** The memos that match `query`, or all of them if it is blank. */
export const MemoList = memo(({ memos, getSearchIndex, query }: Props): ReactElement => {
  const openTab = useOpenTab();
  const words = wordsOf(query);
  const emptyState = memos.length ? (
    <EmptyState glyph="search" title="見つかりませんでした" text="語句を短くして検索してください。" />
  ) : (
    <EmptyState
      glyph="memo"
      title="メモはまだありません"
      text={'解説やテキストで書いたメモが\nここに集まります。'}
      action={{ label: 'テキストを読む', onPress: () => openTab('Textbook') }}
    />
  );
  return (
    <ListBody
      data={words.length ? memos.filter((_, index) => holdsAll(getSearchIndex()[index], words)) : memos}
      scrollResetKey={query}
      keyExtractor={({ id }) => String(id)}
      ListHeaderComponent={<DraftRows />}
      ListEmptyComponent={emptyState}
      renderItem={({ item }) => <MemoRow memo={item} words={words} />}
    />
  );
});
