import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.jsx';
import { Dropdown } from '../../components/Dropdown.jsx';
import { Glyph } from '../../components/Glyph.jsx';
import { Label } from '../../components/Label.jsx';
import { Remark } from '../../components/Remark.jsx';
import { Row } from '../../components/Row.jsx';

export const ProtocolStep = ({ wizard: { step, draft, change } }) => {
  const navigation = useNavigation();

  // One protocol's port is no use to the other.
  const choose = protocol =>
    protocol === draft.protocol || change({ protocol, port: undefined });

  return (
    <>
      <View style={styles.group}>
        <Label strong size="caption">
          {step.label}
        </Label>
        <Dropdown
          label={step.label}
          testID="protocol"
          options={step.options}
          value={draft.protocol}
          onChange={choose}
        />
        <Label size="note" colour="quiet">
          {step.hint}
        </Label>
      </View>
      {!draft.id && (
        <ActionButton
          kind="outline"
          icon="clipboard"
          title="Paste settings"
          onPress={() => navigation.replace('Paste')}
        />
      )}
    </>
  );
};

export const PeerStep = ({ wizard: { step, draft, change, error } }) => (
  <View style={styles.group}>
    <View role="radiogroup" aria-label={step.label}>
      {step.options.map(({ value, ...words }) => {
        const chosen = value === draft.usrpPeer;
        return (
          <Row
            key={value}
            {...words}
            role="radio"
            aria-checked={chosen}
            mark={
              <Glyph
                name={chosen ? 'check-circle' : 'circle'}
                colour={chosen ? 'link' : 'quiet'}
              />
            }
            onPress={() => change({ usrpPeer: value })}
          />
        );
      })}
    </View>
    <Remark kind="error" text={error} />
    <Label size="note" colour="quiet">
      {step.hint}
    </Label>
  </View>
);

const styles = StyleSheet.create({ group: { gap: 8 } });
