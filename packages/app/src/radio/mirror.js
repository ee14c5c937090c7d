import { shallow } from 'zustand/vanilla/shallow';

const METER_PERIOD_MS = 100;
const METERS_PER_COUNTER = 5;
const METER_RANGE_DB = 48;

const seconds = ms => Math.floor(ms / 1000);

/** A peak as a place on the meter, from 0 to 1. */
export const meterLevel = peak =>
  Math.max(0, 1 + Math.round(20 * Math.log10(peak / 32768)) / METER_RANGE_DB);

const metersOf = readings => ({
  level: meterLevel(readings.peak),
  micWarning: readings.micWarning,
  txSeconds: seconds(readings.txMs),
  overSeconds: seconds(readings.overMs),
  durationSeconds: seconds(readings.durationMs),
  retrySeconds: readings.retryInMs && Math.ceil(readings.retryInMs / 1000)
});

const countersOf = readings => ({
  bytesSent: readings.bytesSent,
  bytesRecv: readings.bytesRecv,
  rttMs: readings.rttMs == null ? null : Math.round(readings.rttMs),
  lossPct: Math.round(readings.lossPct),
  jitterMs: Math.round(readings.jitterMs),
  bufferMs: Math.round(readings.bufferMs),
  missedKeepAlives: readings.missedKeepAlives,
  poorLink: readings.poorLink
});

/** Copies the session's state into the stores. Audio never comes this way. */
export const mirrorSession = ({ device, session, stores, power }) => {
  const { call, meters } = stores;
  let copiedIn = null;
  let copies = 0;

  session.on('registration', ({ state, fault = null }) =>
    call.setState({ regState: state, regFault: fault })
  );

  session.on('callState', ({ state, fault = null, ringing = false, ...rest }) =>
    call.setState(({ accountId, outcomes, answered }) => ({
      ...rest,
      callState: state,
      fault,
      ringing,
      sendingTones: false,
      answered: answered && (ringing || state === 'connected'),
      outcomes:
        state === 'ended' ? { ...outcomes, [accountId]: fault } : outcomes
    }))
  );

  session.on('progress', step => {
    if (step === 'answered') call.setState({ answered: true });
  });

  session.on('tx', ({ on, source = null, latched = false }) =>
    call.setState({ tx: on, txSource: source, txLatched: latched })
  );

  session.on('sendingTones', sendingTones => call.setState({ sendingTones }));

  const copy = withCounters => {
    const readings = session.readings();
    const next = {
      ...meters.getState(),
      ...metersOf(readings),
      ...(withCounters && countersOf(readings))
    };
    if (!shallow(next, meters.getState())) meters.setState(next);
  };

  session.on('closed', () => copy(true));

  power.run({
    // The tick must not stop with a meter stuck above zero.
    isBusy: () => meters.getState().level > 0,
    tick() {
      const period = Math.floor(device.now() / METER_PERIOD_MS);
      if (period === copiedIn) return;
      copiedIn = period;
      copy(copies++ % METERS_PER_COUNTER === 0);
    }
  });
};
