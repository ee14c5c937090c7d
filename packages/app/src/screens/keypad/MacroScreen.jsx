import { checkField } from '@fullquiet/engine';
import mapValues from 'lodash/mapValues.js';
import { useState } from 'react';

import { ActionButton } from '../../components/ActionButton.jsx';
import { Field } from '../../components/Field.jsx';
import { Remark } from '../../components/Remark.jsx';
import { Scroller } from '../../components/Scroller.jsx';
import { Page } from '../shell/Page.jsx';
import { useDiscardGuard } from '../useDiscardGuard.js';
import { useRadio } from '../useRadio.js';

const FIELDS = {
  label: {
    label: 'Label',
    hint: 'Shown on its button. Up to 20 characters.',
    autoFocus: true,
    autoCapitalize: 'sentences'
  },
  digits: {
    label: 'Digits',
    hint: '0–9, *, # and A–D. Spaces are not sent.',
    autoCapitalize: 'characters'
  }
};

export const MacroScreen = ({ navigation, route }) => {
  const { macros } = useRadio();
  const { id, ...saved } = route.params?.macro ?? { label: '', digits: '' };
  const [typed, setTyped] = useState(null);
  const [attempt, setAttempt] = useState(null);
  const markSaved = useDiscardGuard(typed !== null);
  const texts = typed ?? saved;
  const results = mapValues(FIELDS, (_, name) => checkField(name, texts[name]));

  const save = async () => {
    if (Object.values(results).some(({ error }) => error))
      return setAttempt({});
    setAttempt({ busy: true });
    const { error } = await macros.save({ id, ...mapValues(results, 'value') });
    if (error) return setAttempt({ error });
    markSaved();
    navigation.goBack();
  };

  return (
    <Page title={id ? 'Edit macro' : 'New macro'}>
      <Scroller
        spaced
        footer={
          <ActionButton title="Save" disabled={attempt?.busy} onPress={save} />
        }
      >
        {Object.entries(FIELDS).map(([name, field]) => (
          <Field
            key={name}
            {...field}
            testID={`field-${name}`}
            value={texts[name]}
            error={attempt && results[name].error}
            onChangeText={text => setTyped({ ...texts, [name]: text })}
            onSubmitEditing={name === 'digits' ? save : undefined}
          />
        ))}
        <Remark kind="error" text={attempt?.error} />
      </Scroller>
    </Page>
  );
};
