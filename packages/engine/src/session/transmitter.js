import { createMicMonitor } from './micMonitor.js';
import { createVoiceSender } from './voiceSender.js';
import { SAMPLE_RATE } from '../audio/frames.js';

const WARNING_LEAD_MS = 10000;
const PIP_EVERY_MS = 30000;

// The last words spoken are still in the microphone's buffer at the release.
const CAPTURE_TAIL_MS = 120;
const CAPTURE_TAIL_SAMPLES = (CAPTURE_TAIL_MS * SAMPLE_RATE) / 1000;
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
    if (!on) over.sender.flush();
    events.emit('capture', on);
  };

  const finish = cause => {
    if (!over) return;
    const { sender, capturing } = over;
    const wasOpen = isOpen();
    // The wire comes first, so that no listener can keep us keyed by throwing.
    over = null;
    sender.close();
    if (capturing) events.emit('capture', false);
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
      releasedAt: null,
      tailSamples: 0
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
    if (over.sender.isEmpty()) finish();
  };

  return {
    /**
     * A button went down. With `latch` it keys and stays so, or else unkeys:
     * always, even after a lost release or while the tail is leaving.
     */
    press(source, { latch = false } = {}) {
      const isNew = !held.has(source);
      held.add(source);
      if (latch && over) stop();
      else if (isOpen()) over.holders.add(source);
      else if (isNew) start(source, latch);
      else events.emit('txRefused', 'held');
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
      if (isOpen()) return;
      // After a stall, seconds of what was said off the air arrive at once.
      over.tailSamples += samples.length;
      if (over.tailSamples >= CAPTURE_TAIL_SAMPLES) setCapture(false);
    },

    /** The sound has run out, as a file does, so no last words are to come. */
    endOfSound() {
      stop();
      if (over) setCapture(false);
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
