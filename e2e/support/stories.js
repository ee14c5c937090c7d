/** Gives the function that shows a story in `page` and waits until it has acted. */
export const openStorybook = async (page, url) => {
  await page.goto(`${url}iframe.html`);
  await page.waitForFunction(
    () => window.__STORYBOOK_PREVIEW__?.storyStoreValue
  );

  return async storyId => {
    const status = await page.evaluate(
      id =>
        new Promise(resolve => {
          const channel = window.__STORYBOOK_ADDONS_CHANNEL__;
          channel.on(
            'storyFinished',
            story => story.storyId === id && resolve(story.status)
          );
          channel.emit('setCurrentStory', { storyId: id, viewMode: 'story' });
        }),
      storyId
    );
    if (status !== 'success') throw new Error(`${storyId} failed`);
    // Dialogs, sheets and pop-ups take this long to come in.
    await page.waitForTimeout(350);
  };
};
