import { FRAME_MS } from '../audio/index.js';

// Packets remembered, and how far the numbers may run ahead of the clock.
const WINDOW = 100;

// A quiet this long, with numbers missing, hides a lost closing packet.
const QUIET_MS = 1000;

// With none missing it is a stall, unless no network would queue for so long.
const STALL_LIMIT_MS = 10000;

// A network makes few copies of a packet, and they come soon after it.
const COPY_LIMIT = 2;
const COPY_MS = 400;

// The opening packets of a transmission can be overtaken too.
const OVERTAKEN_MS = 5 * FRAME_MS;

// Signed and in 15 bits, so that a counter may wrap at 15, 16 or 32.
const distance = (from, to) => ((to - from) << 17) >> 17;

const isJustBefore = (earlier, later) =>
  distance(earlier, later) > 0 && distance(earlier, later) < WINDOW;

/**
 * Makes the timestamps that USRP lacks. A transmission starts at the time its
 * first packet arrives, and goes on by 20 ms a packet. The sequence number
 * reveals loss, reordering and copies for as long as it makes sense; when it
 * restarts or stands still, packets are simply counted.
 */
export const createReceiveClock = () => {
  let recent = [];
  let newest = null;
  let closing = null;
  let senderCounts = true;
  let withoutVoice = [];

  const remember = (list, entry) => {
    if (list.push(entry) > WINDOW) list.shift();
  };

  const framesFromNewest = sequence => {
    const step = distance(newest.sequence, sequence);
    if (step === 1) return step;
    const [low, high] = [Math.min(step, 0), Math.max(step, 0)];
    const skipped = withoutVoice
      .map(other => distance(newest.sequence, other))
      .filter(offset => offset > low && offset < high);
    return step - Math.sign(step) * skipped.length;
  };

  const isCopy = (original, { payload }, nowMs) =>
    senderCounts &&
    original.copies++ < COPY_LIMIT &&
    nowMs - original.at < COPY_MS &&
    original.payload.every((byte, i) => byte === payload[i]);

  /** How a packet stands to those before it: next, late, copy or unrelated. */
  const classify = (packet, frames, nowMs) => {
    const quietMs = nowMs - newest.at;
    if (frames > 0) {
      return frames <= quietMs / FRAME_MS + WINDOW ? 'next' : 'unrelated';
    }
    const twin = recent.find(({ sequence }) => sequence === packet.sequence);
    if (twin) return isCopy(twin, packet, nowMs) ? 'copy' : 'unrelated';
    const earliest = recent[0].timestamp - OVERTAKEN_MS;
    const fits = frames < 0 && newest.timestamp + frames * FRAME_MS >= earliest;
    return fits && quietMs < QUIET_MS ? 'late' : 'unrelated';
  };

  const startsTransmission = ({ sequence }, frames, nowMs) => {
    if (closing !== null) return !(frames && isJustBefore(sequence, closing));
    const unexplainedMs = nowMs - newest.at - frames * FRAME_MS;
    return unexplainedMs > (frames === 1 ? STALL_LIMIT_MS : QUIET_MS);
  };

  // Taking this packet to have come as fast as the quickest recent one keeps
  // transit times comparable from one transmission to the next.
  const anchor = nowMs => {
    const lead = Math.max(...recent.map(({ timestamp, at }) => timestamp - at));
    const frames = Math.round((nowMs + lead - newest.timestamp) / FRAME_MS);
    return Math.max(frames, 1);
  };

  const record = ({ sequence, payload }, timestamp, at) => {
    const entry = { sequence, payload, timestamp, at, copies: 0 };
    remember(recent, entry);
    if (!newest || timestamp > newest.timestamp) newest = entry;
    return timestamp;
  };

  /** Frames to move on by. `frames` is 0 where the number tells nothing. */
  const advance = (packet, frames, nowMs) => {
    if (!startsTransmission(packet, frames, nowMs)) return frames || 1;
    closing = null;
    return anchor(nowMs);
  };

  const restart = (packet, nowMs) => {
    const frames = advance(packet, 0, nowMs);
    recent = [];
    withoutVoice = [];
    return frames;
  };

  return {
    /** A packet with audio: gives its timestamp, or null if it is a copy. */
    stamp(packet, nowMs) {
      if (!newest) return record(packet, Math.round(nowMs), nowMs);
      let frames = framesFromNewest(packet.sequence);
      const kind = classify(packet, frames, nowMs);
      if (kind === 'copy') return null;
      senderCounts = frames !== 0;
      if (kind === 'next') frames = advance(packet, frames, nowMs);
      if (kind === 'unrelated') frames = restart(packet, nowMs);
      return record(packet, newest.timestamp + frames * FRAME_MS, nowMs);
    },

    /** A packet without audio: it uses up a number, but no time. */
    skip({ sequence }) {
      const isAhead = newest && distance(newest.sequence, sequence) > 0;
      if (isAhead && !withoutVoice.includes(sequence)) {
        remember(withoutVoice, sequence);
      }
    },

    /** A closing packet: gives false if its transmission is already past. */
    close({ sequence }) {
      if (!newest || isJustBefore(sequence, newest.sequence)) return false;
      closing = sequence;
      return true;
    }
  };
};
