import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Tappable({ className = '', role = 'button', ...rest }: PressableProps): ReactElement {
  return <Pressable role={role} className={`min-h-target min-w-target active:opacity-60 ${className}`} {...rest} />;
}
