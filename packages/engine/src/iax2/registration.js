import clamp from 'lodash/clamp.js';

import { createExchange } from './exchange.js';
import { faultOf, isLoginFault, provesLogin } from './faults.js';
import { answerChallenge } from './login.js';
import { REPLY_LIMIT_MS } from '../session/linkTransport.js';

const REFRESH_SECONDS = 60;
const RETRY_MS = 20000;

const renewalDelay = (seconds = REFRESH_SECONDS) =>
  clamp(seconds, 5, 3600) * 1000 * 0.8;

/**
 * Keeps an account registered beside its call, which never waits for it.
 *
 * A node refuses a radio-mode account exactly as it refuses a wrong password,
 * so a refusal is not reported until the call has shown which it was.
 */
export const createRegistration = (line, { username, password }, onState) => {
  const { now } = line;
  let state = 'unregistered';
  let round = null;
  let awaitingReply = false;
  let nextRoundAt = Infinity;
  let refused = false;
  let loginProved = false;
  let ended = false;

  const report = (next, fault) => {
    if (next === state) return;
    state = next;
    onState(fault ? { state, fault } : { state });
  };

  const finishRound = (delayMs, next, fault) => {
    awaitingReply = false;
    if (ended) return;
    nextRoundAt = now() + delayMs;
    report(next, fault);
  };

  const takeRefusal = () => {
    refused = true;
    finishRound(Infinity, loginProved ? 'notNeeded' : state);
  };

  const beginRound = (kind, elements) => {
    let challenged = false;
    const handlers = {
      REGAUTH(challenge) {
        const answer = !challenged && answerChallenge(challenge, password);
        challenged = true;
        if (answer)
          round.send([{ kind, elements: { ...elements, ...answer } }]);
        else takeRefusal();
      },
      REGACK: ({ refresh }) => finishRound(renewalDelay(refresh), 'registered'),
      // With no cause it is the token that was refused, and not the account.
      REGREJ: ({ cause }) =>
        challenged || cause
          ? takeRefusal()
          : finishRound(RETRY_MS, 'failed', faultOf('callToken'))
    };
    awaitingReply = true;
    nextRoundAt = Infinity;
    round = createExchange(line, { kind, elements }, frame => {
      if (awaitingReply) handlers[frame.kind]?.(frame.elements);
    });
    round.open();
  };

  const register = () =>
    beginRound('REGREQ', { username, refresh: REFRESH_SECONDS });

  const isToBlame = fault =>
    isLoginFault(fault) ||
    (state === 'registering' && !loginProved && !provesLogin(fault));

  return {
    announce: () => report('registering'),
    start: register,
    receive: frame => round?.receive(frame),
    isSettled: () => !awaitingReply,

    callAccepted() {
      loginProved = true;
      if (refused) report('notNeeded');
    },

    callEnded(fault) {
      ended = true;
      awaitingReply = false;
      nextRoundAt = Infinity;
      if (state === 'registered') beginRound('REGREL', { username });
      if (fault && isToBlame(fault)) report('failed', fault);
      else if (!fault || state !== 'failed') report('unregistered');
    },

    tick() {
      if (now() >= nextRoundAt) register();
      if (!awaitingReply) return;
      if (round.silentForMs() >= REPLY_LIMIT_MS) {
        finishRound(RETRY_MS, 'failed', faultOf('registrationSilent'));
        return;
      }
      round.tick();
      round.prompt();
    }
  };
};
