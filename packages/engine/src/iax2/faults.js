const FAULTS = {
  noReply: {
    title: 'No reply from the node',
    advice:
      'Check the host and port, that the node is running, and that its router forwards that UDP port.',
    field: 'host',
    retry: true
  },
  noAnswer: {
    title: 'The node did not pick up',
    advice:
      "The call reached it but was never answered. Ask the node's owner to check this account's dial plan.",
    retry: true
  },
  callToken: {
    title: 'Turned away before login',
    advice:
      'The node refused the call token or has too many calls from your address. Try again in a minute.',
    retry: true
  },
  login: {
    title: 'Login refused',
    advice:
      "Check the username and password against the node's iax.conf. Capitals matter in both.",
    field: 'password',
    retry: false
  },
  unsafeLogin: {
    title: 'Login method not supported',
    advice:
      'The node wants a plain-text password or a key, so your password was not sent. Ask its owner to set auth = md5 for this account.',
    retry: false
  },
  busy: {
    title: 'The node is busy',
    advice: 'It cannot take another call just now. Try again in a moment.',
    retry: true
  },
  numberRefused: {
    title: 'Node number refused',
    advice:
      'Your login is right. Check the node number: most have four digits or more.',
    field: 'nodeNumber',
    retry: false
  },
  unknownNode: {
    title: 'Node not on this server',
    advice:
      'Your login is right, but the server hung up at once. Check the node number.',
    field: 'nodeNumber',
    retry: false
  },
  codec: {
    title: 'No audio format in common',
    advice: "Ask the node's owner to allow ulaw or gsm for this account.",
    field: 'codec',
    retry: false
  },
  nameRefused: {
    title: 'Caller ID refused',
    advice:
      'The node answered and then hung up, as it does when it gets no callsign. Check your caller ID.',
    field: 'callerId',
    retry: false
  },
  callerIsNode: {
    title: 'The node would not link you',
    advice:
      "Your login is right, but the account may have a fixed caller ID with the node's own number. Ask its owner to check iax.conf.",
    retry: false
  },
  disconnected: {
    title: 'Disconnected by the node',
    advice:
      'Its owner or a command ended your link. Connect again if that was a mistake.',
    retry: false
  },
  hungUp: {
    title: 'The node hung up',
    advice: 'It may be restarting. Try again in a moment.',
    retry: true
  },
  refused: {
    title: 'Call refused',
    advice: "Ask the node's owner to check this account.",
    retry: false
  },
  registrationSilent: {
    title: 'No reply to registration',
    advice: 'The call does not depend on it. Check your signal.',
    retry: true
  }
};

// By Q.931 cause code.
const REJECTIONS = { 3: 'numberRefused', 50: 'login', 58: 'codec' };
const NO_CAUSE = 0;
const NORMAL_CLEARING = 16;
const BUSY_CAUSES = [17, 21, 34, 42];

const AFTER_GOOD_LOGIN = ['numberRefused', 'codec'];
const OF_LOGIN = ['login', 'unsafeLogin'];

export const faultOf = (code, said) => ({
  code,
  ...FAULTS[code],
  ...(said && { said })
});

export const isLoginFault = ({ code }) => OF_LOGIN.includes(code);

export const provesLogin = ({ code }) => AFTER_GOOD_LOGIN.includes(code);

const codeOfReject = ({ cause, causeCode }, stage) => {
  if (REJECTIONS[causeCode]) return REJECTIONS[causeCode];
  if (BUSY_CAUSES.includes(causeCode)) return 'busy';
  if (stage === 'challenged') return 'login';
  return cause || causeCode ? 'refused' : 'callToken';
};

// A node gives no reason for hanging up, so how far the call had come tells it.
const codeOfHangup = ({ causeCode }, stage) => {
  if (stage === 'connected') return 'hungUp';
  if (BUSY_CAUSES.includes(causeCode)) return 'busy';
  if (stage === 'accepted') {
    return causeCode === NO_CAUSE ? 'callerIsNode' : 'unknownNode';
  }
  const wasShownOut = stage === 'answered' && causeCode === NORMAL_CLEARING;
  return wasShownOut ? 'nameRefused' : 'hungUp';
};

/** Why a REJECT or HANGUP came, given the stage that the call had reached. */
export const faultOfEnding = ({ kind, elements }, stage) => {
  const codeOf = kind === 'REJECT' ? codeOfReject : codeOfHangup;
  return faultOf(codeOf(elements, stage), elements.cause);
};
