const IDENTIFY_EVERY_MS = 10 * 60 * 1000;

/** Ten minutes after a transmission; the next transmission starts it again. */
export const remindToIdentify = ({
  device,
  session,
  stores,
  power,
  alerts
}) => {
  let dueAt = null;

  session.on('tx', ({ on }) => {
    if (on) dueAt ??= device.now() + IDENTIFY_EVERY_MS;
  });
  session.on('callState', ({ state }) => {
    if (state === 'ended') dueAt = null;
  });

  power.run({
    tick() {
      if (dueAt === null || device.now() < dueAt) return;
      dueAt = null;
      if (!stores.settings.getState().idReminder) return;
      alerts.tone('identify');
      alerts.notify({
        title: 'Time to identify',
        text: 'Give your callsign in your next over.'
      });
    }
  });
};
