import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Badge, Txt } from '../../../components';
import { useLook } from '../../../theme/Look';

const HEIGHT = 8;

interface Props {
  label: string;
  value: string;
  share: number;
  /** Marks the bar as the one to worry about. */
  warning?: string;
}

export function Bar({ label, value, share, warning }: Props): ReactElement {
  const { palette } = useLook();
  return (
    <View accessible role="img" aria-label={[label, value, warning].filter(Boolean).join(' ')} className="gap-1.5 py-2">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Txt>{label}</Txt>
        {warning ? <Badge tone="wrong" label={warning} /> : null}
        <Txt kind="small" tone="muted" className="grow text-right">
          {value}
        </Txt>
      </View>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={palette.line} />
        <Rect
          width={`${share * 100}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={warning ? palette.wrong : palette.muted}
        />
      </Svg>
    </View>
  );
}
