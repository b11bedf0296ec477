import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Page, Segments, TabTitle } from '../../components';
import type { TabProps } from '../../navigation/routes';
import { DueSegment } from './components/DueSegment';
import { MistakesSegment } from './components/MistakesSegment';

const SEGMENTS = ['due', 'mistakes'] as const;
const SEGMENT_NAMES = { due: '今日の復習', mistakes: '間違いノート' };

export function ReviewScreen({ navigation, route }: TabProps<'Review'>): ReactElement {
  const shown = route.params?.segment ?? 'due';
  return (
    <Page>
      <TabTitle title="復習" />
      <View className="px-gutter pb-1">
        <Segments
          label="復習の種類"
          options={SEGMENTS}
          nameOf={name => SEGMENT_NAMES[name]}
          value={shown}
          onChange={segment => navigation.setParams({ segment })}
        />
      </View>
      {shown === 'due' ? <DueSegment /> : <MistakesSegment />}
    </Page>
  );
}
