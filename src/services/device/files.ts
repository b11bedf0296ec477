import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments, types } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { Files, SnapshotSlot } from '..';

const MIME_TYPE = 'application/json';

/** In the cache, the only private folder that Android's share sheet is allowed to read. */
const OUTBOX = `${CachesDirectoryPath}/outbox`;

const snapshotPath = (slot: SnapshotSlot): string => `${DocumentDirectoryPath}/snapshot-${slot}.json`;

/** In UTF-16 code units. Encoding this many takes about one frame. */
const WRITE_CHUNK_LENGTH = 32_768;

/** react-native-fs encodes its input as base64 on the JS thread, so one call with a whole backup would block input. */
async function writeInChunks(path: string, text: string, beforeChunk?: () => void): Promise<void> {
  await writeFile(path, '', 'utf8');
  let start = 0;
  while (start < text.length) {
    beforeChunk?.();
    const limit = start + WRITE_CHUNK_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit + 1 : limit;
    await appendFile(path, text.slice(start, end), 'utf8');
    start = end;
  }
}

/** Returns the file's URI. It stays until the next one, since the receiving app may read it after the sheet closes. */
async function putInOutbox(name: string, text: string): Promise<string> {
  if (await exists(OUTBOX)) await unlink(OUTBOX);
  await mkdir(OUTBOX);
  await writeInChunks(`${OUTBOX}/${name}`, text);
  return encodeURI(`file://${OUTBOX}/${name}`);
}

/** The picker reports a closed dialog as an error. */
function cancelledOrThrow(error: unknown): 'cancelled' {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return 'cancelled';
  throw error;
}

async function readAndDelete(path: string, mostBytes: number): Promise<{ text: string } | 'tooLarge'> {
  try {
    // Not every provider tells the picker a size.
    return (await stat(path)).size > mostBytes ? 'tooLarge' : { text: await readFile(path, 'utf8') };
  } finally {
    // The system clears the cache of a copy that cannot be deleted now.
    await unlink(path).catch(() => {});
  }
}

export const files: Files = {
  async share(name, text) {
    const url = await putInOutbox(name, text);
    const { success } = await Share.open({ url, type: MIME_TYPE, failOnCancel: false });
    return success ? 'done' : 'cancelled';
  },

  async save(name, text) {
    const options = { sourceUris: [await putInOutbox(name, text)], fileName: name, mimeType: MIME_TYPE, copy: true };
    const saved = await saveDocuments(options).catch(cancelledOrThrow);
    if (saved === 'cancelled') return saved;
    if (saved[0].error) throw new Error(saved[0].error);
    return 'done';
  },

  async pick(mostBytes) {
    // Providers label JSON in several ways, and a filter would grey the backup out.
    const picked = await pick({ type: types.allFiles }).catch(cancelledOrThrow);
    if (picked === 'cancelled') return picked;
    const [{ uri, size }] = picked;
    if ((size ?? 0) > mostBytes) return 'tooLarge';
    const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'restore.json' }], destination: 'cachesDirectory' });
    if (copy.status === 'success') return readAndDelete(decodeURIComponent(copy.localUri), mostBytes);
    // Android refuses to copy an empty file.
    if (size === 0) return { text: '' };
    throw new Error(copy.copyError);
  },

  writeSnapshot: (slot, text, beforeChunk) => writeInChunks(snapshotPath(slot), text, beforeChunk),

  readSnapshot: async slot => ((await exists(snapshotPath(slot))) ? readFile(snapshotPath(slot), 'utf8') : undefined),
};
