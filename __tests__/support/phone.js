import { fillIn } from '../../dev/scenarios';
import { memoryPhone, memoryServices } from '../../dev/standIns/memoryServices';
import { bank } from '../../src/data/bank';
import { nextQuestion, startPractice, submitAnswer } from '../../src/store/actions/practice';
import { changeSettings } from '../../src/store/actions/preferences';
import { createStore } from '../../src/store/createStore';
import { Database } from '../../src/store/persistence/database';
import { TABLES } from '../../src/store/persistence/layout';
import { instantOn } from '../../src/study/days';
import { heldBackIds } from '../../src/study/selection';

export const FIRST_DAY = '2027-01-20';

const heldBack = heldBackIds(bank.mockSets.all(), []);
export const offered = bank.questions.all().filter(question => !heldBack.has(question.id));
export const ofFormat = format => offered.filter(question => question.format === format);

/** Starts the real store on a phone in memory. `wrapStorage` puts faults or spies in front of its storage. */
export function launch(phone, wrapStorage = storage => storage) {
  const services = memoryServices(phone);
  const store = createStore({ ...services, storage: wrapStorage(services.storage) });
  return {
    ...store,
    phone,
    services,
    records: () => store.getState().records,
    select: (selector, ...rest) => selector(store.getState(), ...rest),
    wait(seconds) {
      phone.now += seconds * 1000;
      phone.uptime += seconds * 1000;
    },
    /** Answers one question in a session of its own. */
    answer(question, isCorrect) {
      expect(store.dispatch(startPractice({ questionIds: [question.id] }))).toBe('started');
      fillIn(store, isCorrect);
      expect(store.dispatch(submitAnswer())).toBe(true);
      store.dispatch(nextQuestion());
    },
  };
}

export function newLearner(day = FIRST_DAY, time = '09:00') {
  const app = launch(memoryPhone(instantOn(day, time)));
  app.dispatch(changeSettings({ onboarded: true }));
  return app;
}

export const copyOf = phone => ({ ...phone, stored: new Map(phone.stored), snapshots: [...phone.snapshots] });

/** Every record that a restart would find, each table as an object by key, and the keys that it would find damaged. */
export function afterRestart(phone) {
  const db = new Database(memoryServices(copyOf(phone)).storage);
  const entries = Object.entries(db.records()).map(([name, value]) => [
    name,
    TABLES[name] ? Object.fromEntries(value.all().map(row => [TABLES[name].keyOf(row), row])) : value,
  ]);
  return { ...Object.fromEntries(entries), damagedKeys: db.damagedKeys };
}
