import { applyGain, createFramer, createMicMonitor } from '@fullquiet/engine';

import { NO_AUDIO } from './alerts.js';
import { meterLevel } from './mirror.js';

const RECORD_MS = 5000;
const REFRESH_MS = 100;
const CLIP = 'micCheck';

/** Records five seconds and plays them back, without the transmitter. */
export const createMicCheck = parts => {
  const { device, session, stores, permissions, power, alerts } = parts;
  let take = null;

  const show = microphone => stores.checks.setState({ microphone });
  const shown = () => stores.checks.getState().microphone;

  const stopRecording = () => {
    // A press takes the microphone over.
    if (take && !stores.call.getState().tx) device.audio.capture(false);
    take = null;
  };

  const cancel = () => {
    stopRecording();
    if (shown()?.phase === 'playing') session.stopClip();
    if (shown()) show(null);
  };

  const playBack = () => {
    const { frames, clipped, heard, rxGain } = take;
    stopRecording();
    const quiet = heard ? null : 'silent';
    session.playClip(CLIP, frames, rxGain);
    show({ phase: 'playing', warning: clipped ? 'clipping' : quiet });
  };

  device.on('mic', samples => {
    if (!take) return;
    const levelled = applyGain(samples.slice(), take.txGain);
    take.framer.push(levelled);
    take.monitor.hear(levelled);
    take.clipped ||= take.monitor.readings().micWarning === 'clipping';
    take.heard ||= meterLevel(take.monitor.readings().peak) > 0;
  });

  session.on('tx', cancel);
  session.on('clip', id => {
    if (id !== CLIP && shown()?.phase === 'playing') {
      show({ ...shown(), phase: 'done' });
    }
  });

  power.run({
    isBusy: () => take !== null,
    tick() {
      if (!take || device.now() < take.refreshAt) return;
      const leftMs = take.endAt - device.now();
      if (leftMs <= 0) return playBack();
      take.refreshAt = device.now() + REFRESH_MS;
      show({
        phase: 'recording',
        secondsLeft: Math.ceil(leftMs / 1000),
        level: meterLevel(take.monitor.readings().peak)
      });
    }
  });

  const prepare = async () => {
    if (!(await permissions.need('microphone'))) {
      alerts.prompt({ kind: 'microphone' });
      return false;
    }
    if (await power.start()) return !stores.call.getState().tx;
    alerts.notify({
      title: NO_AUDIO.title,
      text: NO_AUDIO.advice,
      mood: 'bad'
    });
    return false;
  };

  return {
    cancel,

    async start({ txGain, rxGain }) {
      cancel();
      const started = {
        phase: 'recording',
        secondsLeft: RECORD_MS / 1000,
        level: 0
      };
      show(started);
      const isReady = await prepare();
      if (shown() !== started) return;
      if (!isReady) return cancel();

      const frames = [];
      take = {
        txGain,
        rxGain,
        frames,
        framer: createFramer(frame => frames.push(frame)),
        monitor: createMicMonitor(),
        endAt: device.now() + RECORD_MS,
        refreshAt: 0
      };
      device.audio.capture(true);
    }
  };
};
