import { MD5_METHOD, loginDigest } from '@fullquiet/engine';

import { LOGINS } from './logins.js';

const REFUSAL_DELAY_MS = 1000;
const GRANTED_SECONDS = 60;
const FORGET_AFTER_MS = 70000;

const NO_AUTHORITY = { cause: 'No authority found', causeCode: 50 };
const NOT_REGISTERED = { cause: 'Registration Refused', causeCode: 29 };

const ACCOUNTS = [
  { ...LOGINS.quick, plan: 'quick', registers: true },
  { ...LOGINS.radio, plan: 'radio', mayCallWithoutToken: true },
  { ...LOGINS.phone, plan: 'phone', registers: true }
];

const accountFor = ({ elements }) =>
  ACCOUNTS.find(({ username }) => username === elements.username);

/** Checks logins and keeps registrations. `onCall` gets each call that passes. */
export const createAccounts = ({ now, options }, onCall) => {
  const registeredUntil = new Map();
  let challenges = 0;

  // Gives the function that tells whether an answer is right.
  const challenge = (channel, kind, account) => {
    const nonce = `${100000007 + 7919 * challenges++}`;
    channel.send(kind, {
      elements: { authMethods: MD5_METHOD, challenge: nonce }
    });
    return ({ elements }) =>
      account &&
      !options.rejectLogins &&
      elements.md5Result?.toLowerCase() ===
        loginDigest(nonce, account.password);
  };

  const refuse = (channel, kind, elements) =>
    channel.schedule.after(REFUSAL_DELAY_MS, () =>
      channel.finish(kind, elements)
    );

  const screenCall = (channel, request, account) => {
    const isRight = challenge(channel, 'AUTHREQ', account);
    channel.handlers.AUTHREP = answer =>
      isRight(answer)
        ? onCall(channel, request.elements, account.plan)
        : refuse(channel, 'REJECT', NO_AUTHORITY);
  };

  const screenRegistration = (channel, { kind }, account) => {
    const isRight = challenge(channel, 'REGAUTH', account);
    channel.handlers[kind] = answer => {
      if (!isRight(answer) || !account.registers) {
        return refuse(channel, 'REGREJ', NOT_REGISTERED);
      }
      const { username } = account;
      const lifeMs = kind === 'REGREQ' ? FORGET_AFTER_MS : 0;
      registeredUntil.set(username, now() + lifeMs);
      channel.finish('REGACK', { username, refresh: GRANTED_SECONDS });
    };
  };

  return {
    needsToken: request =>
      request.kind !== 'NEW' || !accountFor(request)?.mayCallWithoutToken,

    onRequest(channel, request) {
      const screen = request.kind === 'NEW' ? screenCall : screenRegistration;
      screen(channel, request, accountFor(request));
    },

    isAnyoneRegistered: () =>
      [...registeredUntil.values()].some(until => now() < until),
    forgetRegistrations: () => registeredUntil.clear()
  };
};
