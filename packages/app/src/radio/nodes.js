import { isNodeNumber } from '@fullquiet/engine';

import { NOT_CONNECTED } from './alerts.js';
import { createBatch } from './batch.js';
import { countOf } from './wording.js';

// A node lists its links every 30 s, and a departure shows no sooner.
const CONFIRM_LIMIT_MS = 40000;

const numbersUp = nodes =>
  new Set(nodes.filter(n => n.mode !== 'connecting').map(n => n.nodeNumber));

const describe = (names, verb) => {
  if (names.length > 1) return `${countOf(names.length, 'node')} ${verb}`;
  const [name] = names;
  return name && `${isNodeNumber(name) ? 'Node ' : ''}${name} ${verb}`;
};

/** The list of connected nodes, and linking and unlinking them. */
export const createNodes = parts => {
  const { device, session, stores, power, alerts, digits } = parts;
  const store = stores.nodes;
  const ourLinks = new Set();
  let latest = null;
  let isFirstList = true;

  const settle = nodeNumber =>
    store.setState(({ pending: { [nodeNumber]: done, ...pending } }) => ({
      pending
    }));

  const announce = (before, after) => {
    const came = [...after].filter(name => !before.has(name));
    const went = [...before].filter(name => !after.has(name));
    const changes = [
      describe(came, 'connected'),
      describe(went, 'disconnected')
    ];
    const title = changes.filter(Boolean).join(', ');
    if (!title) return;
    alerts.notify({ title, mood: came.length ? 'good' : undefined });
    alerts.tone(came.length ? 'connected' : 'disconnected', 'conn');
  };

  const showLatest = createBatch(parts, 1, () => {
    if (!latest) return;
    const { linked, pending } = store.getState();
    const since = new Map(linked.map(n => [n.nodeNumber, n.connectedAt]));
    const up = numbersUp(latest);
    const now = Date.now();
    store.setState({
      linked: latest.map(node => ({
        ...node,
        connectedAt: since.get(node.nodeNumber) ?? now
      }))
    });

    if (!isFirstList) announce(numbersUp(linked), up);
    isFirstList = false;
    for (const [nodeNumber, { linking }] of Object.entries(pending)) {
      if (linking !== up.has(nodeNumber)) continue;
      if (linking) ourLinks.add(nodeNumber);
      settle(nodeNumber);
    }
    ourLinks.forEach(number => up.has(number) || ourLinks.delete(number));
  });

  session.on('nodeStatus', ({ nodes }) => {
    latest = nodes;
    showLatest();
  });

  const showReply = createBatch(parts, 1, ([notice]) => alerts.notify(notice));

  session.on('linkReply', ({ result, nodeNumber }) => {
    const { pending } = store.getState();
    const target =
      nodeNumber ?? Object.keys(pending).find(n => pending[n].linking);
    if (!target) return;
    if (pending[target]) settle(target);
    showReply(
      result === 'failed'
        ? {
            title: `Could not link node ${target}`,
            text: 'It may be off the air.',
            mood: 'bad'
          }
        : { title: `Node ${target} is already linked` }
    );
  });

  session.on('callState', ({ state }) => {
    if (state !== 'reconnecting' && state !== 'ended') return;
    latest = null;
    isFirstList = true;
    store.setState(store.getInitialState());
    if (state !== 'ended' || !ourLinks.size) return;
    alerts.notify({
      title: `You left ${[...ourLinks].join(', ')} linked`,
      text: 'Hanging up does not unlink.'
    });
    ourLinks.clear();
  });

  power.run({
    tick() {
      const { pending } = store.getState();
      for (const nodeNumber in pending) {
        if (device.now() < pending[nodeNumber].until) continue;
        settle(nodeNumber);
        alerts.notify({
          title: `Node ${nodeNumber} did not ${pending[nodeNumber].linking ? 'link' : 'unlink'}`,
          text: 'Check the number, and that your account may send commands.',
          mood: 'bad'
        });
      }
    }
  });

  const command = async (prefix, nodeNumber, linking) => {
    // Over USRP no list comes back, so there is nothing to wait for.
    const { protocol } = stores.call.getState().account ?? {};
    if (protocol !== 'iax2') return digits.send(prefix + nodeNumber);

    const until = device.now() + CONFIRM_LIMIT_MS;
    store.setState(({ pending }) => ({
      pending: { ...pending, [nodeNumber]: { linking, until } }
    }));
    if (!(await digits.send(prefix + nodeNumber))) settle(nodeNumber);
  };

  return {
    link: (nodeNumber, listenOnly) =>
      command(listenOnly ? '*2' : '*3', nodeNumber, true),

    unlink(nodeNumber) {
      ourLinks.delete(nodeNumber);
      return command('*1', nodeNumber, false);
    },

    /** Makes the node speak on the air, so only ever at the operator's word. */
    async requestStatus() {
      if (!(await session.requestNodeStatus())) alerts.notify(NOT_CONNECTED);
    }
  };
};
