import {
  IAX_FORMATS,
  MD5_METHOD,
  USRP_CLOSING,
  USRP_PING,
  encodeIaxFrame,
  encodeUsrpPacket,
  renderNotes,
  usrpCaller,
  usrpText,
  usrpVoice
} from '@fullquiet/engine';

export const toSample = bytes => Buffer.from(bytes).toString('latin1');

export const NODE_TEXTS = [
  'L T1998,R1997,C1996,TN1CALL-P',
  'L ',
  'T 1999 CONNECTED,1999,1998',
  'T 1999 CONNFAIL,1996',
  'T 1999 REMALREADY',
  'T 1998 REMDISC,1997',
  'T 1999 STATUS,1999,0,T1998,L1995,TN0CALL',
  'M 1999 0 QSY 2, à bientôt',
  'K? * N1CALL 0 0',
  'K N0CALL 1998 1 2',
  'G 1998 51.5N 0.1W 35',
  'V 1998 site1',
  'D 1999 1998 7 *',
  '!IAXKEY! 1 1 0 0',
  '!NEWKEY1!',
  'Leaving now'
].map(text => toSample(`${text}\0`));

const HEADER = { source: 9, destination: 7, timestamp: 3, outSeq: 1, inSeq: 1 };
const ULAW = Buffer.alloc(160, 0x55);
const GSM = Buffer.alloc(33, 0xd5);

/** What a node sends while a call goes on. */
export const IAX_CALL_FRAMES = [
  ...['PING', 'PONG', 'LAGRQ', 'ACK', 'VNAK', 'POKE'].map(kind => ({ kind })),
  ...['RINGING', 'ANSWER', 'OPTION', 'KEY', 'UNKEY'].map(kind => ({ kind })),
  ...[ULAW, ULAW, GSM].map(payload => ({ kind: 'MINI', payload })),
  { kind: 'VOICE', subclass: IAX_FORMATS.ulaw, payload: ULAW },
  { kind: 'VOICE', subclass: IAX_FORMATS.gsm, payload: GSM },
  ...NODE_TEXTS.map(text => ({
    kind: 'TEXT',
    payload: Buffer.from(text, 'latin1')
  }))
].map(frame => toSample(encodeIaxFrame({ ...HEADER, ...frame })));

/** What begins or ends a call or a registration. */
export const IAX_SET_UP_FRAMES = Object.entries({
  CALLTOKEN: { callToken: Buffer.alloc(51, 'token') },
  AUTHREQ: { authMethods: MD5_METHOD, challenge: '12345', username: 'n0call' },
  ACCEPT: { format: IAX_FORMATS.ulaw },
  REGACK: { username: 'n0call', refresh: 60 },
  REJECT: { cause: 'No authority found', causeCode: 50 },
  REGREJ: { cause: 'Registration Refused', causeCode: 29 },
  HANGUP: { causeCode: 16 }
}).map(([kind, elements]) =>
  toSample(encodeIaxFrame({ ...HEADER, kind, elements }))
);

const toUsrpSample = packet => toSample(encodeUsrpPacket(packet, 0));
const CALLER = { dmrId: '1234567', talkgroup: '91' };

/** What a bridge sends while a call goes on. */
export const USRP_CALL_PACKETS = [
  ...[400, 600, 800, 1000].map(hertz => usrpVoice(renderNotes([[20, hertz]]))),
  USRP_CLOSING,
  USRP_PING,
  usrpCaller({ ...CALLER, text: 'N1CALL', isPrivate: true }),
  usrpCaller({ ...CALLER, text: '{"call":"N1CALL","name":"Example"}' }),
  ...[
    'REG:OK',
    'INFO:{"tlv":{"ambe_mode":"DMR"},"digital":{"tg":"91"},"last_tune":"91"}',
    'INFO:{"tlv":{"ambe_mode":"YSFN"},"digital":{"tg":9},"last_tune":null}',
    'INFO:MSG:Setting mode to P25',
    'INFO:MACRO:*BM,Network one|91,World',
    'INFO:MENU:       U,Unlink'
  ].map(usrpText)
].map(toUsrpSample);

export const USRP_LAST_PACKETS = ['REG:UNREG', 'REG:EXITING 1 5']
  .map(usrpText)
  .map(toUsrpSample);
