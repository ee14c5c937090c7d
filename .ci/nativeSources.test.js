import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { APP, PLATFORMS, namesIn, readAll, readText } from './app.js';
import {
  MODULE_SOURCES,
  readDeclarations
} from '../packages/app/test/phone/standIns/declarations.js';

registerDynamicLanguage({ swift });

// The parser marks what it cannot place, and puts in nothing for what is missing.
const isFaulty = node =>
  node.kind() === 'ERROR' ||
  (node.isLeaf() ? !node.text() : node.children().some(isFaulty));

const parsesAsSwift = source => !isFaulty(parse('swift', source).root());

const declaredFor = platform =>
  readDeclarations(readText(APP, MODULE_SOURCES[platform]));

const javaScriptFor = platform => {
  const other = PLATFORMS.find(name => name !== platform);
  const ignore = [`**/${other}/**`, `**/*.${other}.js`];
  return readAll(APP, 'src/phone/**/*.js', ignore).join('\n');
};

test('the Swift parses, and would not without its last brace', () => {
  for (const source of readAll(APP, 'modules/**/*.swift')) {
    assert.ok(parsesAsSwift(source));
    assert.ok(!parsesAsSwift(source.slice(0, source.lastIndexOf('}'))));
  }
});

test('the Kotlin sends just the events that it declares', () => {
  const kotlin = readAll(APP, 'modules/**/*.kt').join('\n');

  assert.deepEqual(
    namesIn(kotlin, /Outbox\.send\(\s*"(\w+)"/g),
    declaredFor('android').events.sort()
  );
});

for (const platform of PLATFORMS) {
  test(`JavaScript uses just the names that the ${platform} module declares`, () => {
    const { name, functions, events } = declaredFor(platform);
    const used = pattern => namesIn(javaScriptFor(platform), pattern);

    assert.deepEqual(used(/requireNativeModule\('(\w+)'/g), [name]);
    assert.deepEqual(
      used(/\bnative\s*\.(?!addListener)(\w+)\(/g),
      functions.map(declared => declared.name).sort()
    );
    assert.deepEqual(
      used(/\bnative\s*\.addListener\(\s*'(\w+)'/g),
      events.sort()
    );
  });
}
