import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Page, SearchField, TopBar } from '../../components';
import { once } from '../../data/once';
import { useRecord } from '../../store/hooks';
import { fold } from '../../study/search';
import { MemoList } from './components/MemoList';

export function MemoBookScreen(): ReactElement {
  const table = useRecord('memos');
  const memos = useMemo(() => [...table.all()].sort((a, b) => b.updatedAt - a.updatedAt), [table]);
  const getSearchIndex = useMemo(() => once(() => memos.map(memo => fold(memo.text))), [memos]);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <Page>
      <TopBar title="メモ帳" />
      {memos.length > 0 && (
        <SearchField label="メモを検索" query={query} onChange={setQuery} onFocus={getSearchIndex} />
      )}
      <MemoList memos={memos} getSearchIndex={getSearchIndex} query={deferredQuery} />
    </Page>
  );
}
