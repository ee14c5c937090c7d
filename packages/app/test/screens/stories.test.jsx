import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { showStory } from './showStory.jsx';

const FOLDER = join(__dirname, '../../stories');

const stories = readdirSync(FOLDER)
  .filter(file => file.endsWith('.stories.js'))
  .flatMap(file => {
    const { default: group, ...named } = require(join(FOLDER, file));
    return Object.entries(named).map(([name, { args }]) => [
      `${group.title}: ${name}`,
      { ...group.args, ...args }
    ]);
  });

test.each(stories)('%s renders', async (name, args) => {
  const { errors } = await showStory(args);

  const isMeantToCrash = name.endsWith('Crashed');
  expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
  expect(errors).toHaveLength(isMeantToCrash ? 1 : 0);
});
