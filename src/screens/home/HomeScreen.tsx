import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Body, CosmosMark, Figures, Page, TabTitle } from '../../components';
import type { TabProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectStreak, selectWeakest } from '../../store/selectors/progress';
import { selectDueIds } from '../../store/selectors/review';
import { SUBJECT_NAMES } from '../../wording/labels';
import { ExamCountdown } from './components/ExamCountdown';
import { NextStep } from './components/NextStep';
import { StudyMenu } from './components/StudyMenu';
import { TargetRing } from './components/TargetRing';

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactElement {
  const due = useAppSelector(selectDueIds).length;
  const streak = useAppSelector(selectStreak);
  const weakest = useAppSelector(selectWeakest).at(0);
  const openAnalysis = (): void => navigation.navigate('Analysis');
  return (
    <Page>
      <TabTitle title="アキザクラ" lead={<CosmosMark size={28} />} />
      <Body>
        <View className="flex-row flex-wrap items-center gap-y-3 pb-5 pt-2">
          <ExamCountdown />
          <TargetRing />
        </View>
        <Figures
          items={[
            { label: '要復習', value: `${due}問`, onPress: () => navigation.navigate('Review', { segment: 'due' }) },
            { label: '連続学習', value: `${streak}日`, tone: streak ? 'cosmos' : 'ink', onPress: openAnalysis },
            { label: '苦手科目', value: weakest ? SUBJECT_NAMES[weakest] : '判定前', onPress: openAnalysis },
          ]}
        />
        <StudyMenu />
      </Body>
      <NextStep />
    </Page>
  );
}
