import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { IntentFields } from './IntentFields.jsx';
import { ActionButton } from '../../components/ActionButton.jsx';
import { ChoiceRow } from '../../components/ChoiceRow.jsx';
import { Heading } from '../../components/Heading.jsx';
import { Label } from '../../components/Label.jsx';
import { LinkRow } from '../../components/LinkRow.jsx';
import { Row } from '../../components/Row.jsx';
import { Scroller } from '../../components/Scroller.jsx';
import { useAnnouncement } from '../../components/announcements.js';
import { RADIUS, themed } from '../../components/theme.js';
import { INTENT_PRESETS } from '../../radio/intents.js';
import { keyName } from '../../radio/keyCodes.js';
import { Page } from '../shell/Page.jsx';
import { useRadio, useSetting, useWatch } from '../useRadio.js';

const PRESETS = [
  { value: 'none', title: 'None' },
  ...Object.entries(INTENT_PRESETS).map(([value, { label }]) => ({
    value,
    title: label
  }))
];

const DIRECTIONS = { true: 'down', false: 'up', undefined: 'unclear, ignored' };

const TestView = () => {
  const styles = useStyles();
  const [latest, ...earlier] = useWatch(
    'hardware',
    hardware => hardware.presses
  ).map(({ label, down }) => `${label}: ${DIRECTIONS[down]}`);
  useAnnouncement(latest);
  return (
    <View style={styles.test} testID="presses">
      <Label strong size="note" maxFontSizeMultiplier={1.3}>
        {latest ?? 'Press your PTT to test it'}
      </Label>
      <Label
        size="caption"
        colour="quiet"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {earlier.length
          ? `Before: ${earlier.join(', ')}`
          : 'It does not transmit from here.'}
      </Label>
    </View>
  );
};

// Not in a dialog: Android hands a dialog's key presses to nobody else.
const KeyRow = () => {
  const { hardware, changeSettings } = useRadio();
  const code = useSetting('hwKeyCode');
  const [capturing, setCapturing] = useState(false);
  const title = code === null ? 'Choose a key' : keyName(code);

  useEffect(() => {
    if (!capturing) return;
    return hardware.captureKey(hwKeyCode => {
      changeSettings({ hwKeyCode });
      setCapturing(false);
    });
  }, [capturing, hardware, changeSettings]);

  return (
    <Row
      testID="hardware-key"
      title={capturing ? 'Press the key now' : title}
      colour={capturing ? 'link' : 'text'}
      detail={capturing ? 'Tap again to cancel' : 'Tap, then press the key'}
      onPress={() => setCapturing(!capturing)}
    >
      {code !== null && (
        <ActionButton
          kind="link"
          title="Clear"
          onPress={() => changeSettings({ hwKeyCode: null })}
        />
      )}
    </Row>
  );
};

export const HardwareScreen = () => {
  const { hardware, changeSettings, openSettings } = useRadio();
  const keyServiceOn = useWatch('hardware', state => state.keyServiceOn);
  const preset = useSetting('intentPreset');
  useFocusEffect(hardware.test);

  return (
    <Page title="Hardware PTT">
      <TestView />
      <Scroller>
        <Heading title="Key" />
        <KeyRow />
        <LinkRow
          title="Use the key when locked"
          detail={
            keyServiceOn ? 'On' : 'Off. Turn on Fullquiet under Accessibility.'
          }
          onPress={() => openSettings('accessibility')}
        />
        <Heading title="Broadcast" />
        <ChoiceRow
          dropdown
          stacked
          title="Handset"
          detail="Once a broadcast is set, any app on this phone could send it."
          testID="intentPreset"
          options={PRESETS}
          value={preset in INTENT_PRESETS ? preset : 'none'}
          onChange={value =>
            changeSettings({ intentPreset: value === 'none' ? null : value })
          }
        />
        <IntentFields />
      </Scroller>
    </Page>
  );
};

const useStyles = themed(({ colours, gutter, gap }) => ({
  test: {
    marginHorizontal: gutter,
    padding: gap,
    borderRadius: RADIUS,
    gap: 2,
    backgroundColor: colours.surface
  }
}));
