import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { Deferred, GlyphButton, ListBody, Page, TopBar } from '../../components';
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
import { groupBlocks } from './blockGroups';
import { BlockView } from './components/BlockView';
import { Outline } from './components/Outline';

export function UnitScreen({ navigation, route }: StackProps<'Unit'>): ReactElement {
  const { unitId, query = '' } = route.params;
  const { title = '', body = '', questionIds = [] } = bank.units.find(unitId) ?? {};
  const blocks = useMemo(() => parseMarkdown(body), [body]);
  const words = useMemo(() => wordsOf(query), [query]);
  const matchIndex = useMemo(() => firstMatchIn(blocks, words), [blocks, words]);
  const groups = useMemo(() => {
    const scrollTargets = blocks.filter((block, index) => block.kind === 'heading' || index === matchIndex);
    return groupBlocks(blocks, new Set(scrollTargets));
  }, [blocks, matchIndex]);
  const getGroupIndex = (blockIndex: number): number => groups.findIndex(group => group.includes(blocks[blockIndex]));
  const related = questionIds.filter(useAppSelector(selectIsOffered));
  const list = useRef<FlashListRef<Block[]>>(null);
  useStudyTime('reading');
  return (
    <Page>
      <TopBar title={title}>
        <Outline
          blocks={blocks}
          onGo={blockIndex => list.current?.scrollToIndex({ index: getGroupIndex(blockIndex), animated: false })}
        />
        <GlyphButton
          glyph="memo"
          label="この単元のメモを書く"
          onPress={() => navigation.navigate('MemoEditor', { sourceType: 'unit', sourceId: unitId })}
        />
      </TopBar>
      <ListBody
        ref={list}
        data={groups}
        keyExtractor={(_, index) => String(index)}
        // Blocks above a match are measured only when they are scrolled to, and must not push the text about.
        maintainVisibleContentPosition={{ disabled: false }}
        initialScrollIndex={matchIndex > 0 ? getGroupIndex(matchIndex) : undefined}
        renderItem={({ item: group }) => (
          <>
            {group.map((block, index) => (
              <BlockView key={index} block={block} words={words} />
            ))}
          </>
        )}
        ListFooterComponent={
          <Deferred>
            <SourceMemos sourceType="unit" sourceId={unitId} />
          </Deferred>
        }
      />
      <PractiseThese questionIds={related} label={`関連問題を解く（全${related.length}問）`} />
    </Page>
  );
}
