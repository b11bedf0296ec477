import type { ReactElement } from 'react';
import { ActionButton, Body, EmptyState, Footer, Group, Row, Txt } from '../../../components';
import { bank } from '../../../data/bank';
import { SUBJECTS } from '../../../data/content';
import { usePractice } from '../../../hooks/usePractice';
import { useAppSelector, useRecord } from '../../../store/hooks';
import { selectDueIds, selectFinalCheckIds } from '../../../store/selectors/review';
import { SUBJECT_NAMES } from '../../../wording/labels';
import { ComingLoad } from './ComingLoad';

export function DueSegment(): ReactElement {
  const practice = usePractice();
  const { count } = useRecord('settings');
  const dueIds = useAppSelector(selectDueIds);
  const finalCheck = useAppSelector(selectFinalCheckIds);
  const due = bank.questions.pick(dueIds);
  return (
    <>
      <Body>
        {due.length === 0 ? (
          <EmptyState
            glyph="check"
            title="今日の復習はありません"
            text={'解いた問題は、忘れかけた頃に\nここへ戻ってきます。'}
            action={{ label: '新しい問題を解く', onPress: () => practice.drawFresh() }}
          />
        ) : (
          <>
            <Txt kind="figure" className="pt-4">{`${due.length}問`}</Txt>
            <Txt kind="small" tone="muted">
              {due.length > count
                ? `予定日の古い順に、${count}問ずつ出題します。`
                : '忘れかけた今が、覚え直すのによい時期です。'}
            </Txt>
            <Group title="科目別に復習する">
              {SUBJECTS.map(subject => {
                const dueCount = due.filter(question => question.subject === subject).length;
                return (
                  dueCount > 0 && (
                    <Row
                      key={subject}
                      title={SUBJECT_NAMES[subject]}
                      value={`${dueCount}問`}
                      onPress={() => practice.startQueue({ type: 'due', subject })}
                    />
                  )
                );
              })}
            </Group>
          </>
        )}
        {finalCheck.length > 0 && (
          <Group title="試験の直前に">
            <Row
              title="直前総点検"
              detail="次の復習が試験後になる問題を、苦手な順に"
              value={`${finalCheck.length}問`}
              onPress={() => practice.startQueue({ type: 'finalCheck' })}
            />
          </Group>
        )}
        <ComingLoad />
      </Body>
      {due.length > 0 && (
        <Footer>
          <ActionButton label="復習を始める" onPress={() => practice.startQueue({ type: 'due' })} />
        </Footer>
      )}
    </>
  );
}
