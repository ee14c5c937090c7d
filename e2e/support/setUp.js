import { buildApp, buildStories } from './builds.js';
import { MICROPHONE_FILE, SPOKEN } from './sound.js';
import { writeWav } from '../../dev/sound/wav.js';

export default async () => {
  await Promise.all([buildApp(), buildStories()]);
  writeWav(MICROPHONE_FILE, SPOKEN);
};
