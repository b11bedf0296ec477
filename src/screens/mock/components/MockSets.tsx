import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton, Group, Note, Row, useAsk } from '../../../components';
import { bank } from '../../../data/bank';
import type { MockSet } from '../../../data/content';
import { discardMock, startMock } from '../../../store/actions/mock';
import { useAppDispatch, useAppSelector, useRecord } from '../../../store/hooks';
import { selectPremium } from '../../../store/selectors/access';
import { countdown } from '../../../wording/formats';
import { mockTitle } from '../mockTitle';
import { useResumeMock } from '../useResumeMock';

/** The mock under way or, when there is none, the sets that can be started. */
export function MockSets(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const resume = useResumeMock();
  const premium = useAppSelector(selectPremium);
  const open = useRecord('mock');
  const secondsLeft = useRecord('mockRemainingSec');
  const { mocksSat } = useRecord('totals');

  const begin = (set: MockSet): void => {
    const outcome = dispatch(startMock(set));
    if (outcome === 'started') navigation.navigate('Mock');
    if (outcome === 'locked') navigation.navigate('Paywall', { reason: 'mock' });
  };
  const confirmStart = (set: MockSet): void =>
    ask({
      title: `${set.title}を始めますか？`,
      text: '制限時間は3時間です。画面を離れると時計は止まり、続きから再開できます。',
      choices: [{ label: '試験を始める', onPress: () => begin(set) }],
    });
  const confirmDiscard = (): void =>
    ask({
      title: '中断した模試を破棄しますか？',
      text: 'ここまでの解答は採点されずに消えます。',
      choices: [{ label: '破棄する', look: 'harmful', onPress: () => dispatch(discardMock()) }],
    });

  if (open) {
    return (
      <Note text={`${mockTitle(open.mockSetId)}を中断しています（残り ${countdown(secondsLeft)}）。`}>
        <ActionButton label="再開する" onPress={resume} />
        <ActionButton look="quiet" label="この模試を破棄" onPress={confirmDiscard} />
      </Note>
    );
  }
  return (
    <Group title={premium ? '受験する' : '受験する（プレミアム）'}>
      {bank.mockSets.all().map(set => (
        <Row
          key={set.id}
          title={set.title}
          value={mocksSat.includes(set.id) ? '受験済み' : '未受験'}
          onPress={() => (premium ? confirmStart(set) : begin(set))}
        />
      ))}
    </Group>
  );
}
