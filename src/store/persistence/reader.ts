/** Reads and validates stored values on first use, keeps them, and notes each one that is missing or unreadable. */
import type * as v from 'valibot';
import { distinct } from '../../study/lists';
import { decode } from './decode';
import type { Journal } from './journal';
import {
  chunkKey,
  Manifest,
  manifestKey,
  SINGLES,
  TABLES,
  type Rows,
  type SingleName,
  type Singles,
  type TableName,
} from './layout';

export class Reader {
  /** Values by key. For a damaged key it is a stand-in, which is shown but must never be saved. */
  readonly cache = new Map<string, unknown>();
  readonly damaged = new Set<string>();

  constructor(
    private readonly journal: Journal,
    private readonly onDamage: () => void,
  ) {}

  single<Name extends SingleName>(name: Name): Singles[Name] {
    return this.load(name, SINGLES[name].schema, () => SINGLES[name].initial);
  }

  manifest(name: TableName): string[] {
    return this.load(manifestKey(name), Manifest, () => this.storedChunks(name, this.journal.keys()));
  }

  chunk<Name extends TableName>(name: Name, chunk: string): Rows[Name][] {
    const key = chunkKey(name, chunk);
    if (!this.cache.has(key) && this.journal.read(key) === undefined && !this.manifest(name).includes(chunk)) {
      this.cache.set(key, []);
    }
    return this.load(key, TABLES[name].schema, () => []);
  }

  /** The chunks of a table that are among `keys`, whatever its manifest says. */
  storedChunks(name: TableName, keys: readonly string[]): string[] {
    const prefix = chunkKey(name, '');
    return distinct(keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length)));
  }

  noteDamage(key: string): void {
    this.damaged.add(key);
    this.onDamage();
  }

  private load<T>(key: string, schema: v.GenericSchema<unknown, T>, standIn: () => T): T {
    if (!this.cache.has(key)) {
      const value = decode(schema, this.journal.read(key));
      if (value === undefined) this.noteDamage(key);
      this.cache.set(key, value === undefined ? standIn() : value);
    }
    return this.cache.get(key) as T;
  }
}
