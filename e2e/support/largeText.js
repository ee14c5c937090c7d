/**
 * Runs in the page and doubles its text, as a phone's largest setting does. The
 * web has no such setting, and each text's limit is only in its React props.
 */
export const enlargeText = () => {
  const limitOf = element => {
    const key = Object.keys(element).find(name =>
      name.startsWith('__reactFiber')
    );
    for (
      let fiber = element[key].return;
      typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return 2;
  };

  const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] > span')];
  const sizes = texts.map(
    text => parseFloat(getComputedStyle(text).fontSize) * limitOf(text)
  );
  texts.forEach((text, place) => (text.style.fontSize = `${sizes[place]}px`));
};
