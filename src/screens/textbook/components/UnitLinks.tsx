import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Group, Row } from '../../../components';
import { bank } from '../../../data/bank';
import { SUBJECT_NAMES } from '../../../wording/labels';

interface Props {
  unitIds: readonly string[];
  title?: string;
  query?: string;
}

/** Links to units, which open at the first match of `query` if there is one. */
export function UnitLinks({ unitIds, title: heading = 'テキストで学ぶ', query }: Props): ReactElement | null {
  const navigation = useNavigation();
  const units = bank.units.pick(unitIds);
  if (units.length === 0) return null;
  return (
    <Group title={heading}>
      {units.map(({ id, title, subject }) => (
        <Row
          key={id}
          glyph="textbook"
          title={title}
          detail={SUBJECT_NAMES[subject]}
          onPress={() => navigation.navigate('Unit', { unitId: id, query })}
        />
      ))}
    </Group>
  );
}
