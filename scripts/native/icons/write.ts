import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { toSvg, type Drawing } from './drawing';

export function write(path: string, contents: string | Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, contents);
}

export async function writePng(path: string, drawing: Drawing, pixels: number, { alpha = true } = {}): Promise<void> {
  const image = sharp(Buffer.from(toSvg(drawing, pixels)));
  write(path, await (alpha ? image : image.removeAlpha()).png({ compressionLevel: 9 }).toBuffer());
}
