import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { EmptyState, ListBody, Prose, Row } from '../../../components';
import { bank } from '../../../data/bank';
import { once } from '../../../data/once';
import { snippetOf, wordsOf } from '../../../study/search';
import { indexUnits, matchedText, respelt, searchUnits } from '../../../study/unitSearch';
import { SUBJECT_NAMES } from '../../../wording/labels';

export const unitIndex = once(() => indexUnits(bank.units.all()));

export const SearchResults = memo(({ query: typed }: { query: string }): ReactElement => {
  const navigation = useNavigation();
  const found = searchUnits(unitIndex(), wordsOf(typed));
  const query = found.length ? typed : respelt(typed);
  const words = wordsOf(query);
  return (
    <ListBody
      data={query === typed ? found : searchUnits(unitIndex(), words)}
      scrollResetKey={query}
      keyExtractor={hit => hit.unit.id}
      ListEmptyComponent={
        <EmptyState
          glyph="search"
          title="見つかりませんでした"
          text="語句を短くするか、別の言い方で検索してください。"
        />
      }
      renderItem={({ item: hit }) => (
        <Row
          detail={`${SUBJECT_NAMES[hit.unit.subject]}・${hit.count}か所`}
          onPress={() => navigation.navigate('Unit', { unitId: hit.unit.id, query })}
        >
          <Prose kind="plain" bold text={hit.unit.title} words={words} />
          <Prose kind="small" text={snippetOf(matchedText(hit), words)} words={words} />
        </Row>
      )}
    />
  );
});
