import { useRef, useState } from 'react';
import type { Progress } from '../store/persistence/progress';

export interface Job {
  running?: { label: string; share: number };
  error?: string;
  /** Runs one job at a time. `explain` words a rejection for the learner. */
  run: (
    label: string,
    work: (onProgress: Progress) => Promise<void>,
    explain: (error: unknown) => string,
  ) => Promise<void>;
}

/** The progress and failure of a screen's long jobs. */
export function useJob(): Job {
  const [state, setState] = useState<Omit<Job, 'run'>>({});
  const isBusy = useRef(false);
  const run: Job['run'] = async (label, work, explain) => {
    if (isBusy.current) return;
    isBusy.current = true;
    const show: Progress = share => setState({ running: { label, share } });
    try {
      show(0);
      await work(show);
      setState({});
    } catch (error) {
      setState({ error: explain(error) });
    } finally {
      isBusy.current = false;
    }
  };
  return { ...state, run };
}
