import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs a `react-native` command and returns what it printed. Throws if it fails. */
export function reactNative(command: string, options: Record<string, string> = {}): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', command, ...flags], { encoding: 'utf8' });
}

/** Prints the outcome of one check. Any problem makes the script fail when it ends. */
export function report(subject: string, problems: string[]): void {
  console.log([`${subject}: ${problems.length ? 'failed' : 'ok'}`, ...problems].join('\n  '));
  if (problems.length) process.exitCode = 1;
}
