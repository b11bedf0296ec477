import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Aside, Body, Txt } from '../../../components';
import type { QuickItem } from '../../../data/content';
import { placeOf } from '../../../wording/labels';
import { SwipeAway } from './SwipeAway';

interface Props {
  item: QuickItem;
  isRevealed: boolean;
  onSwipe: () => void;
}

export const QuickCard = memo(({ item, isRevealed, onSwipe }: Props): ReactElement => (
  <View className="flex-1 overflow-hidden">
    <SwipeAway onSwipe={onSwipe}>
      <Body key={item.id}>
        <Txt kind="small" tone="muted" bold className="pb-2 pt-5">
          {placeOf(item)}
        </Txt>
        <Txt testID="statement" kind="statement">
          {item.statement}
        </Txt>
        {isRevealed && (
          <>
            <Aside className="mt-4" text={item.note} />
            <Txt kind="small" tone="muted" className="pt-4 text-center">
              横にスワイプしても次へ進めます
            </Txt>
          </>
        )}
      </Body>
    </SwipeAway>
  </View>
));
