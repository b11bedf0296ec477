import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Prose } from '../../../components';
import { sumOf } from '../../../study/lists';
import { useLook } from '../../../theme/Look';
import { spaces, typeScale } from '../../../theme/tokens';

interface Props {
  rows: string[][];
  words: readonly string[];
}

/** In characters, padding included: the narrowest column that still reads well. */
const NARROWEST = 7;

function Grid({ rows, words }: Props): ReactElement {
  // The square root lets a wordy column be wider without starving a short one.
  const weights = rows[0].map((_, column) =>
    Math.sqrt(Math.max(4, sumOf(rows, row => row[column]?.length ?? 0) / rows.length)),
  );
  return (
    <View className="border-t border-line">
      {rows.map((cells, row) => (
        <View key={row} className={`flex-row border-b border-line ${row ? 'bg-paper' : 'bg-wash'}`}>
          {cells.map((cell, column) => (
            <View
              key={column}
              className={`px-1.5 py-2 ${column ? 'border-l border-line' : ''}`}
              style={{ flex: weights[column] }}
            >
              <Prose rich kind="plain" bold={row === 0} text={cell} words={words} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function Stacked({ rows: [header, ...rows], words }: Props): ReactElement {
  return (
    <View className="border-b border-line">
      {header[0] ? <Prose rich kind="small" tone="muted" bold text={header[0]} words={words} className="pb-1" /> : null}
      {rows.map(([first, ...cells], row) => (
        <View key={row} className="gap-1.5 border-t border-line pb-3">
          <Prose rich kind="plain" bold text={first} words={words} className="bg-wash px-2 py-2" />
          {cells.map((cell, column) => (
            <View key={column} className="px-2">
              <Prose rich kind="small" tone="muted" text={header[column + 1] ?? ''} words={words} />
              <Prose rich kind="plain" text={cell} words={words} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** A grid where the columns fit the phone, and otherwise each row as a block under its first cell. */
export function TableView(props: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const characters = (width - 2 * spaces.gutter) / (typeScale.plain.size * useLook().textScale * fontScale);
  return characters / props.rows[0].length >= NARROWEST ? <Grid {...props} /> : <Stacked {...props} />;
}
