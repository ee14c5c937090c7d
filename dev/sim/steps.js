import { HARDWARE, ON_SCREEN } from './buttons.js';
import { ACCOUNTS } from './farEnds.js';
import { generateVoice } from '../sound/voice.js';

const CONTROLS = ['screen', ...ON_SCREEN, ...HARDWARE];
const TAPPERS = ['screen', 'notification'];
const SPEECH = generateVoice(0.6);

const NETWORKS = [
  { online: false, type: 'none' },
  { online: true, type: 'wifi' },
  { online: true, type: 'cellular' }
];

const LINKS = [
  { loss: 0, duplication: 0, jitterMs: 0 },
  { loss: 0.2 },
  { loss: 1 },
  { duplication: 0.3 },
  { jitterMs: 150 },
  { loss: 0.2, duplication: 0.2, jitterMs: 150 }
];

/** A phone-mode login takes 14 s to connect, so it comes up less often. */
export const ACCOUNT_IDS = [
  ...Object.keys(ACCOUNTS),
  ...['quick', 'gsm', 'bridge', 'plain'].flatMap(id => Array(7).fill(id))
];

export const TIMEOUTS = [0, 1, 2, 180];

export const disconnect = ({ rig, operator, facts }, from) => {
  facts.wantsCall = false;
  operator.cutOff();
  if (from === 'notification') rig.phone.tapNotification('disconnect');
  else rig.radio.call.disconnect();
};

export const connect = ({ rig, operator, facts }, accountId) => {
  rig.phone.setForeground(true);
  Object.assign(facts, { accountId, wantsCall: true });
  operator.cutOff();
  rig.radio.call.connect(accountId);
};

const changeNetwork = ({ rig, operator }, network) => {
  if (rig.phone.state().network.type !== network.type) operator.cutOff();
  rig.phone.setNetwork(network);
};

const interrupt = ({ rig, operator, facts }, interruption) => {
  facts.inPhoneCall = interruption === 'began';
  if (facts.inPhoneCall) operator.cutOff();
  rig.phone.setInterruption(interruption);
};

const step = (weight, choices, run) => ({ weight, choices, run });
const button = (weight, name, choices = [null]) =>
  step(weight, choices, ({ buttons }, choice) => buttons[name](choice));

/** All that can happen: how often, with what, and what it means to the operator. */
export const STEPS = {
  // A press of what is already held stands for a lost release.
  press: button(16, 'press', CONTROLS),
  // A cancelled touch or a change of screen reaches the radio as a release.
  release: button(4, 'release', CONTROLS),
  releaseAll: button(8, 'releaseAll'),
  latch: button(3, 'latch', TAPPERS),
  stop: button(2, 'stop', TAPPERS),
  repeat: button(4, 'repeat'),
  echo: button(3, 'echo'),

  turnScreen: step(1, [null], ({ rig, operator }) => {
    if (ON_SCREEN.includes(rig.state('call').txSource)) operator.cutOff();
    rig.radio.ptt.screenTurned();
  }),

  crashScreen: step(1, [null], ({ rig, operator }) => {
    operator.cutOff();
    rig.radio.ptt.forceUnkey('crash');
  }),

  leaveApp: step(2, [null], ({ rig, operator, buttons, facts }) => {
    ON_SCREEN.forEach(buttons.forget);
    facts.wantsCall &&= rig.state('settings').background;
    if (!facts.wantsCall) operator.cutOff();
    rig.phone.setForeground(false);
  }),

  connect: step(2, ACCOUNT_IDS, connect),
  disconnect: step(1, TAPPERS, disconnect),

  editAccount: step(
    1,
    [{ name: 'Renamed' }, { autoReconnect: false }, { rxGain: 6 }],
    ({ rig, facts }, edit) =>
      rig.radio.accounts.save({ ...ACCOUNTS[facts.accountId], ...edit })
  ),

  changeSetting: step(
    2,
    [
      { pttMode: 'hold' },
      { pttMode: 'toggle' },
      { background: false },
      { audioProfile: 'music' },
      { keyFeedback: 'pip' },
      ...TIMEOUTS.map(pttTimeoutSec => ({ pttTimeoutSec }))
    ],
    ({ rig }, change) => rig.radio.changeSettings(change)
  ),

  remapKey: step(1, [null], ({ rig, buttons }) => {
    buttons.forget('hardware');
    rig.radio.changeSettings({
      hwKeyCode: rig.state('settings').hwKeyCode + 1
    });
  }),

  interrupt: step(2, ['began', 'ducked', 'ended'], interrupt),

  route: step(
    3,
    ['speaker', 'wired', 'bluetooth'],
    ({ rig, operator }, route) => {
      if (![route, 'speaker'].includes(rig.phone.state().route))
        operator.cutOff();
      rig.phone.setRoute(route);
    }
  ),

  network: step(2, NETWORKS, changeNetwork),
  link: step(3, LINKS, ({ rig }, link) =>
    Object.assign(rig.world.conditions, link)
  ),

  microphone: step(
    2,
    [{ dead: true }, { chunk: 56 }, { chunk: 160 }, { chunk: 800 }],
    ({ rig }, change) => Object.assign(rig.microphone, change)
  ),

  stall: step(2, [100, 700, 2500], ({ rig }, ms) => rig.stall(ms)),
  wallClock: step(1, [-864e5, -3600e3, 3600e3], ({ facts }, ms) => {
    facts.wallClockMs += ms;
  }),

  restartNode: step(1, [null], ({ rig }) => rig.node.dropCalls()),
  dismiss: step(1, [null], ({ rig, facts }) => {
    // A node that is hanging up acknowledges frames and does nothing with them.
    facts.nodeMayDiscard = true;
    rig.node.kick();
    rig.bridge.dropClient();
  }),

  digits: step(3, [null], ({ deliveries }) => void deliveries.sendDigits()),
  text: step(2, [null], ({ deliveries }) => deliveries.sendText()),

  stationTalks: step(1, [null], ({ rig, facts }) =>
    rig[ACCOUNTS[facts.accountId].usrpPeer ?? 'node'].talk(SPEECH)
  ),

  replay: step(1, [null], ({ rig }) => {
    const [last] = rig.state('heard').overs;
    if (last) rig.radio.heard.replay(last);
  }),

  // Left to chance, most of a run would be spent unable to transmit.
  recover: step(6, [null], run => {
    const { rig, facts } = run;
    rig.microphone.dead = false;
    rig.world.conditions.loss = 0;
    interrupt(run, 'ended');
    if (!rig.phone.state().network.online) changeNetwork(run, NETWORKS[1]);
    if (!rig.phone.state().status) connect(run, facts.accountId);
  })
};
