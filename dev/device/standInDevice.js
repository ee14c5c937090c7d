import { createNanoEvents } from 'nanoevents';

/** `{ get, set, remove }` over a Map, as promises. */
export const memoryShelf = (map = new Map()) => ({
  get: async key => map.get(key) ?? null,
  set: async (key, text) => {
    map.set(key, text);
  },
  remove: async key => {
    map.delete(key);
  }
});

/**
 * A device (see docs/device.md) with no hardware in it, for any platform.
 * Beside it comes `phone`, the outside world: it plays the operating system,
 * and its `state` is what the app has asked of the phone.
 *
 * Events of `phone`: `change` (the state), `played` (each frame for the
 * speaker) and `tone` (the name of one played while audio is stopped).
 */
export const createStandInDevice = ({
  now,
  net,
  storage = memoryShelf(),
  secrets = memoryShelf(),
  files = memoryShelf()
}) => {
  const toApp = createNanoEvents();
  const toWorld = createNanoEvents();
  let state = {
    running: false,
    profile: null,
    capturing: false,
    awake: false,
    orientation: null,
    status: null,
    posts: [],
    listening: { pttKey: null, screenKeys: [], actions: [] },
    settingsPage: null,
    clipboard: '',
    pickedFile: null,
    denied: [],
    foreground: true,
    route: 'speaker',
    interruption: 'ended',
    network: { online: true, type: 'wifi' }
  };

  const set = changes => {
    state = { ...state, ...changes };
    toWorld.emit('change', state);
  };

  const isGranted = name => !state.denied.includes(name);

  const reportAudio = () => {
    if (!state.running) return;
    const isBarred = state.route === 'bluetooth' && !state.bluetooth;
    toApp.emit('route', isBarred ? 'speaker' : state.route);
    toApp.emit('interruption', state.interruption);
  };

  const device = {
    now,
    net,
    secrets,
    on: (event, listener) => toApp.on(event, listener),
    storage: { getItem: storage.get, setItem: storage.set },
    files: {
      read: files.get,
      write: files.set,
      pick: async () => state.pickedFile
    },

    audio: {
      cancelsEcho: true,
      async start({ profile, bluetooth }) {
        if (!state.running && !state.foreground) {
          throw new Error('Audio cannot start in the background');
        }
        set({ running: true, profile, bluetooth });
        reportAudio();
      },
      stop: async () => set({ running: false, capturing: false }),
      capture: capturing => set({ capturing }),
      resume: reportAudio,
      playTone: name => toWorld.emit('tone', name),
      play(frame) {
        toWorld.emit('played', frame);
        return 0;
      }
    },

    permissions: {
      check: async name => isGranted(name),
      request: async name => isGranted(name)
    },
    notifications: {
      showStatus: status => set({ status }),
      clearStatus: () => set({ status: null }),
      post: post => set({ posts: [...state.posts.slice(-9), post] })
    },
    hardware: {
      listen: listening => set({ listening }),
      isKeyServiceOn: async () => true
    },
    clipboard: {
      read: async () => state.clipboard,
      write: async clipboard => set({ clipboard })
    },
    openSettings: settingsPage => set({ settingsPage }),
    keepAwake: awake => set({ awake }),
    lockOrientation: orientation => set({ orientation }),
    haptic() {}
  };

  const changeAudio = name => value => {
    set({ [name]: value });
    reportAudio();
  };

  const change = name => value => {
    set({ [name]: value });
    toApp.emit(name, value);
  };

  const phone = {
    on: (event, listener) => toWorld.on(event, listener),
    state: () => state,
    set,
    setNetwork: change('network'),
    setForeground: change('foreground'),
    setRoute: changeAudio('route'),
    setInterruption: changeAudio('interruption'),
    tick: () => state.running && toApp.emit('tick'),
    speak: samples => state.capturing && toApp.emit('mic', samples),
    tapNotification: action =>
      toApp.emit('input', { kind: 'notification', action }),

    pressKey(keyCode, down, repeat = false) {
      const { pttKey, screenKeys } = state.listening;
      const isForScreen =
        state.foreground &&
        (screenKeys === 'all' || screenKeys.includes(keyCode));
      if (keyCode === pttKey || isForScreen) {
        toApp.emit('input', { kind: 'key', keyCode, down, repeat });
      }
    },

    broadcast(action, extras = {}, keyEvent) {
      if (!state.listening.actions.includes(action)) return;
      toApp.emit('input', { kind: 'intent', action, extras, keyEvent });
    }
  };

  // Like a phone's, the first word on the network comes just after start-up.
  Promise.resolve().then(() => phone.setNetwork(state.network));

  return { device, phone };
};
