import { onTab } from './scene.js';
import { SAMPLE_MACROS } from '../../../dev/samples.js';

const prepare = ({ radio }) => radio.macros.merge(SAMPLE_MACROS);

export default {
  title: 'Keypad',
  args: { connect: true, routes: onTab('keypad') }
};

export const Live = {};

export const Composing = {
  args: {
    prepare,
    settings: { composeDigits: true },
    async act({ tap }) {
      for (const key of ['Star', ...'31998']) await tap(key);
    }
  }
};

export const RemoteCommand = {
  args: { prepare: ({ radio }) => radio.sendDigits('*41998') }
};
export const NoMacros = { args: { routes: ['Macros'] } };
export const Macros = { args: { prepare, routes: ['Macros'] } };
export const MacroMenu = {
  args: { ...Macros.args, act: ({ tap }) => tap('More for Time') }
};

export const MacroRefused = {
  args: {
    routes: ['Macro'],
    async act({ type, tap }) {
      await type('Label', 'Club hub');
      await type('Digits', '*3<node>');
      await tap('Save');
    }
  }
};
