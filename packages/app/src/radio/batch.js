const REST_MS = 500;

/**
 * Gathers what a far end sends, so that a flood costs two updates a second.
 * After a quiet spell `flush(items)` follows at the next tick, or at once while
 * there is no tick. Only the newest `limit` items wait.
 */
export const createBatch = ({ device, power }, limit, flush) => {
  const items = [];
  let restUntil = 0;

  power.run({
    isBusy: () => items.length > 0,
    tick() {
      if (!items.length || device.now() < restUntil) return;
      restUntil = device.now() + REST_MS;
      flush(items.splice(0));
    }
  });

  return item => {
    if (items.push(item) > limit) items.shift();
    if (!power.isOn()) flush(items.splice(0));
  };
};
