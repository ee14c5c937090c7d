import { createNanoEvents } from 'nanoevents';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MODULE_SOURCES, readDeclarations } from './declarations.js';

const isString = value => typeof value === 'string';
const listOf = fits => value => Array.isArray(value) && value.every(fits);

const FITS = {
  Boolean: value => typeof value === 'boolean',
  ByteArray: value => value instanceof Uint8Array,
  Int: Number.isInteger,
  'Int?': value => value === null || Number.isInteger(value),
  'List<Int>': listOf(Number.isInteger),
  'List<String>': listOf(isString),
  String: isString,
  URL: value => value.startsWith('file:///')
};

/** An Expo native module with the given members. */
export const expoModule = (members = {}) => {
  const events = createNanoEvents();
  return {
    __expo_module_name__: 'StandIn',
    addListener: (event, listener) => ({ remove: events.on(event, listener) }),
    emit: (event, body = {}) => events.emit(event, body),
    ...members
  };
};

/**
 * Our own module, held to its Kotlin or Swift source: it has only the functions
 * and events declared there, and takes only the declared types.
 */
export const ourModule = (os, behaviour) => {
  const path = join(__dirname, '../../..', MODULE_SOURCES[os.platform]);
  const declared = readDeclarations(readFileSync(path, 'utf8'));
  const module = expoModule();

  for (const method of ['addListener', 'emit']) {
    const unchecked = module[method];
    module[method] = (event, value) => {
      os.insist(declared.events.includes(event), `No event named ${event}`);
      return unchecked(event, value);
    };
  }

  for (const { name, isAsync, types } of declared.functions) {
    module[name] = (...values) => {
      os.insist(
        values.length === types.length &&
          types.every((type, at) => FITS[type](values[at])),
        `${name} takes (${types}), not (${values})`
      );
      const run = () => behaviour[name](...values);
      return isAsync ? os.later(run) : run();
    };
  }
  return module;
};
