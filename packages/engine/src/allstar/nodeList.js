import { isNodeNumber, readEntries } from './texts.js';

const STATION_LIMIT = 3000;
const NEWS_LIMIT = 200;

// A longer list costs more to read and to show, so it is reported less often.
const LEAST_GAP_MS = 100;
const GAP_MS_PER_STATION = 0.5;

// Of two entries for one station, the earlier of these stands.
const MODE_ORDER = ['transceive', 'monitor', 'connecting'];

const strongerMode = (mode, other = mode) =>
  MODE_ORDER.indexOf(mode) < MODE_ORDER.indexOf(other) ? mode : other;

/**
 * Everyone who can be reached through the node called `home`. News is noted as
 * it comes and worked in on a tick, so a flood costs little more than one list.
 */
export const createNodeList = ({ now, home, callsign, onList }) => {
  const news = new Map();
  let stations = new Map();
  let isKnown = false;
  let nextReportAt = -Infinity;

  const isUs = name => name === callsign || name === `${callsign}-P`;

  const put = (nodeNumber, mode, direct) => {
    if (nodeNumber === home) return;
    if (stations.size >= STATION_LIMIT && !stations.has(nodeNumber)) return;
    stations.set(nodeNumber, { nodeNumber, mode, direct });
  };

  // Later news on a subject takes the place of earlier news, at the back.
  const note = (subject, apply) => {
    news.delete(subject);
    news.set(subject, apply);
  };

  // What is dropped here, the next whole list makes good.
  const noteDetail = (subject, apply) => {
    if (news.size < NEWS_LIMIT) note(subject, apply);
  };

  const applyList = entries => {
    const before = stations;
    stations = new Map();
    isKnown = true;
    for (const [name, mode] of entries) {
      const merged = strongerMode(mode, stations.get(name)?.mode);
      put(name, merged, before.get(name)?.direct);
    }
  };

  const applyDirectLinks = entries => {
    const links = new Map(entries.filter(([name]) => !isUs(name)));
    // With a fixed caller ID, one of these is us under a name we cannot know.
    const foundUs = entries.some(([name]) => isUs(name));
    isKnown = true;
    for (const { nodeNumber, mode, direct } of [...stations.values()]) {
      if (links.has(nodeNumber)) continue;
      if (direct || !links.size) stations.delete(nodeNumber);
      else put(nodeNumber, mode, false);
    }
    links.forEach((mode, name) => {
      const isOther = foundUs || isNodeNumber(name) || stations.has(name);
      if (isOther) put(name, mode, true);
    });
  };

  const applyLink = ends => {
    const direct = ends.includes(home);
    const via = ends.map(name => stations.get(name)).find(Boolean);
    const mode = via?.mode === 'monitor' ? 'monitor' : 'transceive';
    for (const name of ends) {
      if (!isUs(name) && (direct || !stations.has(name))) {
        put(name, mode, direct);
      }
    }
  };

  return {
    /** Null until the node has sent a list. */
    names: () => (isKnown ? [...stations.keys()] : null),

    takeList: readList => note('list', () => applyList(readList())),
    takeDirectLinks: entries =>
      note('direct', () => applyDirectLinks(readEntries(entries))),
    takeLink: ends => noteDetail(`link ${ends}`, () => applyLink(ends)),
    takeDeparture: name =>
      noteDetail(`gone ${name}`, () => stations.delete(name)),

    tick() {
      if (!news.size || now() < nextReportAt) return;
      news.forEach(apply => apply());
      news.clear();
      const gapMs = Math.max(LEAST_GAP_MS, stations.size * GAP_MS_PER_STATION);
      nextReportAt = now() + gapMs;
      if (isKnown) onList([...stations.values()]);
    }
  };
};
