const REST_MS = 500;

/**
 * Gathers what a far end sends, so that a flood costs two updates a second.
 * After a quiet spell `flush(items)` follows at the next tick. Only the newest
 * `limit` items wait.
 */
export const createBatch = ({ device, power }, limit, flush) => {
  let items = [];
  let restUntil = 0;

  power.run({
    isBusy: () => items.length > 0,
    tick() {
      if (!items.length || device.now() < restUntil) return;
      const gathered = items;
      items = [];
      restUntil = device.now() + REST_MS;
      flush(gathered);
    }
  });

  return item => {
    if (items.push(item) > limit) items.shift();
  };
};
