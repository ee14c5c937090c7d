import { BRIDGE_MODES } from '@fullquiet/engine';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Glyph } from '../../components/Glyph.jsx';
import { Label } from '../../components/Label.jsx';
import { useOverlays } from '../../components/Overlays.jsx';
import { ProgressBar } from '../../components/ProgressBar.jsx';
import { Remark } from '../../components/Remark.jsx';
import { Row } from '../../components/Row.jsx';
import { Scroller } from '../../components/Scroller.jsx';
import { countOf, modeLabel } from '../../radio/wording.js';
import { Page } from '../shell/Page.jsx';
import { useItems, useRadio, useWatch } from '../useRadio.js';

const BRIDGE_LISTS = [...BRIDGE_MODES.map(({ mode }) => mode), 'MACROS'];
const NOUNS = { nodes: 'node', MACROS: 'bridge macro' };

const KINDS = {
  directory: { icon: 'book-open', title: 'Node directory', files: 'astdb.txt' },
  favourites: {
    icon: 'star',
    title: 'Favourites',
    files: 'favorites.ini, from AllScan or Supermon'
  },
  talkgroups: {
    icon: 'users',
    title: 'Talkgroups',
    files: 'A DVSwitch list, TGList_BM.txt or pyUC.ini'
  }
};

const countIn = (name, count) =>
  countOf(count, NOUNS[name] ?? `${modeLabel(name)} talkgroup`);

const summarise = ({ lists, favourites, macros, skipped }) => {
  const got = lists?.map(({ name, count }) => countIn(name, count)) ?? [
    countOf(favourites.length, 'favourite'),
    ...(macros.length ? [countOf(macros.length, 'macro')] : [])
  ];
  return `${got.join(', ')}.${skipped ? ` ${countOf(skipped, 'line')} skipped.` : ''}`;
};

export const ListsScreen = () => {
  const { lists, stores } = useRadio();
  const { ask } = useOverlays();
  const { opened, progress } = useWatch('lists');
  const favourites = useItems('favourites');
  const [picking, setPicking] = useState(false);

  useEffect(() => ['nodes', ...BRIDGE_LISTS].forEach(lists.open), [lists]);

  const holding = name =>
    opened[name] === false
      ? 'One list is damaged: import it again'
      : opened[name] && countIn(name, opened[name].count);
  const held = {
    directory: holding('nodes'),
    favourites: favourites.length && countOf(favourites.length, 'favourite'),
    talkgroups: BRIDGE_LISTS.map(holding).filter(Boolean).join(', ')
  };

  const run = async kind => {
    setPicking(true);
    const result = await lists.importFile(
      kind,
      stores.bridge.getState().mode ?? undefined
    );
    setPicking(false);
    if (!result) return;
    ask({
      cancel: 'OK',
      title: result.error ? 'Not imported' : 'Imported',
      text: result.error ?? summarise(result),
      body: result.notes?.map(note => <Remark key={note} text={note} />)
    });
  };

  return (
    <Page title="Import lists">
      <Scroller spaced>
        <Label size="note" colour="quiet">
          Choose a file that is on this phone. Fullquiet downloads nothing.
        </Label>
        {progress !== null && (
          <ProgressBar label="Importing" fraction={progress} />
        )}
        <View>
          {Object.entries(KINDS).map(([kind, { icon, title, files }]) => (
            <Row
              key={kind}
              testID={`import-${kind}`}
              emblem={{ icon }}
              title={title}
              detail={`${files}\n${held[kind] || 'None yet'}`}
              mark={<Glyph name="folder" colour="link" />}
              disabled={picking}
              onPress={() => run(kind)}
            />
          ))}
        </View>
      </Scroller>
    </Page>
  );
};
