import type { ReactElement } from 'react';
import { Group, Segments } from '../../../components';
import { SESSION_COUNTS } from '../../../data/records';
import { useSetting } from '../../../hooks/useSetting';

export function CountChoice(): ReactElement {
  return (
    <Group title="1回の問題数">
      <Segments label="1回の問題数" options={SESSION_COUNTS} nameOf={count => `${count}問`} {...useSetting('count')} />
    </Group>
  );
}
