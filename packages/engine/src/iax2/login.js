import md5 from 'crypto-js/md5.js';

import { decodeText, encodeText } from '../allstar/index.js';

export const MD5_METHOD = 0x2;

// Going through UTF-8 mends half a surrogate pair, on which crypto-js throws.
export const loginDigest = (challenge, password) =>
  md5(decodeText(encodeText(challenge + password))).toString();

/**
 * The elements that answer an AUTHREQ or REGAUTH; null unless it offers MD5.
 * The password itself never leaves.
 */
export const answerChallenge = ({ authMethods, challenge }, password) =>
  authMethods & MD5_METHOD && challenge
    ? { md5Result: loginDigest(challenge, password) }
    : null;
