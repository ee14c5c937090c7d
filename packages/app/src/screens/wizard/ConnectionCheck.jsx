import { connectionSteps } from '@fullquiet/engine';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.jsx';
import { Glyph } from '../../components/Glyph.jsx';
import { Label } from '../../components/Label.jsx';
import { useOverlays } from '../../components/Overlays.jsx';
import { Remark } from '../../components/Remark.jsx';
import { FaultBanner } from '../shell/FaultBanner.jsx';
import { useRadio, useWatch } from '../useRadio.js';

const STEP_NAMES = {
  iax2: {
    found: 'Name found',
    answered: 'Node answers',
    accepted: 'Login accepted',
    known: 'Node number known'
  },
  usrp: { found: 'Name found, receive port open', answered: 'Bridge answers' }
};

const MARKS = {
  passed: { name: 'check-circle', colour: 'link' },
  failed: { name: 'x-circle', colour: 'alarm' },
  trying: { name: 'loader', colour: 'text' },
  'not tried': { name: 'circle', colour: 'quiet' }
};

const stateOf = (place, { passed, fault }) => {
  if (place === passed) return fault ? 'failed' : 'trying';
  return place < passed ? 'passed' : 'not tried';
};

const verdictOn = ({ usrpPeer }) =>
  usrpPeer === 'plain'
    ? 'That is all a test can tell: plain USRP never answers. Connect and listen.'
    : 'All good. Nothing was transmitted.';

const Progress = ({ account, wizard }) => {
  const { connectionCheck } = useRadio();
  const { close } = useOverlays();
  const check = useWatch('checks', checks => checks.connection) ?? {
    passed: 0
  };
  const culprit = wizard.steps.find(step => step.name === check.fault?.field);

  useEffect(() => {
    connectionCheck.start(account);
    return connectionCheck.cancel;
  }, [connectionCheck, account]);

  const fix = culprit && {
    title: `Change ${culprit.label.toLowerCase()}`,
    onPress: () => {
      close();
      wizard.goTo(culprit.name);
    }
  };

  return (
    <View style={styles.steps}>
      {connectionSteps(account).map((step, place) => {
        const name = STEP_NAMES[account.protocol][step];
        const state = stateOf(place, check);
        return (
          <View
            key={step}
            accessible
            role="img"
            aria-label={`${name}: ${state}`}
            style={styles.step}
          >
            <Glyph {...MARKS[state]} />
            <Label size="note" style={styles.name}>
              {name}
            </Label>
          </View>
        );
      })}
      {check.fault && <FaultBanner grave fault={check.fault} action={fix} />}
      {check.done && !check.fault && (
        <Remark kind="done" text={verdictOn(account)} />
      )}
    </View>
  );
};

export const ConnectionCheck = ({ wizard }) => {
  const { ask } = useOverlays();
  const title = 'Test connection';
  const run = () =>
    ask({
      title,
      cancel: 'Close',
      body: <Progress account={wizard.toAccount()} wizard={wizard} />
    });
  return (
    <ActionButton kind="outline" icon="activity" title={title} onPress={run} />
  );
};

const styles = StyleSheet.create({
  steps: { gap: 10 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 }
});
