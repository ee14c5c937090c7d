import { NOT_CONNECTED } from './alerts.js';

const ON_SCREEN = ['screen', 'bar'];

const PRESS_AGAIN = 'Let go, then press again to talk.';

const FORCED_BY = {
  timeout: 'Transmit timed out',
  link: 'Transmit stopped: link lost',
  phoneCall: 'Transmit stopped: phone call',
  headset: 'Transmit stopped: headset disconnected',
  microphone: 'Transmit stopped: the microphone gave no sound',
  turned: 'Transmit stopped: the screen turned',
  crash: 'Transmit stopped: the screen failed'
};

const REFUSED_BY = {
  notConnected: NOT_CONNECTED,
  held: { title: 'Not transmitting', text: PRESS_AGAIN, mood: 'bad' },
  phoneCall: {
    title: 'Audio is in use',
    text: 'End the phone call, then press again.',
    mood: 'bad'
  }
};

/** Every button's way to the transmitter, and what the operator gets back. */
export const createPtt = ({ device, session, stores, alerts }) => {
  const confirmKeying = () => {
    const { keyFeedback } = stores.settings.getState();
    if (keyFeedback === 'haptic') device.haptic();
    if (keyFeedback === 'pip') alerts.tone('pip');
  };

  const explainUnkey = cause => {
    if (cause === 'timeout') alerts.tone('timeout', 'timeout');
    else alerts.tone('cutOff');
    alerts.notify({
      title: FORCED_BY[cause],
      text: PRESS_AGAIN,
      mood: 'bad'
    });
  };

  stores.settings.subscribe(
    settings => settings.pttTimeoutSec,
    timeoutSec => session.configure({ timeoutSec }),
    { fireImmediately: true }
  );

  device.on('mic', session.microphone);
  session.on('capture', device.audio.capture);
  session.on('txWarning', () => alerts.tone('warning', 'timeout'));
  session.on('txPip', () => alerts.tone('pip'));

  session.on('tx', ({ on, cause }) => {
    device.keepAwake(on);
    if (cause) explainUnkey(cause);
    else confirmKeying();
  });

  session.on('txRefused', reason => {
    alerts.tone('error');
    if (reason === 'microphone') alerts.prompt({ kind: 'microphone' });
    else alerts.notify(REFUSED_BY[reason]);
    if (reason === 'phoneCall') device.audio.resume();
  });

  // A finger cannot be on a screen that is out of sight.
  device.on('foreground', foreground => {
    if (!foreground) ON_SCREEN.forEach(session.release);
  });

  return {
    /** Sources: screen, bar (which never latches) and hardware. */
    down(source) {
      const { pttMode } = stores.settings.getState();
      session.press(source, {
        latch: pttMode === 'toggle' && source !== 'bar'
      });
    },
    up: session.release,
    latch: session.latch,
    stop: session.stop,
    forceUnkey: session.forceUnkey,

    /** The buttons have moved from under the finger. A hardware key has not. */
    screenTurned() {
      if (ON_SCREEN.includes(stores.call.getState().txSource)) {
        session.forceUnkey('turned');
      }
    }
  };
};
