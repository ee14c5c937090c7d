import { GOOD, notARow, readText } from './readLines.js';
import { isCallsign } from '../fields/identity.js';

const NODES_IN_A_BLOCK = 1000;
const NODE_NUMBER = /^\d{1,7}$/;
const MEANT_AS_A_ROW = /^(?!\s*node\w*\s*\|)[^|]*\|+[^|]/i;

const shown = (field = '') => {
  const text = field.trim();
  return text === '<None>' ? '' : text;
};

// A typed line break leaves a scrap such as `440|Anytown`, which is no node.
const hasEnough = fields =>
  fields.length > 2 || (fields.length === 2 && isCallsign(fields[1].trim()));

// A typed `|` makes extra fields, and nothing tells which one it was typed in.
const placeIn = fields =>
  fields.length > 4
    ? fields.slice(3).map(shown).filter(Boolean).join(' | ')
    : shown(fields[3]);

const toEntry = ({ nodeNumber, callsign, description, location }) => ({
  target: nodeNumber,
  label: callsign,
  detail:
    description && location
      ? description + ' · ' + location
      : description || location
});

/** Reads astdb.txt: `node|callsign|description|place`, with no quoting. */
export const createDirectoryReader = () => {
  const nodes = [];
  const blocks = new Map();
  let described = false;

  // Where each node is in `nodes`. One large map would miss a tick as it grew.
  const positionsNear = nodeNumber => {
    const block = Math.floor(nodeNumber / NODES_IN_A_BLOCK);
    if (!blocks.has(block)) blocks.set(block, new Map());
    return blocks.get(block);
  };

  return {
    kind: 'directory',

    read(line) {
      const fields = line.split('|');
      const nodeNumber = fields[0].trim();
      if (!NODE_NUMBER.test(nodeNumber) || !hasEnough(fields)) {
        return notARow(line, MEANT_AS_A_ROW.test(line));
      }
      const callsign = shown(fields[1]);
      const description = shown(fields[2]);
      if (callsign || description) described = true;
      const positions = positionsNear(nodeNumber);
      // Of a repeated node, the last row counts.
      const at = positions.get(nodeNumber) ?? nodes.length;
      positions.set(nodeNumber, at);
      nodes[at] = {
        nodeNumber,
        callsign,
        description,
        location: placeIn(fields)
      };
      return GOOD;
    },

    // Row after row of `91|||World-wide` is a talkgroup list, picked by mistake.
    finish: () =>
      (described || nodes.length === 1) && {
        notes: [],
        lists: [{ name: 'nodes', rows: nodes, toEntry }]
      }
  };
};

/** Gives `{ nodes, skipped }`, and an `error` if there are no nodes. */
export const parseDirectory = text => {
  const { lists, skipped, error } = readText(text, createDirectoryReader());
  return error
    ? { nodes: [], skipped, error }
    : { nodes: lists[0].rows, skipped };
};
