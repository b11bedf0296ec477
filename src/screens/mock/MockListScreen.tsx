import type { ReactElement } from 'react';
import { Group, ListBody, Page, Row, TopBar, Txt } from '../../components';
import type { StackProps } from '../../navigation/routes';
import { useAppSelector, useRecord } from '../../store/hooks';
import { selectPremium } from '../../store/selectors/access';
import { PASS_LINES, scoreMock } from '../../study/mockScore';
import { longDate } from '../../wording/formats';
import { Paywall } from '../premium/components/Paywall';
import { MockSets } from './components/MockSets';
import { mockTitle } from './mockTitle';
import { outcomeOf } from './outcome';

/** A free learner sees the Paywall, unless they have a mock to finish or results from when they were premium. */
export function MockListScreen({ navigation }: StackProps<'MockList'>): ReactElement {
  const premium = useAppSelector(selectPremium);
  const open = useRecord('mock');
  const results = [...useRecord('mockResults').all()].sort((a, b) => b.sessionId - a.sessionId);
  if (!premium && !open && results.length === 0) return <Paywall reason="mock" />;

  const header = (
    <>
      <Txt tone="muted" className="pb-2 pt-4">
        {`本試験と同じ60問・3時間です。合計${PASS_LINES.total}点、法令等${PASS_LINES.law}点、基礎知識${PASS_LINES.basic}点のすべてに届けば合格です。受験した回の問題は、演習にも加わります。`}
      </Txt>
      <MockSets />
      {results.length > 0 && <Group title="これまでの結果" />}
    </>
  );
  return (
    <Page>
      <TopBar title="模擬試験" />
      <ListBody
        data={results}
        keyExtractor={result => String(result.sessionId)}
        ListHeaderComponent={header}
        renderItem={({ item: { sessionId, mockSetId, day, items } }) => {
          const score = scoreMock(items);
          const value = `${score.total.points}点・${outcomeOf(score).label}`;
          return (
            <Row
              title={mockTitle(mockSetId)}
              detail={longDate(day)}
              value={value}
              onPress={() => navigation.navigate('MockResult', { sessionId })}
            />
          );
        }}
      />
    </Page>
  );
}
