// What is stored, and how to tell a sound value from a damaged one. Shapes only:
// a field rule that grows stricter must never lock anyone out of an account.
import { STOCK_TIMEOUT_SEC } from '@fullquiet/engine';
import * as v from 'valibot';

export const FORMAT_VERSION = 1;

const text = v.string();
const number = v.number();
const flag = v.boolean();
const maybeText = v.optional(text);

export const ROWS = {
  accounts: v.object({
    id: text,
    name: text,
    protocol: v.picklist(['iax2', 'usrp']),
    host: text,
    port: number,
    username: maybeText,
    nodeNumber: maybeText,
    callerId: maybeText,
    codec: v.optional(v.picklist(['ulaw', 'gsm'])),
    usrpPeer: v.optional(v.picklist(['bridge', 'plain'])),
    usrpRxPort: v.optional(number),
    dmrId: maybeText,
    txGain: number,
    rxGain: number,
    autoReconnect: flag,
    createdAt: text,
    sortOrder: number
  }),
  macros: v.object({ id: text, label: text, digits: text, order: number }),
  messages: v.object({
    id: text,
    accountId: text,
    direction: v.picklist(['in', 'out']),
    body: text,
    at: v.pipe(text, v.isoTimestamp()),
    from: maybeText,
    unread: v.optional(flag),
    unsent: v.optional(flag)
  }),
  favourites: v.object({
    list: text,
    target: text,
    label: text,
    listenOnly: v.optional(flag),
    onlyNode: maybeText
  })
};

/** Each setting's shape and default. */
export const SETTINGS = {
  pttTimeoutSec: [
    v.pipe(number, v.minValue(0), v.maxValue(600)),
    STOCK_TIMEOUT_SEC
  ],
  pttMode: [v.picklist(['hold', 'toggle']), 'hold'],
  keyFeedback: [v.picklist(['haptic', 'pip', 'off']), 'haptic'],
  idReminder: [flag, false],
  hwKeyCode: [v.nullable(number), null],
  intentAction: [text, ''],
  intentPreset: [v.nullable(text), null],
  intentDown: [text, ''],
  intentUp: [text, ''],
  audioProfile: [v.picklist(['call', 'music']), 'call'],
  tones: [
    v.object({ reg: flag, conn: flag, timeout: flag }),
    { reg: false, conn: true, timeout: true }
  ],
  layoutLock: [
    v.picklist(['auto', 'portrait', 'landscape', 'compact']),
    'auto'
  ],
  background: [flag, true],
  connectOnOpen: [flag, false],
  composeDigits: [v.nullable(flag), null],
  askBeforeStatus: [flag, true],
  selectedAccountId: [v.nullable(text), null]
};
