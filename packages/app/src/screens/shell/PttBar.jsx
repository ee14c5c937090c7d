import { useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph } from '../../components/Glyph.jsx';
import { HoldControl } from '../../components/HoldControl.jsx';
import { Label } from '../../components/Label.jsx';
import { RADIUS, themed } from '../../components/theme.js';
import { joined } from '../format.js';
import { useCallAccount, useRadio, useWatch } from '../useRadio.js';

// It sits near other controls, so a brush or a stray tap must not key.
const HOLD_MS = 150;

const WORDS = {
  ready: ['Hold', 'Hold to talk'],
  digits: ['Digits', 'Sending digits'],
  keyed: ['On air', 'Transmitting']
};

/** The slim PTT of every screen but Talk. `brief` leaves out the account. */
export const PttBar = ({ brief, style }) => {
  const { ptt } = useRadio();
  const styles = useStyles();
  const { tx, sendingTones } = useWatch('call', ({ tx, sendingTones }) => ({
    tx,
    sendingTones
  }));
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

  const [short, long] =
    WORDS[(tx && 'keyed') || (sendingTones && 'digits') || 'ready'];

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
      style={[styles.bar, (tx || sendingTones) && styles.keyed, style]}
      faceStyle={styles.face}
    >
      <Glyph name="mic" size={17} colour="onFill" />
      <Label
        strong
        size="note"
        colour="onFill"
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

const useStyles = themed(({ colours, target, compact, gutter, gap }) => ({
  bar: {
    minHeight: target,
    borderRadius: compact ? RADIUS : target / 2,
    backgroundColor: colours.primary
  },
  keyed: { backgroundColor: colours.danger },
  face: { flexDirection: 'row', gap: 8, paddingHorizontal: gutter },
  words: { flexShrink: 1 },
  floating: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    paddingTop: gap
  }
}));
