import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Glyph } from '../../components/Glyph.jsx';
import { HoldControl } from '../../components/HoldControl.jsx';
import { Label } from '../../components/Label.jsx';
import { ProgressRing } from '../../components/ProgressRing.jsx';
import { themed, useTheme } from '../../components/theme.js';
import { useStrayTap } from '../../components/useStrayTap.js';
import { clock } from '../format.js';
import { useCall, useMeter, useRadio, useSetting } from '../useRadio.js';

const LARGEST = 250;
const RING_GAP = 26;
const TIMER_ROOM = 52;

const faceOf = ({ callState, tx, sendingTones }, mode) => {
  if (tx) return { title: 'Transmitting', fill: 'danger', ink: 'onFill' };
  if (sendingTones)
    return { title: 'Sending digits', fill: 'danger', ink: 'onFill' };
  if (callState !== 'connected')
    return { title: 'Not connected', fill: 'surface', ink: 'quiet' };
  return {
    title: mode === 'toggle' ? 'Tap to talk' : 'Hold to talk',
    fill: 'primary',
    ink: 'onFill'
  };
};

const TxClock = ({ ink }) => {
  const limit = useSetting('pttTimeoutSec');
  const seconds = useMeter('txSeconds');
  const tx = useCall(call => call.tx);
  return (
    <Label
      colour={ink ?? 'quiet'}
      maxFontSizeMultiplier={1.3}
      testID="tx-clock"
    >
      <Label
        strong
        colour={ink ?? (tx ? 'alarm' : 'text')}
        maxFontSizeMultiplier={1.3}
      >
        {clock(seconds)}
      </Label>
      {limit ? ` of ${clock(limit)}` : ' · no limit'}
    </Label>
  );
};

const TxRing = ({ size }) => {
  const limit = useSetting('pttTimeoutSec');
  const seconds = useMeter('txSeconds');
  return (
    <ProgressRing
      size={size}
      fraction={limit && Math.min(1, seconds / limit)}
    />
  );
};

export const PttButton = () => {
  const { ptt } = useRadio();
  const { colours, compact, wide } = useTheme();
  const styles = useStyles();
  const mode = useSetting('pttMode');
  const { onAir, latched, title, fill, ink } = useCall(call => ({
    onAir: call.tx || call.sendingTones,
    latched: call.txLatched,
    ...faceOf(call, mode)
  }));
  const [size, setSize] = useState(LARGEST);
  const isStray = useStrayTap();

  // A second finger can open another screen over a held button.
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront) ptt.up('screen');
  }, [ptt, inFront]);

  const fit = ({ nativeEvent: { layout } }) =>
    layout.width &&
    setSize(Math.min(LARGEST, layout.width - 16, layout.height - TIMER_ROOM));

  const across = size - RING_GAP;
  const shape = compact
    ? styles.block
    : { width: across, height: across, borderRadius: across / 2 };

  // Its name never changes: a screen reader would speak the change on the air.
  const button = (
    <HoldControl
      role="switch"
      label="Push to talk"
      aria-checked={onAir}
      testID="ptt"
      onDown={event => (onAir || !isStray(event)) && ptt.down('screen')}
      onUp={() => ptt.up('screen')}
      onActivate={() => (onAir ? ptt.stop() : ptt.latch('screen'))}
      style={[shape, { backgroundColor: colours[fill] }]}
    >
      <View aria-hidden style={styles.face}>
        {!(compact && wide) && (
          <Glyph
            name="mic"
            size={compact ? 30 : Math.round(across / 4)}
            colour={ink}
          />
        )}
        <Label
          strong
          centred
          size={across < 180 ? 'body' : 'title'}
          colour={ink}
          maxFontSizeMultiplier={1.15}
        >
          {title}
        </Label>
        {latched && !compact && (
          <Label size="caption" colour={ink} maxFontSizeMultiplier={1.3}>
            Tap to stop
          </Label>
        )}
        {compact && <TxClock ink={ink} />}
      </View>
    </HoldControl>
  );
  if (compact) return button;

  return (
    <View style={styles.stage} onLayout={fit}>
      <View style={[styles.centre, { width: size, height: size }]}>
        <TxRing size={size} />
        {button}
      </View>
      <TxClock />
    </View>
  );
};

const useStyles = themed(({ gutter, compact, wide }) => ({
  stage: {
    flex: 1,
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12
  },
  centre: { alignItems: 'center', justifyContent: 'center' },
  face: { alignItems: 'center', gap: compact ? 2 : 6 },
  block: {
    flex: 1,
    minHeight: wide ? 52 : 84,
    marginHorizontal: gutter,
    marginBottom: 6,
    marginTop: 2,
    borderRadius: 10
  }
}));
