import type { ReactElement } from 'react';
import { ActionButton, Chips, Group, Sheet } from '../../../components';
import { bank } from '../../../data/bank';
import type { Subject, Unit } from '../../../data/content';
import { admits } from '../../../study/selection';
import { SUBJECT_NAMES } from '../../../wording/labels';

export const unitsIn = (subjects: readonly Subject[]): Unit[] =>
  bank.units.all().filter(unit => admits(subjects, unit.subject));

interface Props {
  subjects: readonly Subject[];
  topics: readonly string[];
  onChange: (topics: string[]) => void;
  onClose: () => void;
}

export function TopicSheet({ subjects, topics, onChange, onClose }: Props): ReactElement {
  const actions = (
    <>
      <ActionButton label="決定" onPress={onClose} />
      <ActionButton look="quiet" label="選択をすべて外す" onPress={() => onChange([])} />
    </>
  );
  return (
    <Sheet title="テーマで絞り込む" onClose={onClose} actions={actions}>
      {unitsIn(subjects).map(unit => (
        <Group key={unit.id} title={`${SUBJECT_NAMES[unit.subject]}／${unit.title}`}>
          <Chips
            label={unit.title}
            options={unit.topics}
            nameOf={topic => topic}
            value={topics}
            onChange={onChange}
            withAll={false}
          />
        </Group>
      ))}
    </Sheet>
  );
}
