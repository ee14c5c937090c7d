import { describeFault } from '@fullquiet/engine';

import { createBatch } from './batch.js';

export const LOG_LINES_KEPT = 500;
const LONGEST_LINE = 300;

/** The connection log. It holds states and faults: no secret and no message. */
export const keepLog = parts => {
  const { device, session, stores } = parts;
  let count = 0;

  const append = createBatch(parts, LOG_LINES_KEPT, added =>
    stores.log.setState(({ lines }) => ({
      lines: [...lines, ...added].slice(-LOG_LINES_KEPT)
    }))
  );

  const write = text =>
    append({ id: ++count, at: Date.now(), text: text.slice(0, LONGEST_LINE) });

  const writeState = subject => change => {
    const state = change.ringing ? 'ringing' : change.state;
    const reason = change.fault ? `: ${describeFault(change.fault)}` : '';
    write(`${subject} ${state}${reason}`);
  };

  session.on('log', write);
  session.on('callState', writeState('Call'));
  session.on('registration', writeState('Registration'));
  session.on('tx', ({ on, source, cause }) =>
    write(on ? `Keyed (${source})` : `Unkeyed${cause ? ` (${cause})` : ''}`)
  );
  device.on('network', ({ online, type }) =>
    write(`Network: ${online ? type : 'none'}`)
  );
  device.on('route', route => write(`Audio route: ${route}`));
  device.on('interruption', state => write(`Audio interruption ${state}`));
};
