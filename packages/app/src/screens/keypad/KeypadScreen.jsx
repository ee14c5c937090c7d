import { ScrollView, View } from 'react-native';

import { MacroMenuButton, MacroStrip } from './MacroStrip.jsx';
import { useKeypad } from './useKeypad.js';
import { KeyGrid } from '../../components/KeyGrid.jsx';
import { Label } from '../../components/Label.jsx';
import { Remark } from '../../components/Remark.jsx';
import { RoundButton } from '../../components/RoundButton.jsx';
import { ToggleRow } from '../../components/ToggleRow.jsx';
import { themed, useTheme } from '../../components/theme.js';
import { PttBar } from '../shell/PttBar.jsx';
import { useCall } from '../useRadio.js';

const Display = ({ keypad: { digits, composing, erase, send } }) => {
  const styles = useStyles();
  const hint = composing ? 'Type, then send' : 'Keys send at once';
  return (
    <View style={styles.line}>
      <Label
        size={digits && digits.length <= 10 ? 'key' : 'note'}
        colour={digits ? 'text' : 'quiet'}
        maxFontSizeMultiplier={1.3}
        testID="digits"
        style={styles.digits}
      >
        {digits || hint}
      </Label>
      <RoundButton
        icon="delete"
        fill={null}
        label={composing ? 'Delete last digit' : 'Clear'}
        disabled={!digits}
        onPress={erase}
      />
      {composing && (
        <RoundButton
          icon="send"
          fill="primary"
          label="Send digits"
          disabled={!digits}
          onPress={send}
        />
      )}
    </View>
  );
};

export const KeypadScreen = ({ account }) => {
  const { layout } = useTheme();
  const styles = useStyles();
  const keypad = useKeypad(account);
  const connected = useCall(call => call.callState === 'connected');
  const remoteNode = useCall(call => call.remoteNode);

  const entry = (
    <>
      <Display keypad={keypad} />
      <Remark
        kind="warning"
        text={
          connected && remoteNode && `Digits go to node ${remoteNode} until #.`
        }
      />
      {layout !== 'compact' && !keypad.mustCompose && (
        <ToggleRow
          bare
          title="Compose, then send"
          value={keypad.composing}
          onChange={keypad.setComposing}
        />
      )}
    </>
  );

  const keys = (
    <View style={styles.keys}>
      <KeyGrid onKey={keypad.press} />
    </View>
  );

  const macros =
    layout === 'compact' ? (
      <View style={styles.line}>
        <MacroMenuButton keypad={keypad} style={styles.half} />
        {connected && <PttBar brief style={styles.half} />}
      </View>
    ) : (
      <MacroStrip />
    );

  return layout === 'landscape' ? (
    <View style={styles.columns}>
      <ScrollView style={styles.half} contentContainerStyle={styles.content}>
        {entry}
        {macros}
      </ScrollView>
      <View style={styles.half}>{keys}</View>
    </View>
  ) : (
    <ScrollView contentContainerStyle={styles.content}>
      {entry}
      {keys}
      {macros}
    </ScrollView>
  );
};

const useStyles = themed(({ gutter, gap, wide }) => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: gutter,
    paddingVertical: wide ? 0 : 4
  },
  columns: { flex: 1, flexDirection: 'row' },
  half: { flex: 1 },
  keys: { flexGrow: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap },
  digits: { flex: 1 }
}));
