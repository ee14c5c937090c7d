/**
 * LinkTransport: one attempt at one call, over IAX2 or USRP.
 *
 * A factory takes `{ net, now }` (see `endpoint.js`; `now` is a monotonic clock
 * in ms) and returns a transport. It starts no timer: its owner calls `tick`
 * about every 20 ms until `closed`. It reports loss and never retries a call;
 * the session does that, with a new transport and so a new socket.
 *
 * States, as `callState` reports them:
 *
 *     connecting ─► ringing ─► connected ─► ended
 *
 * Any state may be skipped, bar the first and the last; none comes twice.
 * `ended` has a `fault` unless our own `close` caused it. `closed` follows
 * exactly once, within a second, when the socket is gone. Between the two only
 * `registration`, `bytes` and `log` may fire.
 *
 * Methods. Those that send do nothing unless connected.
 *
 *     open(account)        Once. The account holds its password, and the link
 *                          adds `codec`, `register` and `isReconnect`.
 *     close()              Unkeys and leaves politely. Safe in any state.
 *     tick()
 *     key(), unkey()       Open and close an over.
 *     sendAudio(frame)     One Int16Array(160), sent at once; dropped unless
 *                          keyed. The caller paces.
 *     trailingFrames       Optional: how many frames of silence the far end
 *                          needs after speech, to play all of it.
 *     sendDtmf(digits)     One or more of 0-9 * # A-D, kept together and in
 *                          order.
 *     sendText(body)
 *     requestNodeStatus()  These three resolve to true once delivered (USRP:
 *                          once sent), else to false. They never reject.
 *     stopTones()          Optional: gives up digits that wait to go as sound.
 *     requestTalker()      Speech has begun: find out whose, if that is possible.
 *     sendTalkgroup(dialString, mode?), sendMode(mode)
 *                          Bridges only; they resolve like `sendDtmf`. A mode is
 *                          changed, and confirmed, before anything is dialled.
 *     on(event, listener)  Returns the function that unsubscribes.
 *
 * Events:
 *
 *     registration  { state, fault? }: unregistered, registering, registered,
 *                   failed, notNeeded or n/a
 *     callState     { state, fault? }
 *     progress      'found', 'answered', 'accepted': how far set-up has come
 *     audio         (timestampMs, Int16Array(160)), as `createPlayout` takes them
 *     text          { from, body }
 *     nodeStatus    { nodes: [{ nodeNumber, mode, direct }] }, the whole list.
 *                   mode: transceive, monitor or connecting. direct: true,
 *                   false, or undefined while unknown
 *     linkReply     { result: 'failed' | 'already', nodeNumber? }
 *     talker        { callerId, name?, dmrId?, talkgroup?, private? }, or null
 *                   when that station's transmission has ended
 *     bridgeStatus  { mode, talkgroup }, as the bridge reports them. mode: DMR,
 *                   DSTAR, YSF, P25, NXDN, or whatever else it said
 *     bridgeNotice  { text }
 *     bridgeMenu    { items: [{ dialString, label }], open }
 *     sendingTones  True while digits sent as tones key the far end, then false
 *     health        { rttMs?, missedKeepAlives }
 *     bytes         { sent, received }: of one datagram, with IP and UDP headers
 *     log           A line for the connection log. Never a password or a hash
 *     closed
 *
 * A fault is `{ code, title, advice, said?, field?, retry }`: what happened,
 * what to check, the far end's own words, the Account field to correct, and
 * whether calling again unchanged could help. `retryAfterMs`, if given, is the
 * wait that the far end asked for. The code `codec` makes the session call again
 * with the other codec.
 */

/** Silence for this long ends an attempt to connect or register. */
export const REPLY_LIMIT_MS = 10000;

/** So many unanswered keep-alives in a row mean that the link is lost. */
export const MISSED_KEEP_ALIVE_LIMIT = 3;

/** What `sendDtmf` takes. */
export const areDigits = text => /^[0-9*#A-D]+$/.test(text);

export const LINK_LOST = {
  code: 'lost',
  title: 'Link lost',
  advice: 'The far end stopped answering. Check your signal.',
  retry: true
};

/** A fault as one line of text. */
export const describeFault = ({ title, advice, said }) =>
  `${title}. ${advice}${said ? ` The node said: ${said}` : ''}`;
