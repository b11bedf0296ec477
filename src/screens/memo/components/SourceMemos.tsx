import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Group, Row } from '../../../components';
import type { MemoTarget } from '../../../data/records';
import { useAppSelector } from '../../../store/hooks';
import { selectMemosAt } from '../../../store/selectors/history';

/** The memos of one question or unit, and the way to write another. */
export function SourceMemos({ sourceType, sourceId }: MemoTarget): ReactElement {
  const navigation = useNavigation();
  const memos = useAppSelector(state => selectMemosAt(state, sourceId));
  const edit = (id?: number): void => navigation.navigate('MemoEditor', { id, sourceType, sourceId });
  return (
    <Group title="メモ">
      {memos.map(({ id, text }) => (
        <Row key={id} title={text} onPress={() => edit(id)} />
      ))}
      <Row glyph="memo" title="メモを書く" onPress={() => edit()} />
    </Group>
  );
}
