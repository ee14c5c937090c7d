import { createNanoEvents } from 'nanoevents';

import { ourModule } from './nativeModule.js';

const PORTS = {
  bluetooth: 'BluetoothHFP',
  wired: 'Headphones',
  none: 'Speaker'
};

const OPTIONS_OF_CATEGORY = {
  playback: ['mixWithOthers'],
  playAndRecord: [
    'mixWithOthers',
    'defaultToSpeaker',
    'allowBluetoothHFP',
    'allowBluetoothA2DP'
  ]
};

const createAudioManager = os => {
  const events = createNanoEvents();
  let observed = false;
  let port = PORTS.none;

  os.canRecord = () =>
    os.holds.session &&
    os.session.iosCategory === 'playAndRecord' &&
    os.inSight;

  os.connectHeadset = kind => {
    port = PORTS[kind];
    events.emit('routeChange', {});
  };

  os.setPhoneCall = on => {
    os.inPhoneCall = on;
    if (on) {
      Object.assign(os.holds, { session: false, engine: false });
      os.stallRecorder();
    }
    if (observed) events.emit('interruption', { type: on ? 'began' : 'ended' });
  };

  const setActive = active => {
    const mayStart =
      os.inSight || os.session.iosOptions.includes('mixWithOthers');
    if (active && (os.inPhoneCall || !mayStart)) {
      throw new Error('Failed to set audio session active state');
    }
    os.insist(active || !(os.holds.engine || os.recording), 'Session is busy');
    os.holds.session = active;
  };

  return {
    observeAudioInterruptions: on => (observed = on),
    addSystemEventListener: (event, listener) => events.on(event, listener),
    setAudioSessionActivity: active => os.later(() => setActive(active)),
    getDevicesInfo: () =>
      os.later(() => ({ currentOutputs: [{ category: port }] })),

    setAudioSessionOptions(session) {
      const allowed = OPTIONS_OF_CATEGORY[session.iosCategory];
      const fits = session.iosOptions.every(option => allowed.includes(option));
      os.insist(fits, 'An option does not go with its category');
      os.session = session;
    }
  };
};

const createQueueSource = os => {
  let queue = [];
  let nextId = 0;
  let connected = false;
  let started = false;

  const source = {
    connect: () => (connected = true),
    clearBuffers: () => (queue = []),
    start(when, offset = -1) {
      os.insist(offset >= 0, 'offset must be a finite non-negative number');
      started = true;
    },
    enqueueBuffer(buffer) {
      const bufferId = String(nextId++);
      queue.push({ bufferId, floats: buffer.getChannelData(0) });
      return bufferId;
    }
  };

  os.world.on('tick', () => {
    if (!(os.holds.engine && connected && started && queue.length)) return;
    const { bufferId, floats } = queue.shift();
    os.played.push(Int16Array.from(floats, value => value * 32768));
    source.onBufferEnded?.({ bufferId });
  });
  return source;
};

const audioContextClass = os =>
  class {
    constructor({ sampleRate }) {
      this.sampleRate = sampleRate;
    }
    get state() {
      return os.holds.engine ? 'running' : 'suspended';
    }
    createBufferQueueSource() {
      return createQueueSource(os);
    }
    createBuffer(channels, length, sampleRate) {
      os.insist(sampleRate === this.sampleRate, 'A queue does not resample');
      const floats = new Float32Array(length);
      return { getChannelData: () => floats };
    }
    resume() {
      return os.later(() => {
        if (!os.holds.session) throw new Error('Failed to resume');
        os.holds.engine = true;
      });
    }
    close() {
      return os.later(() => (os.holds.engine = false));
    }
  };

/** Our Swift module, react-native-audio-api, and the iOS behind them. */
export const createIos = os => {
  os.setInSight = visible => {
    os.inSight = visible;
    os.showPrompt();
    os.appState.emit('change', visible ? 'active' : 'background');
  };
  os.showPrompt = () => os.appState.emit('change', 'inactive');

  os.tapOnLockScreen = label => os.tapInTray('status', label);
  os.lockScreen = () => {
    if (!os.tray.has('status')) return null;
    const { title, body, buttons } = os.tray.get('status');
    return { title, text: body, labels: buttons.map(b => b.buttonTitle) };
  };

  return {
    module: ourModule(os, {
      resolve: host => os.lookUp(host).catch(() => []),
      excludeFromBackup: uri => (os.notBackedUp = uri)
    }),
    audioApi: {
      AudioManager: createAudioManager(os),
      AudioContext: audioContextClass(os)
    }
  };
};
