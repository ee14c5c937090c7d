/** Timers that run on a tick, so that they follow a virtual clock too. */
export const createSchedule = now => {
  let tasks = [];
  let nextDueAt = Infinity;

  const after = (ms, run) => {
    tasks.push({ dueAt: now() + ms, run });
    nextDueAt = Math.min(nextDueAt, now() + ms);
  };

  const every = (ms, run) =>
    after(ms, () => {
      every(ms, run);
      run();
    });

  return {
    after,
    every,

    tick() {
      const time = now();
      if (time < nextDueAt) return;
      const due = tasks.filter(({ dueAt }) => dueAt <= time);
      tasks = tasks.filter(({ dueAt }) => dueAt > time);
      nextDueAt = Math.min(...tasks.map(({ dueAt }) => dueAt));
      due.sort((a, b) => a.dueAt - b.dueAt).forEach(({ run }) => run());
    }
  };
};
