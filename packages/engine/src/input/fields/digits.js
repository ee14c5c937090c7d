export const MOST_DIGITS = 32;

export const withoutSpaces = digits => digits.replace(/ /g, '');

/** Keypad digits as they are shown: the spacing is kept, and not counted. */
export const checkSpacedDigits = text => {
  const characters = Array.from(text);
  const badAt = characters.findIndex(key => !/[\d*#a-d ]/i.test(key));
  if (badAt >= 0) {
    return {
      error: `"${characters[badAt]}" (character ${badAt + 1}) is not a key. Use 0–9, *, # and A–D.`
    };
  }
  if (!text) return { error: 'Enter the digits to send, such as *3 1999.' };
  return withoutSpaces(text).length > MOST_DIGITS
    ? { error: `Send at most ${MOST_DIGITS} digits at a time.` }
    : { value: text.toUpperCase() };
};
