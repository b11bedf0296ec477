import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, Footer } from '../../../components';
import { answerQuick } from '../../../store/actions/quick';
import { useAppDispatch } from '../../../store/hooks';

interface Props {
  isRevealed: boolean;
  isLast: boolean;
  onNext: () => void;
}

export const QuickButtons = memo(({ isRevealed, isLast, onNext }: Props): ReactElement => {
  const dispatch = useAppDispatch();
  return (
    <Footer>
      {isRevealed ? (
        <ActionButton tall label={isLast ? '結果を見る' : '次へ'} onPress={onNext} />
      ) : (
        <View className="flex-row gap-2">
          <ActionButton tall grow glyph="ring" label="正しい" onPress={() => dispatch(answerQuick(true))} />
          <ActionButton tall grow glyph="close" label="誤り" onPress={() => dispatch(answerQuick(false))} />
        </View>
      )}
    </Footer>
  );
});
