import { LOOPBACK } from '../fields/host.js';

/** The fields that a paste can fill, as notes name them. */
export const FIELD_NAMES = {
  protocol: 'protocol',
  name: 'name',
  host: 'host',
  port: 'port',
  username: 'username',
  password: 'password',
  nodeNumber: 'node number',
  callerId: 'caller ID',
  usrpRxPort: 'receive port',
  usrpPeer: 'far end',
  dmrId: 'DMR ID'
};

/**
 * What a reader makes of a piece of a paste: the fields that it names, still as
 * written, and what to tell the operator. A note may be false, for "none".
 */
export const finding = (fields, ...notes) => ({
  fields,
  notes: notes.filter(Boolean)
});

/** A piece that was understood but makes no account, and why. */
export const remark = note => finding(null, note);

/** A finding from a node's own file, where 127.x is the node's computer. */
export const findingOnNode = ({ host, ...fields }, ...notes) =>
  LOOPBACK.test(host)
    ? finding(
        fields,
        `${host} means the node's own computer. Enter that computer's address.`,
        ...notes
      )
    : finding({ host, ...fields }, ...notes);
