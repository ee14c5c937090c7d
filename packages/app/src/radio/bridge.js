import { NOT_CONNECTED, NOT_WHILE_KEYED } from './alerts.js';
import { createBatch } from './batch.js';

const CONFIRM_LIMIT_MS = 10000;

export const isPrivateCall = dialString => dialString?.endsWith('#');

/** A digital bridge's mode and talkgroup. What the bridge says is the truth. */
export const createBridge = parts => {
  const { device, session, stores, power, alerts } = parts;
  const store = stores.bridge;
  // Set once what is `wanted` has been sent: a status in that mode is the answer.
  let answerDueAt = null;

  const stopWaiting = () => {
    answerDueAt = null;
    store.setState({ wanted: null });
  };

  const giveUp = () => {
    stopWaiting();
    alerts.notify({
      title: 'The bridge did not confirm',
      text: 'It may not be set up for that mode or talkgroup.',
      mood: 'bad'
    });
  };

  /** Either part may be left out. The transport changes mode before it dials. */
  const tune = async wanted => {
    const { callState, tx } = stores.call.getState();
    if (callState !== 'connected') return alerts.notify(NOT_CONNECTED);
    if (tx) return alerts.notify(NOT_WHILE_KEYED);

    const { mode, dialString } = wanted;
    const { talkgroup, wayBack } = store.getState();
    const group = isPrivateCall(talkgroup) ? null : talkgroup;
    answerDueAt = null;
    store.setState({
      wanted,
      wayBack: isPrivateCall(dialString) ? (wayBack ?? group) : null
    });

    const sent = await (dialString
      ? session.sendTalkgroup(dialString, mode)
      : session.sendMode(mode));
    if (store.getState().wanted !== wanted) return;
    if (sent) answerDueAt = device.now() + CONFIRM_LIMIT_MS;
    else giveUp();
  };

  const onLatest = (event, listener) =>
    session.on(
      event,
      createBatch(parts, 1, ([latest]) => {
        if (stores.call.getState().callState === 'connected') listener(latest);
      })
    );

  session.on('bridgeStatus', status => {
    if (answerDueAt === null) return;
    const { mode } = store.getState().wanted;
    if (!mode || !status.mode || mode === status.mode) stopWaiting();
  });
  onLatest('bridgeStatus', ({ mode, talkgroup }) =>
    store.setState({ mode, talkgroup })
  );
  onLatest('bridgeNotice', ({ text }) =>
    alerts.notify({ title: 'Bridge', text })
  );
  onLatest('bridgeMenu', ({ items, open }) =>
    store.setState({ menu: items, menuOpen: open })
  );

  session.on('callState', ({ state }) => {
    if (state === 'connected') return;
    answerDueAt = null;
    store.setState(store.getInitialState());
  });

  power.run({
    tick: () => answerDueAt !== null && device.now() >= answerDueAt && giveUp()
  });

  return { tune, showMenu: menuOpen => store.setState({ menuOpen }) };
};
