/** Typed records on the journal. It never saves over a value that it could not read. */
import { once } from '../../data/once';
import type { Storage } from '../../services';
import { distinct } from '../../study/lists';
import { decode } from './decode';
import { Journal, type Writes } from './journal';
import * as layout from './layout';
import { chunkKey, manifestKey, SINGLES, TABLES } from './layout';
import type { DerivedData, OwnData, RowKey, Rows, SingleName, Singles, TableName, Tables } from './layout';
import { inSlices, type Progress } from './progress';
import { Reader } from './reader';
import { Transaction } from './transaction';

/** Reads a table lazily. A change to the table gives a new view, which is how selectors know to look again. */
export interface TableView<Row> {
  find: (key: RowKey) => Row | undefined;
  all: () => Row[];
}

export type Records = Singles & { [Name in TableName]: TableView<Rows[Name]> };

/** A change would have replaced a value that could not be read. */
export class DamagedRecordError extends Error {}

/** Storage refused a write. */
export class WriteError extends Error {}

const encode = (values: Iterable<[string, unknown]>): Writes =>
  Object.fromEntries(Array.from(values, ([key, value]) => [key, JSON.stringify(value)]));

function chunked<Name extends TableName>(name: Name, rows: Tables[Name]): [string, unknown][] {
  const { keyOf, chunkOf } = TABLES[name];
  // An object lists whole-number keys in rising order, as a manifest must.
  const chunks: Record<string, Rows[Name][]> = {};
  rows.forEach(row => (chunks[chunkOf(keyOf(row))] ??= []).push(row));
  const names = Object.keys(chunks);
  return [
    [manifestKey(name), names],
    ...names.map((chunk): [string, unknown] => [chunkKey(name, chunk), chunks[chunk]]),
  ];
}

export class Database {
  private readonly journal: Journal;
  private readonly reader: Reader;
  /** A new store's first values. They join its first commit; from then on a missing key is damage. */
  private unsaved: [string, unknown][] = [];

  constructor(storage: Storage, onDamage: () => void = () => {}) {
    this.journal = new Journal(storage);
    this.reader = new Reader(this.journal, onDamage);
    if (this.journal.isTorn) this.reader.noteDamage('journal');
    if (this.journal.isNew) {
      layout.SINGLE_NAMES.forEach(name => this.unsaved.push([name, SINGLES[name].initial]));
      layout.TABLE_NAMES.forEach(name => this.unsaved.push([manifestKey(name), []]));
      this.unsaved.forEach(([key, value]) => this.reader.cache.set(key, value));
    }
  }

  get damagedKeys(): string[] {
    return Array.from(this.reader.damaged);
  }

  records(): Records {
    return this.some(layout.SINGLE_NAMES, layout.TABLE_NAMES) as Records;
  }

  /** Saves all that `change` does and returns the records that it changed, or throws and saves none of it. */
  commit(change: (tx: Transaction) => void): Partial<Records> {
    const tx = new Transaction(this.reader);
    change(tx);
    this.write([...tx.values.keys()], () => this.journal.commit(encode([...this.unsaved, ...tx.values])));
    this.unsaved = [];
    tx.values.forEach((value, key) => this.reader.cache.set(key, value));
    return this.some([...tx.singles], [...tx.tables]);
  }

  /**
   * For work in progress. If storage refuses it, the value stands all the same and goes with the next write. Only the
   * first refusal in a row throws, since there may be one at every keystroke.
   */
  hold<Name extends SingleName>(name: Name, value: Singles[Name]): void {
    if (this.unsaved.length) this.commit(() => {});
    this.write([name], () => {
      this.reader.cache.set(name, value);
      this.journal.hold(name, JSON.stringify(value));
    });
  }

  /** All of the learner's own records that can be read, as they stood at the call. */
  async readAll(onProgress?: Progress): Promise<OwnData> {
    const data: Record<string, unknown> = this.some(layout.OWN_SINGLE_NAMES, []);
    const storedKeys = this.journal.keys();
    const chunks = layout.OWN_TABLE_NAMES.flatMap(name => {
      const rows: unknown[] = (data[name] = []);
      return distinct([...this.reader.manifest(name), ...this.reader.storedChunks(name, storedKeys)])
        .map(chunk => chunkKey(name, chunk))
        .map(key => ({ name, rows, key, text: this.journal.read(key) }));
    });
    const collect = ({ name, rows, key, text }: (typeof chunks)[number]): void => {
      const found = decode<unknown[]>(TABLES[name].schema, text);
      if (found) rows.push(...found);
      else this.reader.noteDamage(key);
    };
    await inSlices(chunks, 40, collect, onProgress);
    return data as OwnData;
  }

  /** Replaces all but this phone's own records, whole or not at all. Unreadable values are set aside, not lost. */
  async replace(data: OwnData & DerivedData, onProgress?: Progress): Promise<void> {
    // Half a restore must never be the only thing in storage, where it would be taken for the store.
    if (this.unsaved.length) this.commit(() => {});
    this.damagedKeys.forEach(key => this.journal.setAside(key));
    const values = layout.TABLE_NAMES.flatMap(name => chunked(name, data[name]));
    for (const name of [...layout.OWN_SINGLE_NAMES, 'totals'] as const) values.push([name, data[name]]);
    await this.journal.replace(
      values.map(([key, value]) => [key, () => JSON.stringify(value)]),
      () => encode(Object.entries(this.some(layout.DEVICE_SINGLE_NAMES, []))),
      onProgress,
    );
    this.reader.cache.clear();
    this.reader.damaged.clear();
  }

  private write(keys: string[], run: () => void): void {
    if (['journal', ...keys].some(key => this.reader.damaged.has(key))) throw new DamagedRecordError();
    try {
      run();
    } catch (cause) {
      throw new WriteError(String(cause));
    }
  }

  private some(singles: readonly SingleName[], tables: readonly TableName[]): Partial<Records> {
    return Object.fromEntries([
      ...singles.map(name => [name, this.reader.single(name)]),
      ...tables.map(name => [name, this.view(name)]),
    ]);
  }

  private view<Name extends TableName>(name: Name): TableView<Rows[Name]> {
    const { keyOf, chunkOf } = TABLES[name];
    return {
      find: key => this.reader.chunk(name, chunkOf(key)).find(row => keyOf(row) === key),
      all: once(() => this.reader.manifest(name).flatMap(chunk => this.reader.chunk(name, chunk))),
    };
  }
}
