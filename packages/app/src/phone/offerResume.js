const RESUME = 'resume';

const NOTICE = { title: 'Radio audio has stopped', text: 'Tap to resume.' };

/**
 * Says so when sound stalls out of sight. A tap opens the app, which resumes it.
 * It cannot wait for a resume to fail: by then iOS may have suspended the app.
 */
export const offerResume = (events, { show, dismiss }) => {
  let inSight = true;
  let stalled = false;

  const update = (isStalled = stalled) => {
    stalled = isStalled;
    if (stalled && !inSight) show(RESUME, NOTICE);
    else dismiss(RESUME);
  };

  events.on('stalled', update);
  events.on('audioOn', on => on || update(false));
  events.on('foreground', foreground => {
    inSight = foreground;
    update();
  });
};
