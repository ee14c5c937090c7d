import { requireNativeModule } from 'expo';

/** Our own Kotlin or Swift, from `modules/fullquiet-phone`. */
export const native = requireNativeModule('FullquietPhone');

export const now = () => globalThis.performance.now();

/** For work that a call can do without: a failure goes to the system's log. */
export const bestEffort = promise =>
  promise.catch(error => console.warn(error));
