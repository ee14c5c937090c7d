// A node drops a command after this long without a digit.
const PATIENCE_MS = 3000;

// A real node acts as soon as the digits name a node that it can look up. This
// one knows every node, so it waits for a pause.
const PAUSE_MS = 1500;
const LONGEST_COMMAND = 9;

/** Acts on the digits that callers send, as the stock function table does. */
export const obeyCommands = (
  { now, nodeNumber, events, schedule },
  network
) => {
  const dialling = new WeakMap();
  let lastNode = '';

  const onNode = act => (caller, digits) => {
    if (digits !== '0') lastNode = digits;
    if (!lastNode || lastNode === nodeNumber) return;
    network.tell(['COMPLETE']);
    act(lastNode);
  };

  const WITH_NODE = {
    1: onNode(network.unlink),
    2: onNode(number => network.link(number, 'R')),
    3: onNode(number => network.link(number, 'T'))
  };

  const WHOLE = {
    '*70': network.tellStatus,
    '*99': caller => caller.mode === 'phone' && caller.keying.key()
  };

  // Private nodes, 1000 to 1999, begin no longer number.
  const isComplete = (code, number) =>
    /^(0|1\d{3})$/.test(number) ||
    (code === '1' && network.links().includes(number));

  const interpret = (caller, entry) => {
    const [, code, number] = /^\*([123])(0|\d{4,})$/.exec(entry.digits) ?? [];
    const command = WHOLE[entry.digits] ?? WITH_NODE[code];
    if (!command) return;
    entry.run = () => {
      if (dialling.get(caller) !== entry) return;
      dialling.delete(caller);
      command(caller, number);
    };
    if (!number || isComplete(code, number)) entry.run();
    else schedule.after(PAUSE_MS, entry.run);
  };

  events.on('digit', (caller, digit) => {
    if (digit === '#') caller.keying.release();
    if (!/\d/.test(digit)) dialling.get(caller)?.run?.();
    const before = dialling.get(caller);
    const goesOn = digit !== '*' && now() - before?.at < PATIENCE_MS;
    const digits = goesOn ? before.digits + digit : digit;
    const entry = { digits: digits.slice(-LONGEST_COMMAND), at: now() };
    dialling.set(caller, entry);
    interpret(caller, entry);
  });
};
