import { FRAME_MS } from '@fullquiet/engine';
import assert from 'node:assert/strict';

import { ACCOUNTS } from './farEnds.js';

// The silence after a digit, the longest delay, and a lost closing packet.
const FAR_END_UNKEYS_MS = 1400;

/**
 * Holds the radio to its promises after every step and tick, by what is on the
 * wire and what the far ends and the phone have been told.
 */
export const createJudge = ({ rig, operator, facts, deliveries }) => {
  const { phone, state, wire, world } = rig;
  const farEnds = [rig.node, rig.bridge, rig.plain];
  const digitFrames = { all: 0, tones: 0 };
  let judged = 0;
  let wasOnAir = false;
  let voicePackets = 0;
  let lastProgress = 0;
  let offAirMs = 0;

  const isOnAir = () => state('call').tx || state('call').sendingTones;
  const isLive = () => !['idle', 'ended'].includes(state('call').callState);

  const progress = () => voicePackets + operator.presses();

  const isTimedOut = () => {
    const limitMs = state('settings').pttTimeoutSec * 1000;
    return limitMs > 0 && operator.keyedForMs() >= limitMs;
  };

  const judgeSpeech = ({ samples, port, resent }) => {
    assert.ok(wasOnAir, 'Voice left while the screen showed none');
    // Only the silent opening of an over is ever sent again.
    if (resent) return;
    assert.ok(operator.mayTransmit(), 'Voice left without a live press');
    assert.ok(!isTimedOut(), 'A transmission outlasted the timeout');
    assert.equal(port, ACCOUNTS[facts.accountId].port);
    const level = samples?.[0];
    assert.ok(
      !level || Math.abs(level - operator.overLevel()) < 500,
      'What left was not spoken in this over'
    );
  };

  // The silence after a digit is sent to its end, even on leaving.
  const judgeDigitFrame = ({ samples }) => {
    const isWithinBudget = ++digitFrames.all <= deliveries.toneBudget();
    assert.ok(isWithinBudget, 'Digits kept the far end keyed');
    if (!samples.some(Boolean)) return;
    digitFrames.tones++;
    assert.ok(wasOnAir || isOnAir(), 'Tones left while the screen showed none');
  };

  // Plain USRP sends digits as sound. The operator's speech is one flat level.
  const isOfDigits = ({ samples, port }) => {
    if (port !== ACCOUNTS.plain.port) return false;
    if (!samples.some(Boolean)) return !operator.mayTransmit() || isTimedOut();
    const [first, second, third] = samples;
    return !first || first !== second || second !== third;
  };

  const judgeWire = () => {
    for (; judged < wire.length; judged++) {
      const packet = wire[judged];
      if (!packet.isVoice && packet.kind !== 'KEY') continue;
      (isOfDigits(packet) ? judgeDigitFrame : judgeSpeech)(packet);
      voicePackets++;
    }
  };

  const judgeScreens = () => {
    const { tx, callState, accountId } = state('call');
    const { status, capturing, awake, network } = phone.state();
    assert.ok(tx || !capturing, 'The microphone is on, unseen');
    assert.equal(awake, tx);
    assert.ok(!tx || callState === 'connected', 'Keyed with no call');
    assert.ok(callState !== 'connected' || network.online, 'Connected offline');
    assert.ok(facts.wantsCall || !isLive(), 'A call outlived Disconnect');

    assert.equal(Boolean(status), isLive());
    if (!status) return;
    assert.equal(accountId, facts.accountId);
    assert.equal(status.title, rig.radio.accounts.find(accountId).name);
    assert.equal(status.keyed, isOnAir());
    assert.equal(status.text.endsWith('Transmitting'), isOnAir());
    if (isOnAir()) return;
    assert.equal(status.text.endsWith('Connected'), callState === 'connected');
  };

  // States that must pass, and how long each may last while JavaScript runs.
  const passing = [
    [
      0,
      'Keyed without a press',
      () => state('call').tx && !operator.mayTransmit()
    ],
    [0, 'Keyed beyond the timeout', () => state('call').tx && isTimedOut()],
    [
      1700,
      'Keyed with nothing leaving',
      () => state('call').tx && progress() === lastProgress
    ],
    [
      1000,
      'A socket outlived Disconnect',
      () => !facts.wantsCall && rig.sockets()
    ],
    [
      21000,
      'Shown as connected to a node that has no call',
      () =>
        state('call').callState === 'connected' &&
        !ACCOUNTS[facts.accountId].usrpPeer &&
        !rig.node.report().calls
    ]
  ].map(([limitMs, fault, isSo]) => ({ limitMs, fault, isSo, forMs: 0 }));

  const judgeTick = () => {
    for (const rule of passing) {
      rule.forMs = rule.isSo() ? rule.forMs + FRAME_MS : 0;
      assert.ok(rule.forMs <= rule.limitMs, rule.fault);
    }
    lastProgress = progress();
    offAirMs += FRAME_MS;
    if (offAirMs % FAR_END_UNKEYS_MS) return;
    assert.ok(
      !farEnds.some(end => end.report().keyed),
      'A far end stayed keyed'
    );
  };

  const check = () => {
    judgeWire();
    judgeScreens();
    wasOnAir = isOnAir();
    if (wasOnAir) offAirMs = 0;
    // Whatever ended the over, only a new press may start another.
    if (!state('call').tx) operator.cutOff();
  };

  world.on('tick', () => {
    if (rig.thread.stalled) return;
    check();
    judgeTick();
  });

  return {
    check,

    /** Call after the last Disconnect. */
    async checkShutDown() {
      await world.until(() => !phone.state().running, 5000);
      const sent = wire.length;
      phone.setNetwork({ online: true, type: 'ethernet' });
      await rig.wait(2 * FRAME_MS);
      assert.equal(rig.sockets(), 0);
      assert.equal(wire.length, sent, 'A retry outlived Disconnect');
      deliveries.check(digitFrames.tones);
    }
  };
};
