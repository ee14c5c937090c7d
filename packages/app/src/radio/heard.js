import { NOT_WHILE_KEYED } from './alerts.js';

const OVERS_LISTED = 500;

/** Who has been heard, newest first, and replay. Memory only. */
export const createHeard = ({ session, stores, power, alerts }) => {
  const store = stores.heard;

  session.on('overStart', over => {
    const { accountId } = stores.call.getState();
    store.setState({ current: { ...over, accountId, at: Date.now() } });
  });

  session.on('overNamed', ({ talker }) =>
    store.setState(({ current }) => ({ current: { ...current, talker } }))
  );

  session.on('overEnd', ended =>
    store.setState(({ current, overs }) => ({
      current: null,
      overs: [{ ...current, ...ended, hasAudio: true }, ...overs]
        .slice(0, OVERS_LISTED)
        .map(over =>
          over.hasAudio && !session.canReplay(over)
            ? { ...over, hasAudio: false }
            : over
        )
    }))
  );

  session.on('clip', playing => store.setState({ playing }));

  return {
    async replay(over) {
      if (stores.call.getState().tx) return alerts.notify(NOT_WHILE_KEYED);
      if (power.isOn() || (await power.start())) session.replay(over);
    },
    stop: session.stopClip
  };
};
