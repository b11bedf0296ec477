import type { ReactElement } from 'react';
import { Group, Segments, SwitchRow } from '../../../components';
import { TEXT_SIZES, THEMES } from '../../../data/records';
import { useSetting } from '../../../hooks/useSetting';
import { CountChoice } from '../../practice/components/CountChoice';

const THEME_NAMES = { system: '端末と同じ', light: 'ライト', dark: 'ダーク' };
const SIZE_NAMES = { normal: '標準', large: '大', largest: '特大' };

export function StudySettings(): ReactElement {
  return (
    <>
      <CountChoice />
      <Group title="出題のしかた">
        <SwitchRow title="選択肢をシャッフル" detail="番号で答えを覚えるのを防ぎます" {...useSetting('shuffle')} />
        <SwitchRow
          title="正解したら自動で次へ"
          detail="1.5秒後に進みます。画面に触れると止まります"
          {...useSetting('autoAdvance')}
        />
      </Group>
      <Group title="画面の配色">
        <Segments label="画面の配色" options={THEMES} nameOf={theme => THEME_NAMES[theme]} {...useSetting('theme')} />
      </Group>
      <Group title="文字の大きさ">
        <Segments
          label="文字の大きさ"
          options={TEXT_SIZES}
          nameOf={size => SIZE_NAMES[size]}
          {...useSetting('textSize')}
        />
      </Group>
    </>
  );
}
