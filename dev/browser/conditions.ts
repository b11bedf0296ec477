import { NORMAL, type Conditions } from '../standIns/conditions';

/** Each condition is a localStorage item, so that it outlasts a reload and the panel shares it with the framed app. */
export const conditions = new Proxy(NORMAL, {
  get: (normal, name: keyof Conditions) => {
    if (name === 'offline' && !navigator.onLine) return true;
    const text = localStorage.getItem(`dev/${name}`);
    return text === null ? normal[name] : JSON.parse(text);
  },
  set: (_normal, name: keyof Conditions, value) => {
    localStorage.setItem(`dev/${name}`, JSON.stringify(value));
    return true;
  },
});
