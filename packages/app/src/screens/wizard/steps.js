import { DEFAULT_PORTS, suggestedRxPort } from '@fullquiet/engine';

import { isBridge } from '../accountLook.js';

const forIax2 = draft => draft.protocol === 'iax2';
const forUsrp = draft => draft.protocol === 'usrp';
const byProtocol = texts => draft => texts[draft.protocol];

/**
 * The wizard's questions, in order. A step's `name` is the Account field that
 * it asks for. Any text may be a function of the draft so far.
 */
const STEPS = [
  {
    name: 'protocol',
    label: 'Protocol',
    question: 'What are you connecting to?',
    hint: 'IAX2 for an AllStarLink node. USRP for a bridge to DMR, D-STAR, Fusion, P25 or NXDN.',
    options: [
      { value: 'iax2', title: 'IAX2 · AllStarLink node' },
      { value: 'usrp', title: 'USRP · audio bridge' }
    ]
  },
  {
    name: 'name',
    label: 'Name',
    question: 'What do you call this account?',
    hint: 'Only you see it. For example, “Home node”.',
    input: { autoCapitalize: 'sentences' }
  },
  {
    name: 'host',
    label: 'Host',
    question: byProtocol({
      iax2: 'What is the node’s address?',
      usrp: 'What is the bridge’s address?'
    }),
    hint: 'A name such as node.example.org, or an IPv4 address.',
    input: { inputMode: 'url' }
  },
  {
    name: 'port',
    label: 'Port',
    question: byProtocol({
      iax2: 'Which port does the node listen on?',
      usrp: 'Which port does the bridge listen on?'
    }),
    hint: byProtocol({
      iax2: 'Usually 4569. It is “bindport” in the node’s iax.conf.',
      usrp: 'Often 34001. It is “rxPort” under [USRP] in Analog_Bridge.ini.'
    }),
    offer: draft => DEFAULT_PORTS[draft.protocol],
    input: { inputMode: 'numeric' }
  },
  {
    name: 'username',
    applies: forIax2,
    label: 'Username',
    question: 'What is your username on the node?',
    hint: 'The name in [brackets] in the node’s iax.conf. Capitals matter.'
  },
  {
    name: 'password',
    applies: forIax2,
    label: 'Password',
    question: 'What is the password?',
    hint: 'The “secret” from the node’s owner, not the web portal or node registration password.',
    input: { secret: true }
  },
  {
    name: 'nodeNumber',
    applies: forIax2,
    label: 'Node number',
    question: 'What is the node’s number?',
    hint: 'The node you connect to, such as 1999. You link others from there.',
    input: { inputMode: 'numeric' }
  },
  {
    name: 'usrpRxPort',
    applies: forUsrp,
    label: 'Receive port',
    question: 'Which port does the bridge send to?',
    hint: 'It is “txPort” in Analog_Bridge.ini. On mobile data, the bridge’s two ports must be the same.',
    offer: draft => suggestedRxPort(Number(draft.port ?? DEFAULT_PORTS.usrp)),
    input: { inputMode: 'numeric' }
  },
  {
    name: 'usrpPeer',
    applies: forUsrp,
    label: 'Far end',
    question: 'What is at the far end?',
    hint: 'A node would pass a bridge’s commands on to every linked station, so choose with care.',
    options: [
      {
        value: 'bridge',
        title: 'A DVSwitch bridge',
        detail: 'Analog_Bridge, with modes and talkgroups'
      },
      {
        value: 'plain',
        title: 'A node or plain audio',
        detail: 'Audio and keypad tones only'
      }
    ]
  },
  {
    name: 'callerId',
    applies: draft => forIax2(draft) || isBridge(draft),
    label: 'Caller ID',
    question: 'What is your callsign?',
    hint: 'Other stations see it when you connect.',
    input: { autoCapitalize: 'characters' }
  },
  {
    name: 'dmrId',
    applies: isBridge,
    label: 'DMR ID',
    question: 'What is your DMR ID?',
    hint: 'Seven digits, without a hotspot suffix.',
    input: { inputMode: 'numeric' }
  },
  { name: 'audio', label: 'Audio', question: 'How loud should it be?' },
  { name: 'review', question: 'Is this right?' }
];

export const isField = ({ name }) => name !== 'audio' && name !== 'review';

/** The steps that this draft needs, with their texts filled in. */
export const stepsFor = draft =>
  STEPS.filter(({ applies }) => applies?.(draft) ?? true).map(step =>
    Object.fromEntries(
      Object.entries(step).map(([key, value]) => [
        key,
        typeof value === 'function' ? value(draft) : value
      ])
    )
  );
