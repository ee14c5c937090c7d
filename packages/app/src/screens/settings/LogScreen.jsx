import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/ActionButton.jsx';
import { Label } from '../../components/Label.jsx';
import { List } from '../../components/List.jsx';
import { Readable } from '../../components/Readable.jsx';
import { Remark } from '../../components/Remark.jsx';
import { LOG_LINES_KEPT } from '../../radio/log.js';
import { when } from '../format.js';
import { Page } from '../shell/Page.jsx';
import { useRadio, useWatch } from '../useRadio.js';

const NOT_COPIED = {
  title: 'Log not copied',
  text: 'Allow the clipboard, then try again.',
  mood: 'bad'
};

const asText = ({ at, text }) => `${new Date(at).toISOString()} ${text}`;

const renderLine = ({ item }) => (
  <Readable style={styles.line}>
    <Label size="caption" colour="quiet">
      {when(item.at, 'second')}
    </Label>
    <Label size="note">{item.text}</Label>
  </Readable>
);

export const LogScreen = () => {
  const { clipboard, notify } = useRadio();
  const lines = useWatch('log', log => log.lines);

  const copy = () =>
    clipboard.write(lines.map(asText).join('\n')).then(
      () => notify({ title: 'Log copied', mood: 'good' }),
      () => notify(NOT_COPIED)
    );

  return (
    <Page
      title="Connection log"
      top={<ActionButton kind="link" title="Copy" onPress={copy} />}
    >
      <List
        data={[...lines].reverse()}
        renderItem={renderLine}
        ListHeaderComponent={
          <Remark
            text={`The last ${LOG_LINES_KEPT} lines, newest first. It names hosts, but holds no password.`}
          />
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({ line: { marginTop: 10, gap: 1 } });
