/** `npm run licences`: writes the list that the licences screen shows. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { COMPONENTS, SHIPPED, type Component, type StandardLicence } from './native/shipped';

interface Entry {
  name: string;
  licence: string;
  text: string;
}

/** The terms of each standard licence are read from an installed copy, starting after that copy's own notice. */
const TERMS: Record<StandardLicence, { copyIn: string; start: string }> = {
  MIT: { copyIn: 'react', start: 'Permission is hereby granted' },
  'BSD-3-Clause': { copyIn: 'ieee754', start: 'Redistribution and use' },
  'Apache-2.0': { copyIn: 'typescript', start: 'Apache License' },
};

/** Joins lines that were broken to fit 80 columns, which a phone would break a second time. */
const readText = (path: string): string =>
  readFileSync(path, 'utf8')
    .replace(/[ \t\r]*\n[ \t]*/g, '\n')
    .replace(/(?<=.{54}[^\n-])\n(?=[A-Za-z"(])(?!Copyright)/g, ' ')
    .trim();

function packageEntry(name: string): Entry {
  const folder = `node_modules/${name}`;
  const file = readdirSync(folder).find(each => /^licen[cs]e/i.test(each));
  if (!file) throw new Error(`${name} has no licence file. Add it to COMPONENTS in scripts/native/shipped.ts.`);
  const { license } = JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));
  return { name, licence: license, text: readText(`${folder}/${file}`) };
}

function componentEntry({ name, licence, holder, acknowledgement }: Component): Entry {
  const { copyIn, start } = TERMS[licence];
  const { text } = packageEntry(copyIn);
  const parts = [`Copyright (c) ${holder}`, acknowledgement, text.slice(text.indexOf(start))];
  return { name, licence, text: parts.filter(Boolean).join('\n\n') };
}

function entryOf(name: string): Entry {
  const component = COMPONENTS.find(each => each.name === name);
  return component ? componentEntry(component) : packageEntry(name);
}

const entries: Entry[] = [
  { name: 'BIZ UDPGothic', licence: 'OFL-1.1', text: readText('assets/LICENSE_FONT') },
  ...[...SHIPPED].map(entryOf),
].sort((a, b) => a.name.localeCompare(b.name, 'en'));

writeFileSync('assets/licences.json', JSON.stringify(entries));
console.log(`${entries.length} licences`);
