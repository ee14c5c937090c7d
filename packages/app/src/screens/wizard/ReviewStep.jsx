import { isLive } from '@fullquiet/engine';
import { View } from 'react-native';

import { ConnectionCheck } from './ConnectionCheck.jsx';
import { Control } from '../../components/Control.jsx';
import { Glyph } from '../../components/Glyph.jsx';
import { Label } from '../../components/Label.jsx';
import { Remark } from '../../components/Remark.jsx';
import { themed } from '../../components/theme.js';
import { decibels, joined } from '../format.js';
import { useWatch } from '../useRadio.js';

const answerTo = (step, { draft, textOf }) => {
  if (step.name === 'password')
    return draft.password ? '••••••••' : 'Unchanged';
  if (step.name === 'audio') {
    return joined(
      `TX ${decibels(draft.txGain)}`,
      `RX ${decibels(draft.rxGain)}`,
      draft.protocol === 'iax2' && draft.codec === 'gsm' && 'Data saver'
    );
  }
  const text = textOf(step);
  return (
    step.options?.find(({ value }) => value === text).title ?? (text || 'None')
  );
};

export const ReviewStep = ({ wizard, notes = [] }) => {
  const styles = useStyles();
  const live = useWatch(
    'call',
    call => call.accountId === wizard.draft.id && isLive(call.callState)
  );

  return (
    <>
      {notes.map(note => (
        <Remark key={note} text={note} />
      ))}
      {live && (
        <Remark text="Gains apply as you save; the rest at the next Connect." />
      )}
      <View>
        {wizard.steps.slice(0, -1).map(step => (
          <Control
            key={step.name}
            testID={`review-${step.name}`}
            accessibilityHint="Change"
            onPress={() => wizard.goTo(step.name)}
            style={styles.line}
          >
            <View style={styles.words}>
              <Label size="note" colour="quiet">
                {step.label}
              </Label>
              <Label strong size="note" style={styles.answer}>
                {answerTo(step, wizard)}
              </Label>
            </View>
            <Glyph name="chevron-right" size={16} colour="quiet" />
          </Control>
        ))}
      </View>
      <ConnectionCheck wizard={wizard} />
      <Remark text="Tap a line to change it." />
    </>
  );
};

const useStyles = themed(({ colours, target }) => ({
  line: {
    minHeight: target,
    padding: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderBottomWidth: 1,
    borderBottomColor: colours.line
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12
  },
  answer: { maxWidth: '100%' }
}));
