import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Prose } from '../../../components';
import { parseEmphasis } from '../../../data/markdown';
import { sumOf } from '../../../study/lists';
import { useLook } from '../../../theme/Look';
import { spaces, typeScale } from '../../../theme/tokens';

interface Props {
  table: string[][];
  cells: string[];
  words: readonly string[];
}

/** In characters: the narrowest that a column of longer text still reads well, and what its padding takes. */
const NARROWEST = 5;
const PADDING = 0.9;

function Stacked({ table: [header], cells, words }: Props): ReactElement {
  if (cells === header)
    return <Prose rich kind="small" tone="muted" bold text={header[0]} words={words} className="pb-1 pt-4" />;
  return (
    <View className="gap-1.5 border-b border-line pb-3">
      <Prose rich kind="plain" bold text={cells[0]} words={words} className="bg-wash px-2 py-2" />
      {cells.slice(1).map((cell, column) => (
        <View key={column} className="px-2">
          <Prose rich kind="small" tone="muted" text={header[column + 1] ?? ''} words={words} />
          <Prose rich kind="plain" text={cell} words={words} />
        </View>
      ))}
    </View>
  );
}

/** A row of a grid where the table's columns fit the phone, and otherwise a block under its first cell. */
export function TableRow(props: Props): ReactElement {
  const { table, cells, words } = props;
  const { width, fontScale } = useWindowDimensions();
  const characters = (width - 2 * spaces.gutter) / (typeScale.plain.size * useLook().textScale * fontScale);
  const columns = table[0].map((_, column) => {
    const lengths = table.map(row => parseEmphasis(row[column] ?? '').text.length);
    return { least: Math.min(NARROWEST, Math.max(...lengths)) + PADDING, bulk: sumOf(lengths, length => length + 1) };
  });
  const spare = characters - sumOf(columns, ({ least }) => least);
  if (spare < 0) return <Stacked {...props} />;

  const shares = columns.map(({ least, bulk }) => least + (spare * bulk) / sumOf(columns, column => column.bulk));
  const isHeader = cells === table[0];
  return (
    <View className={isHeader ? 'pt-4' : 'pt-0'}>
      <View className={`flex-row border-b border-line ${isHeader ? 'bg-wash' : 'bg-paper'}`}>
        {cells.map((cell, column) => (
          <View
            key={column}
            className={`px-1.5 py-2 ${column ? 'border-l border-line' : ''}`}
            style={{ width: `${(100 * (shares[column] ?? 0)) / characters}%` }}
          >
            <Prose rich kind="plain" bold={isHeader} text={cell} words={words} />
          </View>
        ))}
      </View>
    </View>
  );
}
