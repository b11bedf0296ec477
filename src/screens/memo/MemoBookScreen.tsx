import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { EmptyState, ListBody, Page, SearchField, TopBar } from '../../components';
import { once } from '../../data/once';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRecord } from '../../store/hooks';
import { fold, holdsAll, wordsOf } from '../../study/search';
import { DraftRows } from './components/DraftRows';
import { MemoRow } from './components/MemoRow';

export function MemoBookScreen(): ReactElement {
  const openTab = useOpenTab();
  const table = useRecord('memos');
  const memos = useMemo(() => [...table.all()].sort((a, b) => b.updatedAt - a.updatedAt), [table]);
  const foldedTexts = useMemo(() => once(() => memos.map(memo => fold(memo.text))), [memos]);
  const [query, setQuery] = useState('');
  const words = wordsOf(useDeferredValue(query));

  const empty = memos.length ? (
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
    <Page>
      <TopBar title="メモ帳" />
      {memos.length > 0 && <SearchField label="メモを検索" query={query} onChange={setQuery} onFocus={foldedTexts} />}
      <ListBody
        data={words.length ? memos.filter((_, index) => holdsAll(foldedTexts()[index], words)) : memos}
        keyExtractor={memo => String(memo.id)}
        ListHeaderComponent={<DraftRows />}
        ListEmptyComponent={empty}
        renderItem={({ item }) => <MemoRow memo={item} words={words} />}
      />
    </Page>
  );
}
