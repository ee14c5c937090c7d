import { talkgroupOf, useTalkerName } from './useTalkerName.js';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Glyph } from '../../components/Glyph.jsx';
import { List } from '../../components/List.jsx';
import { Row } from '../../components/Row.jsx';
import { Scroller } from '../../components/Scroller.jsx';
import { clock, joined, when } from '../format.js';
import { Page } from '../shell/Page.jsx';
import { useRadio, useStationAccount, useWatch } from '../useRadio.js';

const HeardRow = ({ over, name }) => {
  const { heard } = useRadio();
  const playing = useWatch('heard', state => state.playing === over.id);
  const replay = over.hasAudio && {
    accessibilityHint: playing ? 'Stops the replay' : 'Replays this over',
    mark: <Glyph name={playing ? 'square' : 'play'} colour="link" />,
    onPress: () => (playing ? heard.stop() : heard.replay(over))
  };
  return (
    <Row
      testID="over"
      emblem={{
        icon: playing ? 'volume-2' : 'user',
        fill: playing ? 'primary' : 'surface'
      }}
      title={name}
      detail={joined(
        when(over.at, 'minute'),
        clock(Math.ceil(over.durationMs / 1000)),
        talkgroupOf(over)
      )}
      {...replay}
    />
  );
};

export const HeardScreen = () => {
  const account = useStationAccount();
  const nameOf = useTalkerName(account);
  const overs = useWatch('heard', heard =>
    heard.overs.filter(over => over.accountId === account.id)
  );
  return (
    <Page title="Heard">
      {overs.length ? (
        <List
          data={overs}
          renderItem={({ item }) => (
            <HeardRow over={item} name={nameOf(item)} />
          )}
        />
      ) : (
        <Scroller>
          <EmptyState
            icon="clock"
            title="Nothing heard yet"
            text="Each over is listed here, and the last five minutes can be played again."
          />
        </Scroller>
      )}
    </Page>
  );
};
