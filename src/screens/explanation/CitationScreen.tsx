import type { ReactElement } from 'react';
import { EmptyState, Group, ListBody, Page, TopBar, Txt } from '../../components';
import { bank } from '../../data/bank';
import { usePractice } from '../../hooks/usePractice';
import type { StackProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffered } from '../../store/selectors/access';
import { selectAnsweredIds } from '../../store/selectors/practice';
import { PractiseThese } from '../question/PractiseThese';
import { QuestionRow } from '../question/QuestionRow';
import { UnitLinks } from '../textbook/components/UnitLinks';

/** The units and questions that cite an article or a case. */
export function CitationScreen({ navigation, route }: StackProps<'Citation'>): ReactElement {
  const { citation } = route.params;
  const { unitIds = [], questionIds = [] } = bank.citations()[citation] ?? {};
  const offered = questionIds.filter(useAppSelector(selectIsOffered));
  const answered = useAppSelector(selectAnsweredIds);
  const practice = usePractice();
  const header = (
    <>
      <Txt role="heading" kind="heading" className="pt-4">
        {citation}
      </Txt>
      <UnitLinks unitIds={unitIds} query={citation} />
      {offered.length > 0 && <Group title={`問題（${offered.length}問）`} />}
      {offered.length + unitIds.length === 0 && (
        <EmptyState
          glyph="search"
          title="ほかには出てきません"
          text="この条文・判例を引くテキストや演習問題はありません。"
          action={{ label: '前の画面に戻る', onPress: navigation.goBack }}
        />
      )}
    </>
  );
  return (
    <Page>
      <TopBar title="条文・判例から探す" />
      <ListBody
        data={offered}
        keyExtractor={id => id}
        ListHeaderComponent={header}
        renderItem={({ item }) =>
          answered.has(item) ? (
            <QuestionRow questionId={item} detail="解答済み・解説を見る" />
          ) : (
            <QuestionRow
              questionId={item}
              detail="未解答・解いてみる"
              onPress={() => practice.start({ questionIds: [item] })}
            />
          )
        }
      />
      <PractiseThese questionIds={offered} />
    </Page>
  );
}
