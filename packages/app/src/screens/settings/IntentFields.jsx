import { checkField } from '@fullquiet/engine';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/Field.jsx';
import { hasIntentPair } from '../../radio/intents.js';
import { useRadio, useSetting, useWatch } from '../useRadio.js';

const IntentField = ({ name, ...field }) => {
  const { changeSettings } = useRadio();
  const [text, setText] = useState(useSetting(name));

  const type = typed => {
    setText(typed);
    changeSettings({ [name]: checkField('intentAction', typed).value ?? '' });
  };

  return (
    <Field
      {...field}
      inputMode="url"
      testID={`field-${name}`}
      value={text}
      error={checkField('intentAction', text).error}
      onChangeText={type}
    />
  );
};

export const IntentFields = () => {
  const isHalfPair = useWatch(
    'settings',
    all => Boolean(all.intentDown || all.intentUp) && !hasIntentPair(all)
  );
  return (
    <View style={styles.fields}>
      <IntentField
        name="intentAction"
        label="Intent action"
        hint="One action, with an extra “ptt” that is true or false."
      />
      <IntentField
        name="intentDown"
        label="Down action"
        hint="Or a pair: the action sent as the key goes down…"
      />
      <IntentField
        name="intentUp"
        label="Up action"
        hint="…and the one sent as it comes up."
        warning={isHalfPair && 'A pair works only with two different actions.'}
      />
    </View>
  );
};

const styles = StyleSheet.create({ fields: { paddingTop: 16, gap: 16 } });
