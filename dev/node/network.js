const LIST_EVERY_MS = 30000;
const LIST_AFTER_LINK_MS = 200;
const LINK_LIMIT = 5000;

// Dialling this node fails, as one that is off the air does.
const UNREACHABLE = '1996';

const KEY_QUERY = /^K\? \* (\S+) \d+ \d+$/;

// A message of one byte is dropped.
const MESSAGE = /^M (\S+) (\S+)\s+(\S[^]+|[\u0080-\uffff])$/;

/** The node's links and callers, and the texts that tell callers of them. */
export const createNetwork = (
  { nodeNumber, events, options, schedule, listeners },
  air
) => {
  const links = new Map();
  let isListDue = false;

  const listed = () => listeners().filter(({ name }) => name);

  const broadcast = (text, except) =>
    listed().forEach(caller => caller !== except && caller.sendText(text));

  const tell = (fields, except) =>
    broadcast(`T ${nodeNumber} ${fields.join()}`, except);

  const entries = except => [
    ...[...links].map(([number, mode]) => mode + number),
    ...listed().flatMap(caller => (caller === except ? [] : `T${caller.name}`))
  ];

  const sendList = caller => caller.sendText(`L ${entries(caller).join()}`);

  const keepListing = caller => {
    if (!caller.isPresent()) return;
    sendList(caller);
    schedule.after(LIST_EVERY_MS, () => keepListing(caller));
  };

  const sendListsSoon = () => {
    if (isListDue) return;
    isListDue = true;
    schedule.after(LIST_AFTER_LINK_MS, () => {
      isListDue = false;
      listed().forEach(sendList);
    });
  };

  const link = (number, mode = 'T') => {
    if (links.get(number) === mode) return tell(['REMALREADY']);
    if (number === UNREACHABLE || links.size >= LINK_LIMIT) {
      return tell(['CONNFAIL', number]);
    }
    links.set(number, mode);
    tell(['CONNECTED', nodeNumber, number]);
    sendListsSoon();
  };

  const unlink = number => {
    if (links.delete(number) && options.tellsDepartures) {
      tell(['REMDISC', number]);
    }
  };

  const answerKeyQuery = (caller, asker) => {
    for (const number of [nodeNumber, ...links.keys()]) {
      const keyed = Number(number === air.talkingNode());
      caller.sendText(`K ${asker} ${number} ${keyed} 0`);
    }
  };

  events.on('join', caller => {
    if (!caller.name) return;
    keepListing(caller);
    if (listed().length === 1) return;
    tell(['CONNECTED', nodeNumber, caller.name], caller);
    sendListsSoon();
  });

  events.on('text', (caller, text) => {
    const [, asker] = KEY_QUERY.exec(text) ?? [];
    if (asker) answerKeyQuery(caller, asker);
    const [, from, to, body] = MESSAGE.exec(text) ?? [];
    if (!body || from === nodeNumber) return;
    events.emit('message', { from, body: body.trim() });
    if (to !== nodeNumber) broadcast(text, caller);
  });

  return {
    broadcast,
    tell,
    link,
    unlink,
    links: () => [...links.keys()],
    tellStatus: () => tell(['STATUS', nodeNumber, 0, ...entries()])
  };
};
