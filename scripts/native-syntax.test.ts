// Without Xcode and the Android SDK, a parser is the nearest thing to a compiler.
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import Parser from 'web-tree-sitter';
import { ROOT } from './setup.js';

const { resolve } = createRequire(import.meta.url);

const sourcesIn = (folder, ending) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter(name => name.endsWith(ending))
    .map(name => join(folder, name));

const SOURCES = {
  kotlin: sourcesIn('mobile/android/app/src', '.kt'),
  swift: sourcesIn('mobile/ios/Lookbook', '.swift'),
  ruby: ['mobile/ios/Podfile'],
};

const faultyLines = node =>
  node.isError || node.isMissing
    ? [node.startPosition.row + 1]
    : node.children.flatMap(faultyLines);

test.each(Object.entries(SOURCES))('the %s parses', async (language, files) => {
  await Parser.init();
  const parser = new Parser();
  const grammar = resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`);
  parser.setLanguage(await Parser.Language.load(grammar));
  const faultsIn = text => faultyLines(parser.parse(text).rootNode);

  expect(files).not.toEqual([]);
  for (const file of files) {
    const text = readFileSync(join(ROOT, file), 'utf8');
    expect(faultsIn(text), `lines of ${file}`).toEqual([]);
    expect(faultsIn(`${text}}`), 'with a brace too many').not.toEqual([]);
  }
});
