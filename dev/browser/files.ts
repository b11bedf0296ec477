/** Really downloads and picks files. Snapshots go to IndexedDB. */
import { clear, get, set } from 'idb-keyval';
import type { Files } from '../../src/services';

async function download(name: string, text: string): Promise<'done'> {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return 'done';
}

function choose(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

export const clearSnapshots = (): Promise<void> => clear();

export const files: Files = {
  share: download,
  save: download,
  pick: async mostBytes => {
    const file = await choose();
    if (!file) return 'cancelled';
    return file.size > mostBytes ? 'tooLarge' : { text: await file.text() };
  },
  writeSnapshot: (slot, text) => set(`snapshot-${slot}`, text),
  readSnapshot: slot => get(`snapshot-${slot}`),
};
