import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { reactNative, type Platform } from '../cli';
import { filesUnder, read } from './files';

interface Side {
  generated: string;
  implementation: string;
  /** Each generated method as the implementation must begin it. */
  signatures: (generated: string) => string[];
}

const toKotlinParameters = (java: string): string =>
  java.replace(/(\w)(\w*) (\w+)/g, (_, initial, rest, name) => `${name}: ${initial.toUpperCase()}${rest}`);

const SIDES: Record<Platform, Side> = {
  android: {
    generated: 'NativeBillingSpec.java',
    implementation: 'android/app/src/main/java/app/akizakura/billing/BillingModule.kt',
    signatures: java =>
      [...java.matchAll(/abstract void (\w+)\((.*?)\);/g)].map(
        ([, name, parameters]) => `override fun ${name}(${toKotlinParameters(parameters)})`,
      ),
  },
  ios: {
    generated: 'AkizakuraSpecs.h',
    implementation: 'ios/Akizakura/Billing/RCTNativeBilling.mm',
    signatures: header => header.match(/@protocol NativeBillingSpec.*?@end/)?.[0].match(/- \([^;]+/g) ?? [],
  },
};

const readOnOneLine = (path: string): string => read(path).replace(/\s+/g, ' ');

/** Generates the native side of every spec, and checks that our billing module has each method of its own. */
export function checkCodegen(platform: Platform): string[] {
  const { generated, implementation, signatures } = SIDES[platform];
  const outputPath = mkdtempSync(join(tmpdir(), 'akizakura-codegen-'));
  try {
    reactNative('codegen', { platform, outputPath });
    const wanted = filesUnder(outputPath, generated).map(readOnOneLine).flatMap(signatures);
    if (!wanted.length) return [`${generated} was not generated, or has no methods`];
    const source = readOnOneLine(implementation);
    return wanted.filter(method => !source.includes(`${method} {`)).map(method => `${implementation} lacks ${method}`);
  } finally {
    rmSync(outputPath, { recursive: true });
  }
}
