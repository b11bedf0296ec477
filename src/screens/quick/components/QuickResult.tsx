import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, Badge, Body, Footer, Group, TopBar, Txt } from '../../../components';
import { bank } from '../../../data/bank';
import type { OpenQuick } from '../../../data/records';
import { startQuick } from '../../../store/actions/quick';
import { useAppDispatch } from '../../../store/hooks';
import { idsOf } from '../../../study/lists';
import { QUICK_ROUND } from '../../../study/review';
import { markOf } from '../../../wording/labels';
import { Reason } from '../../explanation/components/Reason';

export function QuickResult({ round }: { round: OpenQuick }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const items = bank.quickItems.pick(round.questionIds);
  const missed = items.filter(item => round.answers[item.id] !== item.isTrue);
  return (
    <>
      <TopBar title="一問一答の結果" />
      <Body>
        <Txt
          kind="figure"
          className="pt-4 text-center"
        >{`${items.length}問中${items.length - missed.length}問正解`}</Txt>
        <Txt tone="muted" className="pb-4 text-center">
          {missed.length ? '間違えた問題は、明日また出題します。' : '全問正解です。'}
        </Txt>
        {missed.length > 0 && (
          <>
            <ActionButton
              look="second"
              glyph="review"
              label={`間違えた${missed.length}問を解き直す`}
              onPress={() => dispatch(startQuick(idsOf(missed)))}
            />
            <Group title="間違えた問題">
              {missed.map(item => (
                <Reason
                  key={item.id}
                  label={String(items.indexOf(item) + 1)}
                  isTrue={item.isTrue}
                  text={item.statement}
                  note={item.note}
                >
                  <Badge tone="muted" label={`答え ${markOf(item.isTrue)}`} />
                  <Badge tone="wrong" label={`あなたの解答 ${markOf(!item.isTrue)}`} />
                </Reason>
              ))}
            </Group>
          </>
        )}
      </Body>
      <Footer>
        <View className="flex-row gap-2">
          <ActionButton grow look="second" label="完了" onPress={navigation.goBack} />
          <ActionButton grow label={`次の${QUICK_ROUND}問`} onPress={() => dispatch(startQuick())} />
        </View>
      </Footer>
    </>
  );
}
