import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row, Txt } from '../../../components';
import { useRecord } from '../../../store/hooks';

/** The way back to memos that were being written when the app was closed. */
export function DraftRows(): ReactElement[] {
  const navigation = useNavigation();
  return useRecord('memoDrafts').map(({ text, ...target }) => (
    <Row
      key={`${target.sourceId}/${target.id}`}
      glyph="memo"
      title="書きかけのメモ"
      onPress={() => navigation.navigate('MemoEditor', target)}
    >
      <Txt kind="small" tone="muted" numberOfLines={1}>
        {text}
      </Txt>
    </Row>
  ));
}
