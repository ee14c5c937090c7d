import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { generateVoice } from './voice.js';
import { readWav, writeWav } from './wav.js';

const SAMPLE_RATE_OFFSET = 24;

const folder = mkdtempSync(join(tmpdir(), 'fullquiet-'));
const path = join(folder, 'voice.wav');
const voice = generateVoice(0.2);

after(() => rmSync(folder, { recursive: true }));

test('a WAV file reads back as it was written', () => {
  writeWav(path, voice);
  assert.deepEqual(readWav(path), voice);
});

test('another sample rate is refused by name', () => {
  writeWav(path, voice);
  const bytes = readFileSync(path);
  bytes.writeUInt32LE(44100, SAMPLE_RATE_OFFSET);
  writeFileSync(path, bytes);
  assert.throws(() => readWav(path), /is 44100 Hz, 16-bit, mono\. Save it as/);
});

test('another kind of file is refused', () => {
  writeFileSync(path, 'CQ CQ');
  assert.throws(() => readWav(path), /voice\.wav is not a WAV file/);
});
