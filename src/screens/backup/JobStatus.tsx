import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gauge, Note } from '../../components';
import type { Job } from '../../hooks/useJob';

/** A job's progress or failure. The screen cannot be left while it runs, so no answer is made in mid-restore. */
export function JobStatus({ job: { running, error } }: { job: Job }): ReactElement {
  usePreventRemove(running !== undefined && running.share > 0, () => {});
  return (
    <View className="px-gutter">
      {error ? <Note isError text={error} /> : null}
      {running && (
        <Note text={`${running.label}…`}>
          <Gauge {...running} />
        </Note>
      )}
    </View>
  );
}
