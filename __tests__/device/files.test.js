import * as fs from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { files } from '../../src/services/device/files';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app data/cache',
  DocumentDirectoryPath: '/app data/documents',
  ...Object.fromEntries(
    ['appendFile', 'exists', 'mkdir', 'readFile', 'stat', 'unlink', 'writeFile'].map(name => [name, jest.fn()]),
  ),
}));

const OUTGOING_PATH = '/app data/cache/outbox/backup.json';
const OUTGOING_URI = 'file:///app%20data/cache/outbox/backup.json';
const LIMIT = 100;

// On iOS a native error is a plain object.
const CANCELLED = { code: 'OPERATION_CANCELED' };

let disk;

beforeEach(() => {
  jest.resetAllMocks();
  disk = {};
  // react-native-fs drops the scheme and decodes nothing.
  const matching = uri => Object.keys(disk).filter(path => `${path}/`.startsWith(`${uri.replace('file://', '')}/`));
  const existing = uri => {
    if (!matching(uri).length) throw new Error(`ENOENT: ${uri}`);
    return matching(uri);
  };
  fs.exists.mockImplementation(async uri => matching(uri).length > 0);
  fs.writeFile.mockImplementation(async (path, text) => (disk[path] = text));
  // Each call is encoded separately, so half of a surrogate pair becomes U+FFFD.
  fs.appendFile.mockImplementation(async (path, text) => (disk[path] += Buffer.from(text).toString()));
  fs.readFile.mockImplementation(async uri => disk[existing(uri)[0]]);
  fs.stat.mockImplementation(async uri => ({ size: Buffer.byteLength(disk[existing(uri)[0]]) }));
  fs.unlink.mockImplementation(async uri => existing(uri).forEach(path => delete disk[path]));
});

describe('sharing', () => {
  beforeEach(() => Share.open.mockResolvedValue({ success: true, message: 'OK' }));

  test('the sheet gets a file in the cache, which stays for the receiving app to read', async () => {
    expect(await files.share('backup.json', '{}')).toBe('done');
    expect(Share.open).toHaveBeenCalledWith({ url: OUTGOING_URI, type: 'application/json', failOnCancel: false });
    expect(disk).toEqual({ [OUTGOING_PATH]: '{}' });
  });

  test('the next backup clears the last one away', async () => {
    await files.share('older.json', 'old');
    await files.share('backup.json', 'new');
    expect(disk).toEqual({ [OUTGOING_PATH]: 'new' });
  });

  test('closing the sheet is a cancel', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true, message: 'CANCELED' });
    expect(await files.share('backup.json', '{}')).toBe('cancelled');
  });

  test('a sheet that fails rejects', async () => {
    Share.open.mockRejectedValue(new Error('activityError'));
    await expect(files.share('backup.json', '{}')).rejects.toThrow('activityError');
  });

  test('a full disk rejects before any sheet opens', async () => {
    fs.writeFile.mockRejectedValue(new Error('ENOSPC'));
    await expect(files.share('backup.json', '{}')).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });
});

describe('saving on the device', () => {
  test('the dialog gets an encoded URI, a name and a type, and copies the file', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://downloads/1', name: 'backup.json', error: null }]);
    expect(await files.save('backup.json', '{}')).toBe('done');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [OUTGOING_URI],
      fileName: 'backup.json',
      mimeType: 'application/json',
      copy: true,
    });
    expect(disk).toEqual({ [OUTGOING_PATH]: '{}' });
  });

  test('closing the dialog is a cancel', async () => {
    saveDocuments.mockRejectedValue(CANCELLED);
    expect(await files.save('backup.json', '{}')).toBe('cancelled');
  });

  test('a write error inside a resolved result rejects', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://downloads/1', name: null, error: 'No output stream' }]);
    await expect(files.save('backup.json', '{}')).rejects.toThrow('No output stream');
  });
});

describe('picking', () => {
  function offer(text, size = Buffer.byteLength(text)) {
    pick.mockResolvedValue([{ uri: 'content://drive/7', name: null, type: null, size }]);
    keepLocalCopy.mockImplementation(async ({ files: [{ uri, fileName }] }) => {
      disk[`/app data/cache/1F/${fileName}`] = text;
      return [{ status: 'success', sourceUri: uri, localUri: `file:///app%20data/cache/1F/${fileName}` }];
    });
  }
  const failCopy = copyError => keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);

  test('a file of any type is read through a copy, which is then deleted', async () => {
    offer('{"memo":"錯誤"}');
    expect(await files.pick(LIMIT)).toEqual({ text: '{"memo":"錯誤"}' });
    expect(pick).toHaveBeenCalledWith({ type: '*/*' });
    expect(disk).toEqual({});
  });

  test('a file exactly at the limit is read', async () => {
    offer('x'.repeat(LIMIT));
    expect(await files.pick(LIMIT)).toEqual({ text: 'x'.repeat(LIMIT) });
  });

  test('a file over the limit is not even copied', async () => {
    offer('x'.repeat(LIMIT + 1));
    expect(await files.pick(LIMIT)).toBe('tooLarge');
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test.each([null, 0])('a large file whose size is given as %s is measured, not read, and deleted', async size => {
    offer('x'.repeat(LIMIT + 1), size);
    expect(await files.pick(LIMIT)).toBe('tooLarge');
    expect(fs.readFile).not.toHaveBeenCalled();
    expect(disk).toEqual({});
  });

  test('an empty file, which Android will not copy, reads as empty', async () => {
    offer('');
    failCopy('No data was copied');
    expect(await files.pick(LIMIT)).toEqual({ text: '' });
  });

  test('a failed copy rejects although the library resolves', async () => {
    offer('{}');
    failCopy('No input stream');
    await expect(files.pick(LIMIT)).rejects.toThrow('No input stream');
  });

  test('a failed read rejects and leaves no copy', async () => {
    offer('{}');
    fs.readFile.mockRejectedValue(new Error('EIO'));
    await expect(files.pick(LIMIT)).rejects.toThrow('EIO');
    expect(disk).toEqual({});
  });

  test('a copy that cannot be deleted does not cost the restore', async () => {
    offer('{}');
    fs.unlink.mockRejectedValue(new Error('EBUSY'));
    expect(await files.pick(LIMIT)).toEqual({ text: '{}' });
  });

  test('closing the picker is a cancel', async () => {
    pick.mockRejectedValue(CANCELLED);
    expect(await files.pick(LIMIT)).toBe('cancelled');
  });

  test('any other error of the picker rejects', async () => {
    pick.mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });
    await expect(files.pick(LIMIT)).rejects.toEqual({ code: 'ASYNC_OP_IN_PROGRESS' });
  });
});

describe('snapshots', () => {
  test('each slot is its own file in the documents folder', async () => {
    await files.writeSnapshot(0, 'Monday');
    await files.writeSnapshot(1, 'Tuesday');
    expect([await files.readSnapshot(0), await files.readSnapshot(1)]).toEqual(['Monday', 'Tuesday']);
    expect(Object.keys(disk)).toEqual(['/app data/documents/snapshot-0.json', '/app data/documents/snapshot-1.json']);
  });

  test('a large snapshot is written in chunks of bounded length', async () => {
    await files.writeSnapshot(0, 'x'.repeat(100_000));
    const chunkLengths = fs.appendFile.mock.calls.map(([, chunk]) => chunk.length);
    expect(chunkLengths).toEqual([32_768, 32_768, 32_768, 1696]);
  });

  test('a surrogate pair at a chunk boundary is preserved', async () => {
    const text = `x${'𠮟'.repeat(50_000)}`;
    await files.writeSnapshot(0, text);
    expect(await files.readSnapshot(0)).toBe(text);
  });

  test('a write replaces the previous contents of its slot', async () => {
    await files.writeSnapshot(0, 'Wednesday');
    await files.writeSnapshot(0, 'Friday');
    expect(await files.readSnapshot(0)).toBe('Friday');
  });

  test('an error from beforeChunk stops the write', async () => {
    const abortAfterFirstChunk = () => {
      if (fs.appendFile.mock.calls.length > 0) throw new Error('aborted');
    };
    await expect(files.writeSnapshot(0, 'x'.repeat(100_000), abortAfterFirstChunk)).rejects.toThrow('aborted');
    expect(fs.appendFile).toHaveBeenCalledTimes(1);
  });

  test('a slot never written reads as nothing', async () => {
    expect(await files.readSnapshot(0)).toBeUndefined();
  });

  test('a failed write rejects', async () => {
    fs.writeFile.mockRejectedValue(new Error('ENOSPC'));
    await expect(files.writeSnapshot(0, '{}')).rejects.toThrow('ENOSPC');
  });
});
