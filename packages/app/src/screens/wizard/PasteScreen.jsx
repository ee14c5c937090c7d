import { readSetup } from '@fullquiet/engine';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '../../components/ButtonRow.jsx';
import { Field } from '../../components/Field.jsx';
import { Label } from '../../components/Label.jsx';
import { LinkRow } from '../../components/LinkRow.jsx';
import { Remark } from '../../components/Remark.jsx';
import { Scroller } from '../../components/Scroller.jsx';
import { joined } from '../format.js';
import { Page } from '../shell/Page.jsx';
import { useDiscardGuard } from '../useDiscardGuard.js';
import { useRadio } from '../useRadio.js';

const NOTHING_READ = { candidates: [], notes: [] };
const CLIPBOARD_REFUSED = {
  ...NOTHING_READ,
  error: 'The clipboard could not be read. Paste into the box instead.'
};

const describe = ({
  protocol,
  name,
  username,
  host,
  port,
  nodeNumber,
  usrpRxPort
}) => ({
  title:
    name ??
    username ??
    host ??
    (nodeNumber ? `Node ${nodeNumber}` : `Port ${port}`),
  detail: joined(
    protocol.toUpperCase(),
    host,
    port && `port ${port}`,
    usrpRxPort && `receive port ${usrpRxPort}`,
    nodeNumber && `node ${nodeNumber}`
  )
});

export const PasteScreen = ({ navigation }) => {
  const { clipboard } = useRadio();
  const [text, setText] = useState('');
  const [{ candidates, notes, error }, setFound] = useState(NOTHING_READ);

  const review = pasted => navigation.navigate('Wizard', { pasted });

  const read = given => {
    const found = readSetup(given);
    if (found.candidates.length !== 1) return setFound(found);
    const [only] = found.candidates;
    review({ ...only, notes: [...only.notes, ...found.notes] });
  };

  const type = typed => {
    setText(typed);
    setFound(NOTHING_READ);
  };

  const fromClipboard = () =>
    clipboard.read().then(read, () => setFound(CLIPBOARD_REFUSED));

  // From the choice of accounts, Back returns to the text. Once the wizard is in
  // front, it is the one to ask.
  const inFront = useIsFocused();
  const isChoosing = candidates.length > 1;
  useDiscardGuard(inFront && Boolean(text), () => {
    const isStepBack = inFront && isChoosing;
    if (isStepBack) setFound(NOTHING_READ);
    return isStepBack;
  });

  const remarks = notes.map(note => <Remark key={note} text={note} />);

  if (isChoosing) {
    return (
      <Page title="Paste settings">
        <Scroller spaced>
          <Label strong role="heading" size="title">
            Which one is yours?
          </Label>
          <View>
            {candidates.map((candidate, place) => (
              <LinkRow
                key={place}
                {...describe(candidate.account)}
                onPress={() => review(candidate)}
              />
            ))}
          </View>
          {remarks}
        </Scroller>
      </Page>
    );
  }

  const button = text
    ? { title: 'Continue', onPress: () => read(text) }
    : {
        title: 'Paste from clipboard',
        icon: 'clipboard',
        onPress: fromClipboard
      };

  return (
    <Page title="Paste settings">
      <Scroller spaced footer={<ButtonRow buttons={[button]} />}>
        <Field
          multiline
          label="Settings"
          hint="An e-mail from the node’s owner, an iax: link, or part of iax.conf, rpt.conf, Analog_Bridge.ini or pyUC.ini. You check everything before it is saved."
          error={error}
          testID="field-paste"
          value={text}
          onChangeText={type}
        />
        {remarks}
      </Scroller>
    </Page>
  );
};
