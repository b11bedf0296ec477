import { useState, type ReactElement } from 'react';
import { EmptyState, ListBody, Page, TopBar } from '../../components';
import type { Subject } from '../../data/content';
import { usePractice } from '../../hooks/usePractice';
import { useAppSelector } from '../../store/hooks';
import { selectBookmarkedIds } from '../../store/selectors/practice';
import { PractiseThese } from '../question/PractiseThese';
import { QuestionRow } from '../question/QuestionRow';
import { isInSubjects, SubjectFilter } from './components/SubjectFilter';

export function BookmarksScreen(): ReactElement {
  const practice = usePractice();
  const bookmarked = useAppSelector(selectBookmarkedIds);
  const [subjects, setSubjects] = useState<Subject[]>([]);
  const shown = bookmarked.filter(id => isInSubjects(subjects, id));
  const empty = (
    <EmptyState
      glyph="bookmark"
      title={bookmarked.length ? 'この科目のブックマークはありません' : 'ブックマークはありません'}
      text={'問題の右上のしおりを押すと\nここに集まります。'}
      action={{ label: '問題を解く', onPress: () => practice.drawFresh(subjects[0]) }}
    />
  );
  return (
    <Page>
      <TopBar title="ブックマーク" />
      <ListBody
        data={shown}
        keyExtractor={id => id}
        ListHeaderComponent={bookmarked.length ? <SubjectFilter value={subjects} onChange={setSubjects} /> : null}
        ListEmptyComponent={empty}
        renderItem={({ item }) => <QuestionRow questionId={item} />}
      />
      <PractiseThese questionIds={shown} />
    </Page>
  );
}
