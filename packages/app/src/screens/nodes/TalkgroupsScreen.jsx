import { BRIDGE_MODES, checkDialString, unlinkFor } from '@fullquiet/engine';
import { useMemo } from 'react';
import { View } from 'react-native';

import { TargetList } from './TargetList.jsx';
import { RowState, TargetRow } from './TargetRow.jsx';
import { ActionButton } from '../../components/ActionButton.jsx';
import { Heading } from '../../components/Heading.jsx';
import { RoundButton } from '../../components/RoundButton.jsx';
import { Row } from '../../components/Row.jsx';
import { Segments } from '../../components/Segments.jsx';
import { isPrivateCall } from '../../radio/bridge.js';
import { modeLabel } from '../../radio/wording.js';
import { joined } from '../format.js';
import { useCall, useItems, useList, useRadio, useWatch } from '../useRadio.js';

const MODE_OPTIONS = BRIDGE_MODES.map(({ mode, label }) => ({
  value: mode,
  title: label
}));

const Tuned = ({ entries }) => {
  const { tune, showMenu } = useRadio().bridge;
  const connected = useCall(call => call.callState === 'connected');
  const { mode, talkgroup, wanted, wayBack, menu } = useWatch('bridge');
  const unlink = unlinkFor(mode);
  const isLinked =
    Boolean(talkgroup?.trim()) && talkgroup.trim() !== unlink?.trim();

  const describe = () => {
    if (!mode)
      return connected
        ? ['No status yet', 'Waiting for the bridge']
        : ['Not connected', 'Connect to tune'];
    if (!isLinked) return ['Not linked', modeLabel(mode)];
    const name = isPrivateCall(talkgroup)
      ? 'Private call'
      : entries && entries.find(talkgroup)?.label;
    return [talkgroup, joined(modeLabel(mode), name)];
  };
  const [title, detail] = describe();
  const change =
    wanted &&
    `Changing to ${joined(modeLabel(wanted.mode), wanted.dialString)}…`;

  return (
    <View>
      <Heading
        title="On the bridge"
        action={
          menu.length > 0 && { title: 'Menu', onPress: () => showMenu(true) }
        }
      />
      <Segments
        label="Mode"
        testID="mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={next => next === mode || tune({ mode: next })}
      />
      <Row
        testID="tuned"
        lines={2}
        emblem={{ icon: 'users', fill: isLinked ? 'primary' : 'surface' }}
        title={title}
        detail={change || detail}
      >
        {Boolean(wayBack) && (
          <ActionButton
            kind="link"
            title={`Back to ${wayBack}`}
            onPress={() => tune({ dialString: wayBack })}
          />
        )}
        {isLinked && Boolean(unlink) && (
          <RoundButton
            icon="x"
            fill={null}
            colour="quiet"
            label="Unlink"
            onPress={() => tune({ dialString: unlink })}
          />
        )}
      </Row>
    </View>
  );
};

const Talkgroup = ({ target }) => {
  const { bridge } = useRadio();
  const { list: mode, target: dialString, label } = target;
  const title = label || dialString.trim();
  const state = useWatch('bridge', ({ wanted, ...now }) => {
    if (wanted)
      return (
        wanted.mode === mode && wanted.dialString === dialString && 'Tuning…'
      );
    return now.mode === mode && now.talkgroup === dialString && 'Tuned';
  });
  return (
    <TargetRow
      target={target}
      title={title}
      detail={joined(
        modeLabel(mode),
        title !== dialString.trim() && dialString.trim(),
        isPrivateCall(dialString) && 'Private call'
      )}
    >
      {state ? (
        <RowState text={state} />
      ) : (
        <ActionButton
          kind="link"
          title="Tune"
          label={`Tune ${title}`}
          onPress={() => bridge.tune({ mode, dialString })}
        />
      )}
    </TargetRow>
  );
};

export const TalkgroupsScreen = () => {
  const mode = useWatch('bridge', bridge => bridge.mode);
  const known = BRIDGE_MODES.find(each => each.mode === mode)?.mode;
  const entries = useList(known);
  const macros = useList('MACROS');
  const imported = useMemo(
    () => [entries, macros].filter(Boolean),
    [entries, macros]
  );
  const favourites = useItems('favourites').filter(
    ({ list }) => list !== 'nodes'
  );

  // What is typed goes to the mode that the bridge is in, so that must be known.
  const readTyped = query =>
    mode
      ? checkDialString(mode, query)
      : { error: 'The bridge has not said which mode it is in.' };

  return (
    <TargetList
      list={mode}
      hint="Number, name, or ID#"
      imported={imported}
      favourites={favourites}
      readTyped={readTyped}
      Target={Talkgroup}
      rows={[{ id: 'tuned', Draw: Tuned, props: { entries } }]}
    />
  );
};
