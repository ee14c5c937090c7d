/** The screens that the dev page, the stories and the tests try. */
export const SCREEN_SIZES = {
  portrait: { width: 360, height: 700 },
  landscape: { width: 700, height: 360 },
  compact: { width: 240, height: 320 },
  'compact sideways': { width: 320, height: 240 }
};
