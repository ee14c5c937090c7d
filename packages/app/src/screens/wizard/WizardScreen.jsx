import { useState } from 'react';
import { View } from 'react-native';

import { AudioStep } from './AudioStep.jsx';
import { PeerStep, ProtocolStep } from './ChoiceSteps.jsx';
import { ReviewStep } from './ReviewStep.jsx';
import { TextStep } from './TextStep.jsx';
import { useWizard } from './useWizard.js';
import { ButtonRow } from '../../components/ButtonRow.jsx';
import { Label } from '../../components/Label.jsx';
import { ProgressBar } from '../../components/ProgressBar.jsx';
import { Remark } from '../../components/Remark.jsx';
import { Scroller } from '../../components/Scroller.jsx';
import { useAnnouncement } from '../../components/announcements.js';
import { useTheme } from '../../components/theme.js';
import { Page } from '../shell/Page.jsx';
import { useDiscardGuard } from '../useDiscardGuard.js';
import { useRadio } from '../useRadio.js';

const BODIES = {
  protocol: ProtocolStep,
  usrpPeer: PeerStep,
  audio: AudioStep,
  review: ReviewStep
};

export const WizardScreen = ({ navigation, route }) => {
  const {
    accountId,
    step: firstStep,
    askPassword,
    pasted
  } = route.params ?? {};
  const { accounts } = useRadio();
  const { gutter, layout, compact } = useTheme();
  const [edited] = useState(() => accounts.find(accountId));
  const [saving, setSaving] = useState({});
  const wizard = useWizard({
    start: edited ?? pasted?.account,
    firstStep,
    keepsPassword: edited?.protocol === 'iax2' && !askPassword
  });
  const { step, steps, place } = wizard;
  const Body = BODIES[step.name] ?? TextStep;
  useAnnouncement(step.question);

  // The phone's Back key goes one question back; the title bar's arrow leaves.
  const markSaved = useDiscardGuard(wizard.isChanged, ({ type }) => {
    const isStepBack = type === 'GO_BACK' && wizard.inOrder && place > 0;
    if (isStepBack) wizard.back();
    return isStepBack;
  });

  const leave = () => navigation.pop();

  const save = async () => {
    setSaving({ busy: true });
    const { error } = await accounts.save(wizard.toAccount());
    if (error) return setSaving({ error });
    markSaved();
    if (edited) leave();
    else navigation.popToTop();
  };

  const forward =
    step.name === 'review'
      ? { title: 'Save', onPress: save, disabled: saving.busy }
      : { title: 'Next', onPress: wizard.next };

  const footer = (
    <>
      <Remark kind="error" text={saving.error} />
      <ButtonRow
        buttons={[
          {
            title: 'Back',
            kind: 'plain',
            testID: 'wizard-back',
            onPress: place ? wizard.back : leave
          },
          { ...forward, testID: 'wizard-next' }
        ]}
      />
    </>
  );

  const count = `${place + 1} of ${steps.length}`;

  return (
    <Page
      title={edited ? 'Edit account' : 'New account'}
      onBack={leave}
      top={
        <Label
          size="caption"
          colour="quiet"
          maxFontSizeMultiplier={1.3}
          style={{ paddingRight: 4 }}
        >
          {compact ? count : `Step ${count}`}
        </Label>
      }
    >
      <View style={{ paddingHorizontal: gutter }}>
        <ProgressBar label="Progress" fraction={(place + 1) / steps.length} />
      </View>
      <Scroller spaced key={step.name} footer={footer}>
        <Label
          strong
          role="heading"
          size={layout === 'portrait' ? 'display' : 'title'}
        >
          {step.question}
        </Label>
        <Body wizard={wizard} notes={pasted?.notes} />
      </Scroller>
    </Page>
  );
};
