/** Tones and pop-ups as the call comes and goes. */
export const announceCall = ({ stores, alerts }) => {
  stores.call.subscribe(
    call => call.regState,
    state => state === 'registered' && alerts.tone('registered', 'reg')
  );

  stores.call.subscribe(
    call => call.callState,
    (state, before) => {
      const { fault } = stores.call.getState();
      const { foreground, permissions } = stores.phone.getState();
      if (state === 'connected') alerts.tone('connected', 'conn');
      if (before === 'connected') alerts.tone('disconnected', 'conn');

      // In front, the Talk screen already says so.
      if (fault && !foreground) {
        alerts.notify({
          title: fault.title,
          text: fault.advice,
          stopRetrying: state === 'reconnecting'
        });
      }

      const isStatusHidden =
        stores.settings.getState().background &&
        permissions.notifications === false;
      if (state === 'connected' && before === 'connecting' && isStatusHidden) {
        alerts.notify({
          title: 'Lock screen status is hidden',
          text: 'Allow notifications to see it.'
        });
      }
    }
  );
};
