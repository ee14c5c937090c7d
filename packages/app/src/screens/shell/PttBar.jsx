import { useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph } from '../../components/Glyph.jsx';
import { HoldControl } from '../../components/HoldControl.jsx';
import { Label } from '../../components/Label.jsx';
import { RADIUS, themed, useTheme } from '../../components/theme.js';
import { callLabel } from '../../radio/wording.js';
import { joined } from '../format.js';
import { useCallAccount, useRadio, useWatch } from '../useRadio.js';

// It sits near other controls, so a brush or a stray tap must not key.
const HOLD_MS = 150;

// Its fill, and its words in short and in full.
const faceOf = call => {
  if (call.tx) return ['danger', 'On air', 'Transmitting'];
  if (call.sendingTones) return ['danger', 'Digits', 'Sending digits'];
  if (call.callState !== 'connected') return ['surface', callLabel(call)];
  return ['primary', 'Hold', 'Hold to talk'];
};

/** The slim PTT of every screen but Talk. `brief` leaves out the account. */
export const PttBar = ({ brief, style }) => {
  const { ptt } = useRadio();
  const styles = useStyles();
  const { colours } = useTheme();
  const [tx, sendingTones] = useWatch('call', call => [
    call.tx,
    call.sendingTones
  ]);
  const [fill, short, long = short] = useWatch('call', faceOf);
  const ink = fill === 'surface' ? 'quiet' : 'onFill';
  const account = useCallAccount();
  const timer = useRef(null);

  const onDown = () => {
    if (tx || sendingTones) ptt.stop();
    else timer.current = setTimeout(() => ptt.down('bar'), HOLD_MS);
  };

  const onUp = () => {
    clearTimeout(timer.current);
    ptt.up('bar');
  };

  return (
    <HoldControl
      accessibilityHint="A tap stops a transmission"
      testID="ptt-bar"
      // On Android, whatever is accessible is also a stop for the D-pad.
      accessible={tx}
      focusable={tx}
      tabIndex={tx ? 0 : -1}
      onDown={onDown}
      onUp={onUp}
      onActivate={ptt.stop}
      style={[styles.bar, { backgroundColor: colours[fill] }, style]}
      faceStyle={styles.face}
    >
      <Glyph name="mic" size={17} colour={ink} />
      <Label
        strong
        size="note"
        colour={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.words}
      >
        {brief ? short : joined(long, account?.name)}
      </Label>
    </HoldControl>
  );
};

/** The same bar over whatever hides the screen, for as long as we transmit. */
export const OnAirBar = () => {
  const tx = useWatch('call', call => call.tx);
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    tx && (
      <View style={[styles.floating, { top }]}>
        <PttBar />
      </View>
    )
  );
};

const useStyles = themed(({ target, compact, gutter, gap }) => ({
  bar: {
    minHeight: target,
    borderRadius: compact ? RADIUS : target / 2
  },
  face: { flexDirection: 'row', gap: 8, paddingHorizontal: gutter },
  words: { flexShrink: 1 },
  floating: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    paddingTop: gap
  }
}));
