import { IAX_FORMATS, renderNotes } from '@fullquiet/engine';

const SHORTEST_NODE_NUMBER = 4;
const LONGEST_RADIO_NAME = 8;

const NO_EXTENSION = { cause: 'No such context/extension', causeCode: 3 };
const NO_CODEC = { cause: 'Unable to negotiate codec', causeCode: 58 };
const NORMAL = { causeCode: 16 };
const NO_CAUSE = { causeCode: 0 };

// In place of the spoken "Connected to node ...".
// prettier-ignore
const GREETING = renderNotes([[200, 523], [200, 659], [400, 784]], 2048);

// A calling number other than 0 wins; with neither, the caller is unlisted.
const radioName = ({ callingNumber, callingName = '' }) => {
  if (callingNumber !== '0') return callingNumber ?? '';
  return callingName.length <= LONGEST_RADIO_NAME ? callingName : '';
};

const answer = channel => {
  channel.send('ANSWER');
  channel.send('STOP_TONES');
};

const answerAtOnce = linkAfterMs => (caller, channel, dialled) => {
  if (dialled.callingNumber === dialled.calledNumber) {
    return channel.finish('HANGUP', NO_CAUSE);
  }
  answer(channel);
  channel.schedule.after(linkAfterMs, () =>
    caller.join(radioName(dialled), 'radio')
  );
};

const ringAndGreet = (caller, channel, { callingName }) => {
  channel.send('RINGING');
  channel.schedule.after(10000, () => answer(channel));
  channel.schedule.after(10500, () => caller.announce(GREETING));
  channel.schedule.after(13660, () => {
    if (!callingName) return channel.finish('HANGUP', NORMAL);
    channel.send('OPTION', { payload: [0, 1, 1] });
    caller.join(`${callingName}-P`, 'phone');
  });
};

const PLANS = {
  quick: answerAtOnce(200),
  radio: answerAtOnce(1000),
  phone: ringAndGreet
};

/**
 * What the stock dial plan does with a call whose login has passed. `dialled`
 * holds the elements of its NEW, and `createCaller` makes its station.
 */
export const routeCall = (
  { nodeNumber, options, createCaller },
  channel,
  dialled,
  plan
) => {
  const { calledNumber = '', format, capability } = dialled;
  const codec = options.codecs.find(
    name => IAX_FORMATS[name] & (format | capability)
  );
  if (calledNumber.length < SHORTEST_NODE_NUMBER) {
    return channel.finish('REJECT', NO_EXTENSION);
  }
  if (!codec) return channel.finish('REJECT', NO_CODEC);
  channel.send('ACCEPT', { elements: { format: IAX_FORMATS[codec] } });
  if (calledNumber !== nodeNumber) return channel.finish('HANGUP', NORMAL);
  PLANS[plan](createCaller(channel, codec), channel, dialled);
};
