import { useState } from 'react';
import { View } from 'react-native';

import { Field } from '../../components/Field.jsx';
import { Label } from '../../components/Label.jsx';
import { RoundButton } from '../../components/RoundButton.jsx';
import { themed } from '../../components/theme.js';
import { useRadio, useWatch } from '../useRadio.js';

export const Composer = ({ accountId }) => {
  const { messages } = useRadio();
  const styles = useStyles();
  const draft = useWatch('outbox', outbox => outbox.drafts[accountId] ?? '');
  const [error, setError] = useState(null);

  const type = text => {
    setError(null);
    messages.keepDraft(accountId, text);
  };

  const send = () => {
    const result = messages.send(draft);
    if (result.error) setError(result.error);
    else type('');
  };

  return (
    <View style={styles.composer}>
      <Field
        bare
        label="Message"
        placeholder="Message"
        testID="field-message"
        autoCapitalize="sentences"
        enterKeyHint="send"
        submitBehavior="submit"
        error={error}
        value={draft}
        onChangeText={type}
        onSubmitEditing={send}
        beside={
          <RoundButton
            icon="send"
            colour="link"
            label="Send message"
            onPress={send}
          />
        }
      />
      <Label size="caption" colour="quiet" maxFontSizeMultiplier={1.15}>
        All linked stations can read it.
      </Label>
    </View>
  );
};

const useStyles = themed(({ gutter, compact }) => ({
  composer: {
    paddingHorizontal: gutter,
    paddingVertical: compact ? 1 : 6,
    gap: compact ? 1 : 4
  }
}));
