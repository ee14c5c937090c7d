/**
 * Runs the device's audio, and with it the tick and the background service,
 * for as long as any task is busy. A reconnecting call counts as busy: neither
 * platform would let them start again from the background.
 */
export const createPower = ({ device, session, stores }) => {
  const tasks = [session];
  let on = false;
  let starting = 0;

  const stop = () => {
    on = false;
    device.audio.stop();
  };

  /** Resolves to whether audio is running. */
  const start = async () => {
    const { microphone, bluetooth } = stores.phone.getState().permissions;
    starting++;
    try {
      await device.audio.start({
        profile: stores.settings.getState().audioProfile,
        microphone: Boolean(microphone),
        bluetooth: Boolean(bluetooth)
      });
      on = true;
    } catch {
      // A stop would also undo another start that is still under way.
      if (!on && starting === 1) stop();
    }
    starting--;
    return on;
  };

  const renew = () => (on || starting) && start();
  stores.settings.subscribe(settings => settings.audioProfile, renew);
  stores.phone.subscribe(phone => phone.permissions, renew);

  device.on('tick', () => {
    for (const task of tasks) task.tick?.();
    if (on && !starting && !tasks.some(task => task.isBusy?.())) stop();
  });

  return {
    start,
    isOn: () => on,

    /** A task is `{ tick?, isBusy? }`. */
    run: task => tasks.push(task)
  };
};
