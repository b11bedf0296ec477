import type { ReactElement } from 'react';
import { Txt } from './Txt';

const BOXES = { right: 'bg-right-wash', wrong: 'bg-wrong-wash', accent: 'bg-accent-wash', muted: 'bg-wash' };

export type BadgeTone = keyof typeof BOXES;

export function Badge({ label, tone }: { label: string; tone: BadgeTone }): ReactElement {
  return (
    <Txt kind="small" bold tone={tone} className={`overflow-hidden rounded-tag px-1.5 py-0.5 ${BOXES[tone]}`}>
      {label}
    </Txt>
  );
}
