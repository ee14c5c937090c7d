/** What phone calls, headsets and permissions do to transmit and receive. */
export const followAudioFocus = ({ device, session, stores, power }) => {
  const apply = () => {
    const { interruption, route, permissions } = stores.phone.getState();
    const inPhoneCall = interruption === 'began';
    const wouldEcho =
      stores.call.getState().tx &&
      route === 'speaker' &&
      !device.audio.cancelsEcho;
    const noMicrophone = permissions.microphone ? null : 'microphone';

    session.configure({
      muted: inPhoneCall,
      ducked: interruption === 'ducked' || wouldEcho,
      txBlockedBy: inPhoneCall ? 'phoneCall' : noMicrophone
    });
  };

  stores.phone.subscribe(apply);
  stores.call.subscribe(call => call.tx, apply);

  device.on('interruption', interruption => {
    stores.phone.setState({ interruption });
    if (interruption === 'began') session.forceUnkey('phoneCall');
  });

  device.on('route', route => {
    const before = stores.phone.getState().route;
    stores.phone.setState({ route });
    if (before !== 'speaker' && route !== before) session.forceUnkey('headset');
  });

  // The end of an interruption is not always reported.
  device.on('foreground', foreground => {
    if (foreground && power.isOn()) device.audio.resume();
  });
};
