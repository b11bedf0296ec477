import { useState, type ReactElement } from 'react';
import { Chips, Group, Row, Segments, SubjectChips } from '../../../components';
import { DIFFICULTIES, FORMATS, type Subject } from '../../../data/content';
import { SOURCES, type Filter } from '../../../data/records';
import { DIFFICULTY_NAMES, FORMAT_NAMES } from '../../../wording/labels';
import { CountChoice } from './CountChoice';
import { TopicSheet, unitsIn } from './TopicSheet';
import { yearName, YearSheet } from './YearSheet';

const SOURCE_NAMES: Record<Filter['source'], string> = {
  all: 'すべて',
  unanswered: '未解答',
  bookmarked: 'ブックマーク',
};

function summarise([first, ...rest]: string[]): string {
  if (!first) return 'すべて';
  return rest.length ? `${first} ほか${rest.length}件` : first;
}

interface Props {
  filter: Filter;
  onChange: (name: keyof Filter, value: Filter[keyof Filter]) => void;
}

export function FilterFields({ filter, onChange }: Props): ReactElement {
  const [sheet, setSheet] = useState<'topics' | 'years'>();
  const close = (): void => setSheet(undefined);
  const set =
    <Name extends keyof Filter>(name: Name) =>
    (value: Filter[Name]): void =>
      onChange(name, value);
  const setSubjects = (subjects: Subject[]): void => {
    onChange('subjects', subjects);
    onChange(
      'topics',
      filter.topics.filter(topic => unitsIn(subjects).some(unit => unit.topics.includes(topic))),
    );
  };
  return (
    <>
      <Segments
        label="出題範囲"
        options={SOURCES}
        nameOf={source => SOURCE_NAMES[source]}
        value={filter.source}
        onChange={set('source')}
      />
      <Group title="科目">
        <SubjectChips value={filter.subjects} onChange={setSubjects} />
      </Group>
      <Group title="形式">
        <Chips
          label="形式"
          options={FORMATS}
          nameOf={format => FORMAT_NAMES[format]}
          value={filter.formats}
          onChange={set('formats')}
        />
      </Group>
      <Group title="難易度">
        <Chips
          label="難易度"
          options={DIFFICULTIES}
          nameOf={level => DIFFICULTY_NAMES[level]}
          value={filter.difficulties}
          onChange={set('difficulties')}
        />
      </Group>
      <CountChoice />
      <Group title="さらに絞り込む">
        <Row title="テーマ" value={summarise(filter.topics)} onPress={() => setSheet('topics')} />
        <Row title="年度" value={summarise(filter.years.map(yearName))} onPress={() => setSheet('years')} />
      </Group>
      {sheet === 'topics' && (
        <TopicSheet subjects={filter.subjects} topics={filter.topics} onChange={set('topics')} onClose={close} />
      )}
      {sheet === 'years' && <YearSheet years={filter.years} onChange={set('years')} onClose={close} />}
    </>
  );
}
