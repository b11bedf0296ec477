import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { GlyphButton, ListBody, Page, TopBar } from '../../components';
import { bank } from '../../data/bank';
import { parseMarkdown, type Block } from '../../data/markdown';
import { useStudyTime } from '../../hooks/useStudyTime';
import type { StackProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffered } from '../../store/selectors/access';
import { wordsOf } from '../../study/search';
import { firstMatchIn } from '../../study/unitSearch';
import { SourceMemos } from '../memo/components/SourceMemos';
import { PractiseThese } from '../question/PractiseThese';
import { BlockView } from './components/BlockView';
import { Outline } from './components/Outline';

export function UnitScreen({ navigation, route }: StackProps<'Unit'>): ReactElement {
  const { unitId, query = '' } = route.params;
  const { title = '', body = '', questionIds = [] } = bank.units.find(unitId) ?? {};
  const blocks = useMemo(() => parseMarkdown(body), [body]);
  const words = useMemo(() => wordsOf(query), [query]);
  const match = useMemo(() => firstMatchIn(blocks, words), [blocks, words]);
  const related = questionIds.filter(useAppSelector(selectIsOffered));
  const list = useRef<FlashListRef<Block>>(null);
  useStudyTime('reading');
  return (
    <Page>
      <TopBar title={title}>
        <Outline blocks={blocks} onGo={index => list.current?.scrollToIndex({ index, animated: false })} />
        <GlyphButton
          glyph="memo"
          label="この単元のメモを書く"
          onPress={() => navigation.navigate('MemoEditor', { sourceType: 'unit', sourceId: unitId })}
        />
      </TopBar>
      <ListBody
        ref={list}
        data={blocks}
        keyExtractor={(_, index) => String(index)}
        // Blocks above a match are measured only when they are scrolled to, and must not push the text about.
        maintainVisibleContentPosition={{ disabled: false }}
        getItemType={block => block.kind}
        initialScrollIndex={match > 0 ? match : undefined}
        renderItem={({ item }) => <BlockView block={item} words={words} />}
        ListFooterComponent={<SourceMemos sourceType="unit" sourceId={unitId} />}
      />
      <PractiseThese questionIds={related} label={`関連問題を解く（全${related.length}問）`} />
    </Page>
  );
}
