import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Gauge, Note } from '../../components';
import type { Job } from '../../hooks/useJob';

/** A job's progress or failure. The screen cannot be left while it runs, so no answer is made in mid-restore. */
export function JobStatus({ job: { running, error } }: { job: Job }): ReactElement | null {
  usePreventRemove(running !== undefined && running.share > 0, () => {});
  if (error) return <Note isError text={error} />;
  if (!running) return null;
  return (
    <Note text={`${running.label}…`}>
      <Gauge {...running} />
    </Note>
  );
}
