import { Buffer } from 'buffer';

import { USRP_TYPE, readUsrpText } from './packets.js';

const TAG = 8;
const AT = { tag: 0, length: 1, dmrId: 2, talkgroup: 9, flags: 13, text: 14 };
const ID_BYTES = 3;
const PRIVATE_CALL = 0x80;
const TEXT_LIMIT = 240;

export const LARGEST_ID = 0xffffff;

// An ID that does not fit is left out: cut short, it would be someone else's.
const toId = digits =>
  /^\d+$/.test(digits) && Number(digits) <= LARGEST_ID ? Number(digits) : 0;

/** The text packet that names a station: ours on joining, a talker's later. */
export const usrpCaller = ({ text, dmrId, talkgroup, isPrivate }) => {
  const name = Buffer.from(text).slice(0, TEXT_LIMIT);
  const payload = Buffer.alloc(AT.text + name.length + 1);
  payload[AT.tag] = TAG;
  payload[AT.length] = payload.length - AT.dmrId;
  payload.writeUIntBE(toId(dmrId), AT.dmrId, ID_BYTES);
  payload.writeUIntBE(toId(talkgroup), AT.talkgroup, ID_BYTES);
  payload[AT.flags] = isPrivate ? PRIVATE_CALL : 0;
  payload.set(name, AT.text);
  return { type: USRP_TYPE.text, payload };
};

/** The reverse of `usrpCaller`, or null. An ID of zero is given as ''. */
export const readUsrpCaller = payload => {
  if (payload[AT.tag] !== TAG || payload.length < AT.text) return null;
  const fields = Buffer.from(payload.subarray(0, AT.text));
  const idAt = offset => String(fields.readUIntBE(offset, ID_BYTES) || '');
  return {
    text: readUsrpText(payload.subarray(AT.text)),
    dmrId: idAt(AT.dmrId),
    talkgroup: idAt(AT.talkgroup),
    isPrivate: Boolean(fields[AT.flags] & PRIVATE_CALL)
  };
};
