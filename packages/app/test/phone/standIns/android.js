import { ourModule } from './nativeModule.js';

/** AudioDeviceInfo's types. */
export const OUTPUT = { earpiece: 1, speaker: 2, wired: 3, sco: 7, a2dp: 8 };

const HEADSETS = {
  bluetooth: [OUTPUT.sco, OUTPUT.a2dp],
  wired: [OUTPUT.wired],
  none: []
};

const createTicks = (os, send) => {
  let waiting = false;
  os.world.on('tick', () => {
    if (!os.holds.ticks || waiting) return;
    waiting = true;
    send('tick');
  });
  return {
    startTicks: () => (os.holds.ticks = true),
    stopTicks: () => (os.holds.ticks = false),
    acknowledgeTick: () => (waiting = false)
  };
};

const createService = (os, send) => {
  let mayRecord = false;
  let status;
  let updatedAt = [];

  os.canRecord = ({ audioSource }) =>
    audioSource !== os.deadAudioSource &&
    (os.inSight || (os.holds.service && mayRecord));
  os.lockScreen = () => (os.holds.service ? status : null);
  os.tapOnLockScreen = label =>
    send('statusAction', {
      action: status.actions[status.labels.indexOf(label)]
    });

  return {
    startService(microphone) {
      if (!os.inSight) throw new Error('Not allowed from the background');
      os.insist(!microphone || os.granted.has('microphone'), 'No permission');
      os.holds.service = true;
      mayRecord = microphone;
    },
    stopService: () => (os.holds.service = false),

    setStatus(title, text, actions, labels) {
      const now = os.world.now();
      updatedAt = updatedAt.filter(at => now - at < 1000);
      if (os.holds.service) updatedAt.push(now);
      if (updatedAt.length <= 5) status = { title, text, actions, labels };
    }
  };
};

const createSpeaker = (os, send) => {
  let queue = [];
  os.world.on('tick', () => {
    if (os.holds.speaker && queue.length) os.played.push(queue.shift());
  });
  os.breakSpeaker = () => {
    os.holds.speaker = false;
    send('speakerFailed');
  };
  return {
    openSpeaker(usage) {
      queue = [];
      os.usage = usage;
      os.holds.speaker = true;
    },
    closeSpeaker: () => (os.holds.speaker = false),
    play(bytes) {
      os.insist(bytes.length === 320, 'A frame is 320 bytes');
      queue = [...queue.slice(-24), new Int16Array(bytes.slice().buffer)];
      return queue.length;
    }
  };
};

const createFocus = (os, send) => {
  os.changeFocus = change => send('focus', { change });
  os.setPhoneCall = on => {
    os.inPhoneCall = on;
    if (os.holds.focus) os.changeFocus(on ? -2 : 1);
  };
  return {
    requestFocus() {
      os.holds.focus = true;
      return !os.inPhoneCall;
    },
    abandonFocus: () => (os.holds.focus = false)
  };
};

const createOutputs = (os, send) => {
  let headset = [];
  const leavePhoneCallAlone = () =>
    os.insist(!os.inPhoneCall, 'This would reroute a phone call');

  os.playOn = type => {
    os.playingOn = type;
    send('routed', { type });
  };
  os.connectHeadset = kind => {
    headset = HEADSETS[kind];
    send('outputsChanged');
  };

  return {
    listOutputs: () => [OUTPUT.earpiece, OUTPUT.speaker, ...headset],
    enterCallMode() {
      leavePhoneCallAlone();
      os.holds.callMode = true;
    },
    leaveCallMode: () => (os.holds.callMode = false),
    routeCall(type) {
      leavePhoneCallAlone();
      os.insist(type !== OUTPUT.a2dp, 'A2DP carries no calls');
      const fails = type === OUTPUT.sco && os.voiceLinkFails;
      os.playOn(fails ? OUTPUT.earpiece : type);
    },
    routeMedia: type => os.playOn(type ?? headset.at(-1) ?? OUTPUT.speaker)
  };
};

const createInputs = (os, send) => {
  let sourceOf = () => null;
  let actions = [];

  os.key = (keyCode, down, repeat = false) => {
    const source = sourceOf(keyCode);
    if (source) send('key', { source, key: { keyCode, down, repeat } });
  };
  os.broadcast = (action, extras = {}) => {
    if (actions.includes(action)) send('broadcast', { action, extras });
  };
  os.stopKeyService = () => {
    os.keyServiceOn = false;
    send('keyServiceStopped');
  };

  return {
    isKeyServiceOn: () => Boolean(os.keyServiceOn),
    listenForBroadcasts: wanted => (actions = wanted),
    listenForKeys(everywhere, onScreen, inverted) {
      sourceOf = code => {
        if (code === everywhere && os.keyServiceOn) return 'service';
        const wanted =
          code === everywhere || onScreen.includes(code) !== inverted;
        return wanted && os.inSight ? 'screen' : null;
      };
    }
  };
};

/** Our Kotlin module, and the Android behind it. */
export const createAndroid = os => {
  const send = (event, body) => module.emit(event, body);
  const module = ourModule(os, {
    resolve: os.lookUp,
    ...createTicks(os, send),
    ...createService(os, send),
    ...createSpeaker(os, send),
    ...createFocus(os, send),
    ...createOutputs(os, send),
    ...createInputs(os, send)
  });

  os.setInSight = visible => {
    os.inSight = visible;
    os.appState.emit(visible ? 'focus' : 'blur');
    send('visibility', { visible });
  };
  os.showPrompt = () => os.appState.emit('change', 'background');

  return { module };
};
