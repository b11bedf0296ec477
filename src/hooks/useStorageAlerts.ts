import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAsk } from '../components';
import { useAppSelector } from '../store/hooks';

/** Tells the learner of each failed write and each unreadable record. */
export function useStorageAlerts(): void {
  const navigation = useNavigation();
  const ask = useAsk();
  const failedWrites = useAppSelector(state => state.status.failedWrites);
  const damagedKeys = useAppSelector(state => state.status.damagedKeys);

  useEffect(() => {
    if (failedWrites === 0) return;
    ask({
      title: '保存できませんでした',
      text: '端末の空き容量が足りないようです。これまでの記録は残っています。空き容量を増やしてから、もう一度お試しください。',
      dismiss: '閉じる',
    });
  }, [ask, failedWrites]);

  useEffect(() => {
    if (damagedKeys.length) navigation.navigate('Recovery');
  }, [damagedKeys, navigation]);
}
