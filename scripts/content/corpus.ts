/** Opens the reference corpus of statutes and court records that `--law` points at. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

interface Authority {
  deleted?: boolean;
  stale?: string;
}

export interface Corpus {
  statutes: Map<string, (Authority & { article: string })[]>;
  citations: (prose: string) => { text: string; found: Authority[] }[];
  /** By law, its 編, 章 and 節, each as `第一章　総則 [1..2-2]`. */
  headings: Map<string, string[]>;
  leadingCases: { date: string; name: string; status: string }[];
}

export function readTable(file: string): Record<string, string>[] {
  const [header, ...rows] = readFileSync(file, 'utf8')
    .trimEnd()
    .split('\n')
    .map(line => line.split('\t'));
  return rows.map(cells => Object.fromEntries(header.map((name, column) => [name, cells[column]])));
}

export async function openCorpus(folder: string): Promise<Corpus> {
  const at = (name: string): string => path.resolve(folder, name);
  const { statutes, citations } = await import(pathToFileURL(at('corpus.mjs')).href);
  const index: { laws: { name: string; headings: string[] }[] } = JSON.parse(
    readFileSync(at('statutes/index.json'), 'utf8'),
  );
  return {
    statutes,
    citations,
    headings: new Map(index.laws.map(law => [law.name, law.headings])),
    leadingCases: readTable(at('cases/leading.tsv')).map(({ bench, kind, wareki, name, status }) => ({
      date: `最${bench === '大法廷' ? '大' : ''}${kind[0]}${wareki}`,
      name,
      status,
    })),
  };
}
