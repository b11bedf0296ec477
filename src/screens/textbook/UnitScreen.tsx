import { useMemo, type ReactElement } from 'react';
import { ActionButton, Footer, GlyphButton, ListBody, Page, TopBar } from '../../components';
import { bank } from '../../data/bank';
import { parseMarkdown } from '../../data/markdown';
import { usePractice } from '../../hooks/usePractice';
import { useStudyTime } from '../../hooks/useStudyTime';
import type { StackProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffered } from '../../store/selectors/access';
import { wordsOf } from '../../study/search';
import { firstMatchIn } from '../../study/unitSearch';
import { SourceMemos } from '../memo/components/SourceMemos';
import { BlockView } from './components/BlockView';

export function UnitScreen({ navigation, route }: StackProps<'Unit'>): ReactElement {
  const { unitId, query = '' } = route.params;
  const { title = '', body = '', questionIds = [] } = bank.units.find(unitId) ?? {};
  const blocks = useMemo(() => parseMarkdown(body), [body]);
  const words = useMemo(() => wordsOf(query), [query]);
  const match = useMemo(() => firstMatchIn(blocks, words), [blocks, words]);
  const related = questionIds.filter(useAppSelector(selectIsOffered));
  const practice = usePractice();
  useStudyTime('reading');
  return (
    <Page>
      <TopBar title={title}>
        <GlyphButton
          glyph="memo"
          label="この単元のメモを書く"
          onPress={() => navigation.navigate('MemoEditor', { sourceType: 'unit', sourceId: unitId })}
        />
      </TopBar>
      <ListBody
        data={blocks}
        keyExtractor={(_, index) => String(index)}
        // Blocks above a match are measured only when they are scrolled to, and must not push the text about.
        maintainVisibleContentPosition={{ disabled: false }}
        getItemType={block => block.kind}
        initialScrollIndex={match > 0 ? match : undefined}
        renderItem={({ item }) => <BlockView block={item} words={words} />}
        ListFooterComponent={<SourceMemos sourceType="unit" sourceId={unitId} />}
      />
      {related.length > 0 && (
        <Footer>
          <ActionButton label={`関連問題を解く（${related.length}問）`} onPress={() => practice.workThrough(related)} />
        </Footer>
      )}
    </Page>
  );
}
