import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, Txt } from '../../../components';
import type { Section } from '../../../data/sections';

interface Props {
  sections: Section[];
  currentIndex: number;
  onSelect: (section: Section) => void;
}

/** The position within the unit, and buttons to the adjacent sections. */
export function SectionPager({ sections, currentIndex, onSelect }: Props): ReactElement {
  const previousSection: Section | undefined = sections[currentIndex - 1];
  const nextSection: Section | undefined = sections[currentIndex + 1];
  return (
    <View className="gap-2 pt-8">
      <Txt kind="small" tone="muted" className="text-center">
        {nextSection ? `${currentIndex + 1} / ${sections.length}節` : 'この単元はここまでです'}
      </Txt>
      {nextSection && (
        <ActionButton look="second" label={`次の節：${nextSection.title}`} onPress={() => onSelect(nextSection)} />
      )}
      {previousSection && <ActionButton look="quiet" label="前の節へ" onPress={() => onSelect(previousSection)} />}
    </View>
  );
}
