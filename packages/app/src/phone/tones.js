import { ALERT_TONES, SAMPLE_RATE, renderNotes } from '@fullquiet/engine';
import { Buffer } from 'buffer';
import { createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import { bytesOf } from './pcm.js';

const toWav = samples => {
  const parts = [
    Buffer.from('RIFF'),
    Uint32Array.of(36 + samples.byteLength),
    Buffer.from('WAVEfmt '),
    Uint32Array.of(16),
    Uint16Array.of(1, 1), // PCM, one channel
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * 2),
    Uint16Array.of(2, 16), // Bytes and bits in a sample
    Buffer.from('data'),
    Uint32Array.of(samples.byteLength),
    samples
  ];
  return bytesOf(Buffer.concat(parts.map(bytesOf)));
};

/** Plays the engine's alert tones outside a call. expo-audio plays only files. */
export const createTonePlayer = () => {
  let player = null;

  return name => {
    player?.remove();
    player?.release();
    player = null;

    const file = new File(Paths.cache, `${name}.wav`);
    file.write(toWav(renderNotes(ALERT_TONES[name])));

    // Or iOS would end the audio session with the tone, under a call just begun.
    const options = { keepAudioSessionActive: true };
    player = createAudioPlayer({ uri: file.uri }, options);
    player.play();
  };
};
