import { afterEach, expect, jest } from '@jest/globals';
import { setImmediate as promisesSettled } from 'node:timers/promises';
import { Platform } from 'react-native';

import { createAndroid } from './standIns/android.js';
import { createExpoModules } from './standIns/expoModules.js';
import { createIos } from './standIns/ios.js';
import { expoModule } from './standIns/nativeModule.js';
import { createOs } from './standIns/os.js';
import { standInForReactNative } from './standIns/reactNative.js';

const STEP_MS = 20;
const PLATFORMS = { android: createAndroid, ios: createIos };

export const IN_CALL = { profile: 'call', microphone: true, bluetooth: true };

// The preset has installed Expo's globals, which must not be done twice.
jest.mock('expo/src/Expo.fx', () => ({}));

const expoCore = jest.requireMock('expo-modules-core');
let booted;

afterEach(() => {
  expect(booted.misuses).toEqual([]);
  expect(booted.warnings).toEqual([]);
});

const replaceNativeCode = os => {
  globalThis.fetch = url => os.insist(false, `A request went to ${url}`);
  jest.resetModules();
  standInForReactNative(os, require('react-native'));
  const { module, audioApi } = PLATFORMS[os.platform](os);
  const modules = { ...createExpoModules(os), FullquietPhone: module };

  jest.doMock('expo-modules-core', () => ({
    ...expoCore,
    requireNativeModule: name =>
      name in modules ? modules[name] : expoModule(),
    requireOptionalNativeModule: name => modules[name] ?? null
  }));
  jest.doMock('react-native-audio-api', () => {
    os.insist(audioApi, 'react-native-audio-api is not linked on Android');
    return audioApi;
  });
};

// Android's timers never run here. Those of iOS run for as long as it lets the
// app run: while in sight, or while its audio plays.
const createClock = os => {
  const step = async () => {
    await os.world.advance(STEP_MS);
    if (os.platform === 'ios' && (os.inSight || os.holds.engine)) {
      jest.advanceTimersByTime(STEP_MS);
    }
    await promisesSettled();
  };

  const until = async (isDone, limitMs = 60000) => {
    for (let waited = 0; !isDone(); waited += STEP_MS) {
      if (waited > limitMs) throw new Error(`Still waiting for ${isDone}`);
      await step();
    }
  };

  return {
    until,

    async advance(ms) {
      for (let passed = 0; passed < ms; passed += STEP_MS) await step();
    },

    /** Lets time pass until the promise has settled, and returns it. */
    async finish(promise) {
      let settled = false;
      Promise.allSettled([promise]).then(() => (settled = true));
      await until(() => settled);
      return promise;
    }
  };
};

/**
 * Loads the phone's real device, and the real JavaScript of its libraries, over
 * stand-ins for native code. A test fails if it misuses one, or leaves a warning
 * in `os.warnings`.
 */
export const bootPhone = given => {
  const os = createOs(Platform.OS, { warnings: [], ...given });
  booted = os;
  jest.clearAllTimers();
  jest.spyOn(performance, 'now').mockImplementation(os.world.now);
  jest
    .spyOn(console, 'warn')
    .mockImplementation(warning => os.warnings.push(String(warning)));
  // react-native-udp narrates its sockets in development builds.
  jest.spyOn(console, 'log').mockReturnValue();

  replaceNativeCode(os);
  const device = require('../../src/phone/index.js').createPhoneDevice();

  /** Returns a list that gathers the event's values from now on. */
  const gather = event => {
    const values = [];
    device.on(event, value => values.push(value));
    return values;
  };

  return { os, device, gather, ...createClock(os) };
};

/** A phone with every permission given, and its audio started. */
export const bootWithAudio = async (options, given) => {
  const phone = bootPhone(given);
  phone.os.granted.add('microphone');
  const routes = phone.gather('route');
  const interruptions = phone.gather('interruption');
  await phone.finish(phone.device.audio.start({ ...IN_CALL, ...options }));
  return { ...phone, routes, interruptions, audio: phone.device.audio };
};
