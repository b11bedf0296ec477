import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { filesUnder, read } from './files';

/** The parser marks what it cannot read as ERROR, and stands an empty leaf in for a missing bracket. */
function faultsUnder(node: SgNode): SgNode[] {
  const isFault = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isFault ? [node] : node.children().flatMap(faultsUnder);
}

const checkFile = (language: string, path: string): string[] =>
  faultsUnder(parse(language, read(path)).root()).map(node => `${path}:${node.range().start.line + 1} does not parse`);

/** Syntax only: a misspelt name or a wrong type passes. */
export function checkSyntax(): string[] {
  registerDynamicLanguage({ kotlin, swift });
  return [
    ...filesUnder('ios/Akizakura', '.swift').flatMap(path => checkFile('swift', path)),
    ...filesUnder('android/app/src', '.kt').flatMap(path => checkFile('kotlin', path)),
  ];
}
