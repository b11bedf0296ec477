import { relative } from 'node:path';
import { SHIPPED } from '../shipped';

/** What a release bundle must not hold: dev tooling, and a package that the licences screen does not name. */
export function findStrays(sources: string[]): string[] {
  const paths = sources.map(source => relative('.', source).replaceAll('\\', '/'));
  const packages = new Set(paths.flatMap(path => path.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? []));
  return [
    ...paths.filter(path => path.startsWith('dev/')).map(path => `${path} is dev tooling`),
    ...[...packages]
      .filter(name => !SHIPPED.has(name))
      .map(name => `${name} is missing from scripts/native/shipped.ts`),
  ];
}
