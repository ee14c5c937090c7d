import { wireCallsign } from '@fullquiet/engine';

import { ActionButton } from '../../components/ActionButton.jsx';
import { Field } from '../../components/Field.jsx';
import { Remark } from '../../components/Remark.jsx';

const preview = ({ step, draft, result: { value, also } }, text) => {
  if (value === undefined || step.name === 'password') return null;
  if (step.name === 'callerId') {
    const seen = wireCallsign({ ...draft, callerId: value });
    return seen && `Others will see ${seen}.`;
  }
  if (String(value) === text.trim()) return null;
  return `Will be saved as ${value}${also?.port ? `, port ${also.port}` : ''}.`;
};

export const TextStep = ({ wizard }) => {
  const { step, result, error } = wizard;
  const text = wizard.textOf(step);
  const type = value => wizard.change({ [step.name]: value });
  const isKept = step.name === 'password' && wizard.keepsPassword;

  return (
    <>
      <Field
        autoFocus
        label={step.label}
        hint={step.hint}
        error={error}
        warning={result.warning}
        placeholder={isKept ? 'Unchanged' : undefined}
        testID={`field-${step.name}`}
        value={text}
        onChangeText={type}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={wizard.next}
        {...step.input}
      />
      {Boolean(error && result.suggestion) && (
        <ActionButton
          kind="outline"
          title={`Use ${result.suggestion}`}
          onPress={() => type(result.suggestion)}
        />
      )}
      <Remark text={preview(wizard, text)} />
    </>
  );
};
