import { useRef, useState, type ReactNode } from 'react';
import { Note, useNews } from '../../components';
import type { PurchaseOutcome } from '../../store/actions/premium';
import { useAppDispatch } from '../../store/hooks';
import type { Thunk } from '../../store/state';
import { OUTCOME_MESSAGES } from './outcomes';

interface StoreRequest {
  isBusy: boolean;
  /** Why the last request did not end in premium. */
  note: ReactNode;
  /** Resolves to whether it ended in premium. */
  send: (request: Thunk<Promise<PurchaseOutcome>>) => Promise<boolean>;
}

/** One request to the app store at a time, and what to say of its outcome. */
export function useStoreRequest(): StoreRequest {
  const dispatch = useAppDispatch();
  const tell = useNews();
  const [state, setState] = useState<PurchaseOutcome | 'busy'>();
  const isSending = useRef(false);
  const hasFailed = state && state !== 'busy' && state !== 'premium';
  return {
    isBusy: state === 'busy',
    note: hasFailed && <Note isError={state !== 'cancelled' && state !== 'pending'} text={OUTCOME_MESSAGES[state]} />,
    send: async request => {
      if (isSending.current) return false;
      isSending.current = true;
      setState('busy');
      const outcome = await dispatch(request);
      isSending.current = false;
      setState(outcome);
      if (outcome === 'premium') tell(OUTCOME_MESSAGES.premium);
      return outcome === 'premium';
    },
  };
}
