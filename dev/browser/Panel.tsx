import { useReducer, useRef, type ReactElement } from 'react';
import { dayOf } from '../../src/study/days';
import { SCENARIOS } from '../scenarios';
import type { Conditions } from '../standIns/conditions';
import { conditions } from './conditions';
import { clock, SEEDED } from './services';

const SWITCHES = [
  ['offline', 'Offline'],
  ['notificationsDenied', 'Notification permission denied'],
  ['storageFull', 'Storage full'],
] as const;

/** The desktop view: the app in a frame of phone size, and beside it the controls of the pretended phone. */
export function Panel(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  /** The app is sent to the background and back, as it would be on a trip to the phone's settings. */
  const change = (changes: Partial<Conditions>): void => {
    const page = frame.current?.contentDocument;
    if (!page) return;
    Object.defineProperty(page, 'visibilityState', { value: 'hidden', configurable: true });
    page.dispatchEvent(new Event('visibilitychange'));
    Object.assign(conditions, changes);
    Reflect.deleteProperty(page, 'visibilityState');
    page.dispatchEvent(new Event('visibilitychange'));
    redraw();
  };

  return (
    <div className="desk">
      <iframe ref={frame} title="アキザクラ" src={location.href} allow="clipboard-write" onLoad={redraw} />
      <aside lang="en">
        <h1>Development panel</h1>
        <h2>Date: {dayOf(clock.now())}</h2>
        <p>
          {[-1, 1, 7].map(days => (
            <button key={days} onClick={() => change({ daysAhead: conditions.daysAhead + days })}>
              {`${days > 0 ? '+' : '−'}${Math.abs(days)} ${days === 7 ? 'days' : 'day'}`}
            </button>
          ))}
          <button onClick={() => change({ daysAhead: 0 })}>Today</button>
        </p>
        <h2>Phone</h2>
        {SWITCHES.map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={conditions[name]}
              onChange={event => change({ [name]: event.target.checked })}
            />
            {label}
          </label>
        ))}
        <label>
          A purchase
          <select
            value={conditions.purchase}
            onChange={event => change({ purchase: event.target.value as Conditions['purchase'] })}
          >
            <option value="succeeds">succeeds</option>
            <option value="cancelled">is cancelled</option>
            <option value="pending">stays pending</option>
          </select>
        </label>
        <h2>Start again from a scenario</h2>
        <p>
          {SCENARIOS.map(name => (
            <a key={name} href={`?scenario=${name}`} onClick={() => localStorage.removeItem(SEEDED)}>
              {name}
            </a>
          ))}
        </p>
      </aside>
    </div>
  );
}
