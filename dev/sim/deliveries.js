import { USRP_TYPE, readUsrpText } from '@fullquiet/engine';
import assert from 'node:assert/strict';

import { ACCOUNTS } from './farEnds.js';

const FRAMES_OF_DIGIT = { tone: 5, rest: 5, tail: 30 };

const anyStartOf = digits =>
  [...digits].reduceRight((rest, digit) => `(${digit}${rest})?`, '');

/** Each string arrived once and in order, or was reported unsent. */
const assertArrived = (arrived, strings, mayDiscard) => {
  const parts = strings.map(({ digits, sent }) =>
    sent && !mayDiscard ? digits : anyStartOf(digits)
  );
  assert.match(arrived, new RegExp(`^${parts.join('')}$`));
};

const countDigits = strings => strings.map(s => s.digits).join('').length;

/** Sends digits and texts that can be told apart, and accounts for each. */
export const createDeliveries = ({ rig, facts }) => {
  const { radio, node, state, wire } = rig;
  const strings = { node: [], bridge: [], plain: [] };
  let count = 0;

  const checkTexts = () => {
    const arrived = node.report().texts.map(({ body }) => body);
    const expected = state('messages')
      .items.filter(({ direction }) => direction === 'out')
      .filter(
        ({ body, unsent }) =>
          arrived.includes(body) || !(unsent || facts.nodeMayDiscard)
      );
    assert.deepEqual(
      arrived,
      expected.map(({ body }) => body)
    );
    assert.deepEqual(state('outbox').sending, []);
  };

  return {
    async sendDigits() {
      const string = { digits: `A${++count}B` };
      strings[ACCOUNTS[facts.accountId].usrpPeer ?? 'node'].push(string);
      string.sent = await radio.sendDigits(string.digits);
    },

    sendText: () => radio.messages.send(`Text ${++count}`),

    /** The most frames that the digits for plain USRP can account for. */
    toneBudget() {
      const { tone, rest, tail } = FRAMES_OF_DIGIT;
      const { plain } = strings;
      return countDigits(plain) * (tone + rest) + plain.length * tail;
    },

    /** Call once the radio has shut down. */
    check(toneFrames) {
      for (const { digits, sent } of Object.values(strings).flat()) {
        assert.equal(typeof sent, 'boolean', `No word of ${digits}`);
      }
      const dialled = wire
        .filter(({ type }) => type === USRP_TYPE.dial)
        .filter(({ port }) => port === ACCOUNTS.bridge.port)
        .map(({ payload }) => readUsrpText(payload));
      const toned = countDigits(strings.plain.filter(({ sent }) => sent));

      assertArrived(node.report().digits, strings.node, facts.nodeMayDiscard);
      assertArrived(dialled.join(''), strings.bridge);
      assert.ok(
        toneFrames >= toned * FRAMES_OF_DIGIT.tone,
        'Tones are missing'
      );
      checkTexts();
    }
  };
};
