import { useMemo, useState, type ReactElement } from 'react';
import { Gauge, GlyphButton, Page, TopBar } from '../../components';
import { bank } from '../../data/bank';
import { parseMarkdown } from '../../data/markdown';
import { splitIntoSections } from '../../data/sections';
import { useStudyTime } from '../../hooks/useStudyTime';
import type { StackProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffered } from '../../store/selectors/access';
import { wordsOf } from '../../study/search';
import { findTargetBlockIndex } from '../../study/unitSearch';
import { SourceMemos } from '../memo/components/SourceMemos';
import { PractiseThese } from '../question/PractiseThese';
import { Outline } from './components/Outline';
import { SectionPager } from './components/SectionPager';
import { SectionView } from './components/SectionView';

/** Shows one section of a unit at a time, starting at the first match of `query`. */
export function UnitScreen({ navigation, route }: StackProps<'Unit'>): ReactElement {
  const { unitId, query = '' } = route.params;
  const { title = '', body = '', questionIds = [] } = bank.units.find(unitId) ?? {};
  const blocks = useMemo(() => parseMarkdown(body), [body]);
  const sections = useMemo(() => splitIntoSections(blocks), [blocks]);
  const words = useMemo(() => wordsOf(query), [query]);
  const relatedIds = questionIds.filter(useAppSelector(selectIsOffered));
  useStudyTime('reading');

  const [targetIndex, setTargetIndex] = useState(() => findTargetBlockIndex(blocks, query, bank.citationFinder()));
  // Keys SectionView, so that selecting the current target again still scrolls to it.
  const [jumpCount, setJumpCount] = useState(0);
  const jumpToBlock = (blockIndex: number): void => {
    setTargetIndex(blockIndex);
    setJumpCount(jumpCount + 1);
  };
  const sectionIndex = sections.findIndex(section => section.blocks.includes(blocks[targetIndex]));
  const currentSection = sections.at(sectionIndex);

  return (
    <Page>
      <TopBar title={title}>
        <Outline sections={sections} currentIndex={sectionIndex} words={words} onSelect={jumpToBlock} />
        <GlyphButton
          glyph="memo"
          label="この単元のメモを書く"
          onPress={() => navigation.navigate('MemoEditor', { sourceType: 'unit', sourceId: unitId })}
        />
      </TopBar>
      {currentSection && (
        <>
          <Gauge label="単元の進み具合" share={(sectionIndex + 1) / sections.length} />
          <SectionView
            key={jumpCount}
            blocks={currentSection.blocks}
            targetIndex={targetIndex - currentSection.startIndex}
            words={words}
          >
            <SectionPager
              sections={sections}
              currentIndex={sectionIndex}
              onSelect={section => jumpToBlock(section.startIndex)}
            />
            <SourceMemos sourceType="unit" sourceId={unitId} />
          </SectionView>
        </>
      )}
      <PractiseThese questionIds={relatedIds} label={`関連問題を解く（全${relatedIds.length}問）`} />
    </Page>
  );
}
