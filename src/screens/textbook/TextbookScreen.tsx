import { useDeferredValue, useState, type ReactElement } from 'react';
import { Page, SearchField, TabTitle } from '../../components';
import { Contents } from './components/Contents';
import { SearchResults, unitIndex } from './components/SearchResults';

export function TextbookScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query.trim());
  return (
    <Page>
      <TabTitle title="テキスト" />
      {/* The index is built while the keyboard rises, so that the first keystroke does not pay for it. */}
      <SearchField label="テキストを検索" query={query} onChange={setQuery} onFocus={unitIndex} />
      {searched ? <SearchResults query={searched} /> : <Contents />}
    </Page>
  );
}
