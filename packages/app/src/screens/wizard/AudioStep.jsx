import { View } from 'react-native';

import { MicCheck } from './MicCheck.jsx';
import { SliderRow } from '../../components/SliderRow.jsx';
import { ToggleRow } from '../../components/ToggleRow.jsx';
import { decibels } from '../format.js';

const GAINS = [
  {
    name: 'txGain',
    title: 'Transmit gain',
    detail: 'Raise it if others say you are quiet.'
  },
  {
    name: 'rxGain',
    title: 'Receive gain',
    detail: 'Raise it if others sound quiet.'
  }
];

export const AudioStep = ({ wizard: { draft, change } }) => (
  <>
    <View>
      {GAINS.map(({ name, ...words }) => (
        <SliderRow
          key={name}
          {...words}
          testID={name}
          min={-20}
          max={20}
          step={1}
          format={decibels}
          value={draft[name]}
          onChange={value => change({ [name]: value })}
        />
      ))}
      {draft.protocol === 'iax2' && (
        <ToggleRow
          title="Data saver"
          detail="12 MB per hour of talk each way, instead of 35 MB. Sounds rougher."
          value={draft.codec === 'gsm'}
          onChange={on => change({ codec: on ? 'gsm' : 'ulaw' })}
        />
      )}
    </View>
    <MicCheck gains={draft} />
  </>
);
