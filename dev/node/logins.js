/**
 * The stand-in node's accounts. `radio` and `phone` are the two stock kinds;
 * `quick` registers like the second and answers at once like the first.
 */
export const LOGINS = {
  quick: { username: 'quick', password: 'quick-secret' },
  radio: { username: 'iaxrpt', password: 'radio-secret' },
  phone: { username: 'iaxclient', password: 'phone-secret' }
};
