import { StyleSheet, View } from 'react-native';

import { Label } from '../../components/Label.jsx';
import { Readable } from '../../components/Readable.jsx';
import { FaultBanner } from '../shell/FaultBanner.jsx';
import { useCall, useWatch } from '../useRadio.js';

const CODECS = { ulaw: 'µ-law', gsm: 'GSM (data saver)' };

export const LinkHealth = ({ account }) => {
  const { callState, codec, regState, regFault } = useCall();
  const meters = useWatch('meters');
  if (callState !== 'connected')
    return <Label size="note">Connect to measure the link.</Label>;

  const figures = {
    'Round trip': meters.rttMs === null ? 'Not measured' : `${meters.rttMs} ms`,
    Loss: `${meters.lossPct}%`,
    Jitter: `${meters.jitterMs} ms`,
    'Missed keep-alives': meters.missedKeepAlives,
    'Buffer delay': `${meters.bufferMs} ms`,
    Codec: account.protocol === 'usrp' ? 'Uncompressed' : CODECS[codec]
  };

  return (
    <>
      <Readable style={styles.table}>
        {Object.entries(figures).map(([name, value]) => (
          <View key={name} style={styles.line}>
            <Label size="note" colour="quiet">
              {name}
            </Label>
            <Label size="note" strong>
              {value}
            </Label>
          </View>
        ))}
      </Readable>
      {regState === 'failed' && <FaultBanner fault={regFault} />}
    </>
  );
};

const styles = StyleSheet.create({
  table: { padding: 3, gap: 8 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8
  }
});
