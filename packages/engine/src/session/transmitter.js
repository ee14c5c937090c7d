import { createMicMonitor } from './micMonitor.js';
import { createVoiceSender } from './voiceSender.js';

const WARNING_LEAD_MS = 10000;
const PIP_EVERY_MS = 30000;

// The last words spoken are still in the microphone's buffer at the release.
const CAPTURE_TAIL_MS = 120;
const LONGEST_TAIL_MS = 2000;

/**
 * The one owner of "keyed". Every source of presses asks it, and every over
 * ends in `finish`.
 *
 * Events: `tx` ({ on, source, latched } or { on: false, cause }, with a cause
 * only for a forced unkey), `capture` (whether it wants the microphone),
 * `txRefused` (the reason), `txWarning` and `txPip`.
 */
export const createTransmitter = ({ now, events, settings, getTransport }) => {
  // A source stays here until it lets go, so after a forced unkey a button that
  // is still down, or repeats, cannot key again.
  const held = new Set();
  let over = null;

  const isOpen = () => over !== null && over.releasedAt === null;

  const setCapture = on => {
    if (over.capturing === on) return;
    over.capturing = on;
    events.emit('capture', on);
  };

  const finish = cause => {
    if (!over) return;
    const wasOpen = isOpen();
    setCapture(false);
    over.sender.close();
    over = null;
    events.emit('tx', { on: false, cause: wasOpen ? cause : undefined });
  };

  const start = (source, latched) => {
    const transport = getTransport();
    const refusal = transport ? settings.txBlockedBy : 'notConnected';
    if (refusal) return events.emit('txRefused', refusal);
    // A press during the tail carries the over on, and its timer with it: the
    // far transmitter never dropped.
    over ??= {
      sender: createVoiceSender(transport),
      startedAt: now(),
      pips: 0
    };
    Object.assign(over, {
      holders: new Set(latched ? [] : [source]),
      monitor: createMicMonitor(),
      releasedAt: null
    });
    setCapture(true);
    events.emit('tx', { on: true, source, latched });
  };

  const stop = () => {
    if (isOpen()) over.releasedAt = now();
  };

  const remind = (elapsedMs, limitMs) => {
    const warnAt = limitMs - WARNING_LEAD_MS;
    if (warnAt > 0 && elapsedMs >= warnAt && !over.warned) {
      over.warned = true;
      events.emit('txWarning');
    } else if (elapsedMs >= (over.pips + 1) * PIP_EVERY_MS) {
      over.pips = Math.floor(elapsedMs / PIP_EVERY_MS);
      if (!over.holders.size) events.emit('txPip');
    }
  };

  const drain = tailMs => {
    if (tailMs < CAPTURE_TAIL_MS) return;
    setCapture(false);
    over.sender.flush();
    if (over.sender.isEmpty()) finish();
  };

  return {
    /** A button went down. With `latch`, it keys or unkeys and stays so. */
    press(source, { latch = false } = {}) {
      if (held.has(source)) return;
      held.add(source);
      if (!isOpen()) start(source, latch);
      else if (latch) stop();
      else over.holders.add(source);
    },

    /** The first release ends the over, so a tap makes up for a lost one. */
    release(source) {
      held.delete(source);
      if (over?.holders.has(source)) stop();
    },

    /** Keys until `stop`, for controls that only know taps. */
    latch(source) {
      if (!isOpen()) start(source, true);
    },

    stop,

    /** Unkeys now and drops what has not left. */
    forceUnkey: finish,

    microphone(samples) {
      if (!over?.capturing) return;
      over.monitor.hear(over.sender.push(samples, settings.txGain));
    },

    tick(nowMs) {
      if (!over) return;
      const elapsedMs = nowMs - over.startedAt;
      const limitMs = settings.timeoutSec * 1000;
      const tailMs = isOpen() ? 0 : nowMs - over.releasedAt;
      if (limitMs && elapsedMs >= limitMs) return finish('timeout');
      if (tailMs >= LONGEST_TAIL_MS) return finish();

      over.sender.send(nowMs);
      if (!isOpen()) drain(tailMs);
      else if (over.monitor.isDead(nowMs)) finish('microphone');
      else remind(elapsedMs, limitMs);
    },

    isOn: () => over !== null,
    readings: () =>
      over && { txMs: now() - over.startedAt, ...over.monitor.readings() }
  };
};
