/**
 * All-or-nothing writes on a key-value store that has no transactions.
 *
 * Keys live under the prefix of a generation, which one pointer key names. A change to several keys is first written
 * whole to the journal key, which is its commit point, and is applied before any later write. A restore fills a new
 * generation and then moves the pointer.
 */
import * as v from 'valibot';
import type { Storage } from '../../services';
import { decode } from './decode';
import { inSlices, type Progress } from './progress';

export const FORMAT_VERSION = 1;

const POINTER = 'store';
const Pointer = v.object({ version: v.number(), generation: v.pipe(v.number(), v.integer()) });
const Entry = v.object({ sequence: v.number(), writes: v.record(v.string(), v.string()) });

export type Writes = Record<string, string>;

/** The store was written by a later release. It is left untouched. */
export class NewerStoreError extends Error {}

const generationOf = (key: string): number => Number(/^g(\d+)\//.exec(key)?.[1] ?? 0);

export class Journal {
  /** Nothing had been stored when it was opened. */
  readonly isNew: boolean;
  /** A journal entry was there but could not be read, so a change may be half applied. */
  readonly isTorn: boolean;
  private generation: number;
  private hasPointer: boolean;
  private sequence: number;
  private applied: number;
  /** Values that are not yet under their own keys. Reads see them first. */
  private pending: Writes = {};
  private isHolding = false;

  constructor(private readonly storage: Storage) {
    const pointerText = storage.get(POINTER);
    const { version = FORMAT_VERSION } = decode(v.pick(Pointer, ['version']), pointerText) ?? {};
    if (version > FORMAT_VERSION) throw new NewerStoreError();
    const named = decode(Pointer, pointerText)?.generation ?? 0;
    const found = storage.get(`g${named}/applied`) === undefined ? this.generations() : [named];
    this.hasPointer = found.includes(named);
    this.isNew = found.length === 0;
    // Without a sound pointer, the oldest generation is the whole one: a later one is a restore that never finished.
    this.generation = this.hasPointer ? named : (found.sort((a, b) => a - b)[0] ?? 1);

    const entryText = this.read('journal');
    const entry = decode(Entry, entryText);
    this.isTorn = entryText !== undefined && !entry;
    this.applied = decode(v.number(), this.read('applied')) ?? 0;
    this.sequence = Math.max(this.applied, entry?.sequence ?? 0);
    if (entry && entry.sequence > this.applied) this.pending = entry.writes;
  }

  read(key: string): string | undefined {
    return this.pending[key] ?? this.storage.get(this.place(key));
  }

  keys(): string[] {
    const prefix = this.place('');
    const stored = this.storage.keys().flatMap(key => (key.startsWith(prefix) ? key.slice(prefix.length) : []));
    return stored.concat(Object.keys(this.pending));
  }

  /** Saves all of `writes`, or throws and saves none. */
  commit(writes: Writes): void {
    this.applyPending();
    const keys = Object.keys(writes);
    if (keys.length <= 1) {
      keys.forEach(key => this.storage.set(this.place(key), writes[key]));
      return;
    }
    this.storage.set(this.place('journal'), JSON.stringify({ sequence: this.sequence + 1, writes }));
    this.sequence += 1;
    this.pending = writes;
    try {
      this.applyPending();
    } catch {
      // The change is committed. The next write tries again, and is the one to fail if there is still no room.
    }
  }

  /** Saves one value, or else keeps it in memory for the next write. It throws only if nothing was kept so before. */
  hold(key: string, value: string): void {
    const wasHolding = this.isHolding;
    this.isHolding = true;
    this.pending[key] = value;
    try {
      this.applyPending();
    } catch (error) {
      if (!wasHolding) throw error;
    }
  }

  /** Copies a value out of its generation, so that a replace does not remove it. */
  setAside(key: string): void {
    const value = this.read(key);
    if (value !== undefined) this.storage.set(`unreadable/${this.place(key)}`, value);
  }

  /**
   * Replaces everything with `values`, or throws and changes nothing. Each is asked for just before it is written,
   * and `lastValues` in the same tick as the move of the pointer.
   */
  async replace(
    values: [key: string, value: () => string][],
    lastValues: () => Writes,
    onProgress?: Progress,
  ): Promise<void> {
    const next = Math.max(this.generation, ...this.generations()) + 1;
    const write = (key: string, value: string): void => this.storage.set(`g${next}/${key}`, value);
    try {
      await inSlices(values, 100, ([key, value]) => write(key, value()), onProgress);
      for (const [key, value] of Object.entries(lastValues())) write(key, value);
      write('applied', '0');
      this.pointAt(next);
      this.pending = {};
      this.sequence = this.applied = 0;
    } finally {
      const stale = this.storage.keys().filter(key => ![0, this.generation].includes(generationOf(key)));
      stale.forEach(key => this.storage.remove(key));
      this.storage.compact();
    }
  }

  private place(key: string): string {
    return `g${this.generation}/${key}`;
  }

  private generations(): number[] {
    return Array.from(new Set(this.storage.keys().map(generationOf))).filter(Boolean);
  }

  private pointAt(generation: number): void {
    this.storage.set(POINTER, JSON.stringify({ version: FORMAT_VERSION, generation }));
    this.generation = generation;
    this.hasPointer = true;
  }

  private applyPending(): void {
    for (const key of Object.keys(this.pending)) this.storage.set(this.place(key), this.pending[key]);
    if (this.applied < this.sequence) {
      if (!this.hasPointer) this.pointAt(this.generation);
      this.storage.set(this.place('applied'), String(this.sequence));
      this.applied = this.sequence;
      this.storage.remove(this.place('journal'));
    }
    this.pending = {};
    this.isHolding = false;
  }
}
