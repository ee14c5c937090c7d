import {
  BRIDGE_MODES,
  checkAccount,
  checkDialString,
  checkDigits,
  checkField,
  checkMessage,
  decodeIaxFrame,
  decodeUsrpPacket,
  importList,
  openList,
  readSetup,
  readUsrpVoice,
  wireCallsign
} from '@fullquiet/engine';
import assert from 'node:assert/strict';

import * as typed from './fuzzTypedSamples.js';
import * as wire from './fuzzWireSamples.js';
import { readNodeText } from '../../packages/engine/src/allstar/texts.js';
import { readBridgeText } from '../../packages/engine/src/usrp/bridgeTexts.js';

const IAX_FRAMES = [...wire.IAX_CALL_FRAMES, ...wire.IAX_SET_UP_FRAMES];
const USRP_PACKETS = [...wire.USRP_CALL_PACKETS, ...wire.USRP_LAST_PACKETS];
const FIELDS = Object.entries(typed.FIELD_TEXTS);
const LISTS = Object.entries(typed.LIST_FILES);

const importWhole = (kind, text, encoding) => {
  const steps = importList(kind, Buffer.from(text, encoding), { mode: 'DMR' });
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
};

const STORED_LISTS = LISTS.flatMap(([kind, files]) =>
  files.flatMap(file => importWhole(kind, file).lists ?? [])
).map(({ text }) => text);

/** A check gives a reason, or a value that it would pass again. */
const assertSettles = (check, text) => {
  const { value, error } = check(text);
  if (error) assert.equal(typeof error, 'string');
  else assert.equal(check(String(value)).error, undefined);
};

/** Parsers that keep no state: `draw` makes an input and `feed` tries it. */
export const READERS = {
  'IAX2 frames': {
    draw: ({ bytes }) => bytes(IAX_FRAMES),
    feed: decodeIaxFrame
  },

  'node texts': {
    draw: ({ bytes }) => bytes(wire.NODE_TEXTS),
    feed: bytes => readNodeText(bytes).entries?.()
  },

  'USRP packets': {
    draw: ({ bytes }) => bytes(USRP_PACKETS),
    feed(bytes) {
      const packet = decodeUsrpPacket(bytes);
      if (packet && !readUsrpVoice(packet)) readBridgeText(packet.payload);
    }
  },

  'dial strings': {
    draw: ({ pick, text }) => [pick(BRIDGE_MODES).mode, text(typed.DIAL_TEXTS)],
    feed: ([mode, text]) =>
      assertSettles(again => checkDialString(mode, again), text)
  },

  fields: {
    draw({ pick, text }) {
      const [field, samples] = pick(FIELDS);
      return [field, text(samples), pick(['iax2', 'usrp'])];
    },
    feed([field, text, protocol]) {
      const others = { protocol, port: 34001 };
      assertSettles(again => checkField(field, again, others), text);
      assertSettles(checkDigits, text);
      assertSettles(checkMessage, text);
      assert.match(wireCallsign({ [field]: text }), /^[^\s,]{0,8}$/);
    }
  },

  pastes: {
    draw: ({ text }) => text(typed.PASTES),
    feed(text) {
      const { candidates, error } = readSetup(text);
      assert.equal(Boolean(error), candidates.length === 0);
      for (const { account } of candidates) checkAccount(account);
    }
  },

  'list files': {
    draw({ pick, text }) {
      const [kind, files] = pick(LISTS);
      return [kind, text(files), pick(['utf8', 'latin1'])];
    },
    feed(file) {
      for (const { text, count } of importWhole(...file).lists ?? []) {
        assert.equal(openList(text).search('', Infinity).length, count);
      }
    }
  },

  'stored lists': {
    draw: ({ text }) => [text(STORED_LISTS), text(typed.QUERIES)],
    feed([stored, query]) {
      const list = openList(stored);
      list?.search(query);
      list?.find(query);
    }
  }
};
