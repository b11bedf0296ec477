/** Collects one change. It reads its own writes, and touches storage only when the database commits it. */
import {
  chunkKey,
  manifestKey,
  TABLES,
  type RowKey,
  type Rows,
  type SingleName,
  type Singles,
  type TableName,
} from './layout';
import type { Reader } from './reader';

export class Transaction {
  /** Final values by key. */
  readonly values = new Map<string, unknown>();
  readonly singles = new Set<SingleName>();
  readonly tables = new Set<TableName>();

  constructor(private readonly reader: Reader) {}

  get<Name extends SingleName>(name: Name): Singles[Name] {
    return this.staged(name, () => this.reader.single(name));
  }

  set<Name extends SingleName>(name: Name, value: Singles[Name]): void {
    this.values.set(name, value);
    this.singles.add(name);
  }

  find<Name extends TableName>(name: Name, key: RowKey): Rows[Name] | undefined {
    const { keyOf, chunkOf } = TABLES[name];
    return this.chunk(name, chunkOf(key)).find(row => keyOf(row) === key);
  }

  put<Name extends TableName>(name: Name, row: Rows[Name]): void {
    this.rewrite(name, TABLES[name].keyOf(row), [row]);
  }

  remove(name: TableName, key: RowKey): void {
    this.rewrite(name, key, []);
  }

  /** One past the highest id. Only the last chunk that has rows is read. */
  nextId(name: 'attempts' | 'sessions' | 'memos'): number {
    const chunks = this.manifest(name);
    for (let index = chunks.length - 1; index >= 0; index -= 1) {
      const ids = this.chunk(name, chunks[index]).map(row => row.id);
      if (ids.length) return Math.max(...ids) + 1;
    }
    return 0;
  }

  private rewrite<Name extends TableName>(name: Name, key: RowKey, rows: Rows[Name][]): void {
    const { keyOf, chunkOf } = TABLES[name];
    const chunk = chunkOf(key);
    const held = this.chunk(name, chunk);
    if (held.length === 0 && !this.manifest(name).includes(chunk)) {
      this.values.set(manifestKey(name), withChunk(this.manifest(name), chunk));
    }
    this.values.set(chunkKey(name, chunk), held.filter(row => keyOf(row) !== key).concat(rows));
    this.tables.add(name);
  }

  private chunk<Name extends TableName>(name: Name, chunk: string): Rows[Name][] {
    return this.staged(chunkKey(name, chunk), () => this.reader.chunk(name, chunk));
  }

  private manifest(name: TableName): string[] {
    return this.staged(manifestKey(name), () => this.reader.manifest(name));
  }

  private staged<T>(key: string, read: () => T): T {
    return this.values.has(key) ? (this.values.get(key) as T) : read();
  }
}

/** Numbered chunks stay in rising order, so that the last holds the highest ids. */
function withChunk(chunks: readonly string[], chunk: string): string[] {
  let place = chunks.length;
  while (place > 0 && Number(chunks[place - 1]) > Number(chunk)) place -= 1;
  return chunks.slice(0, place).concat(chunk, chunks.slice(place));
}
