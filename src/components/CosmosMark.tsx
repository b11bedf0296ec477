import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { COSMOS } from '../theme/cosmos';
import { useLook } from '../theme/Look';

export function CosmosMark({ size }: { size: number }): ReactElement {
  const { palette } = useLook();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {COSMOS.angles.map(angle => (
        <Path key={angle} d={COSMOS.petal} fill={palette.cosmos} transform={`rotate(${angle} 50 50)`} />
      ))}
      <Circle cx={50} cy={50} r={COSMOS.heartRadius} fill={palette.pollen} />
    </Svg>
  );
}
