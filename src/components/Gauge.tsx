import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A thin bar, filled to `share` (0 to 1). */
export function Gauge({ label, share }: { label: string; share: number }): ReactElement {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="-mt-px h-[3px] bg-line"
    >
      <View className="h-full bg-muted" style={{ width: `${percent}%` }} />
    </View>
  );
}
