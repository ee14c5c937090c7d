// How handsets broadcast their PTT key. A set of rules maps each action to a
// function that reads an intent as true (down), false (up) or undefined.

const KNOX = 'com.samsung.android.knox.intent';

const pair = (down, up) => ({ [down]: () => true, [up]: () => false });

const stateOf = (value, down, up) => {
  const text = String(value).trim().toLowerCase();
  if (text === String(down)) return true;
  if (text === String(up)) return false;
};

const byKeyEvent = ({ keyEvent }) =>
  keyEvent?.repeat ? undefined : keyEvent?.down;

const byExtras =
  (codeName, code, stateName, down, up) =>
  ({ extras }) =>
    Number(extras?.[codeName]) === code
      ? stateOf(extras[stateName], down, up)
      : undefined;

export const INTENT_PRESETS = {
  generic: {
    label: 'Generic, Inrico, RugGear',
    rules: pair(
      'android.intent.action.PTT.down',
      'android.intent.action.PTT.up'
    )
  },
  hytalk: {
    label: 'Generic (HyTalk)',
    rules: pair(
      'android.intent.action.PTT_DOWN',
      'android.intent.action.PTT_UP'
    )
  },
  kyocera: {
    label: 'Kyocera, Kodiak',
    rules: {
      'com.kyocera.intent.action.PTT_BUTTON': byKeyEvent,
      'com.kyocera.android.intent.action.PTT_BUTTON': byKeyEvent,
      'com.kodiak.intent.action.PTT_BUTTON': byKeyEvent
    }
  },
  meig: {
    label: 'Meig',
    rules: {
      'com.meigsmart.meigkeyaccessibility.onkeyevent': byExtras(
        'keycode',
        142,
        'action',
        0,
        1
      )
    }
  },
  runbo: {
    label: 'Runbo',
    rules: pair('com.runbo.ptt.key.down', 'com.runbo.ptt.key.up')
  },
  xcover: {
    label: 'Samsung XCover',
    rules: {
      [`${KNOX}.action.HARD_KEY_REPORT`]: byExtras(
        `${KNOX}.extra.KEY_CODE`,
        1015,
        `${KNOX}.extra.KEY_REPORT_TYPE`,
        1,
        2
      )
    }
  },
  sonim: {
    label: 'Sonim',
    rules: pair(
      'com.sonim.intent.action.PTT_KEY_DOWN',
      'com.sonim.intent.action.PTT_KEY_UP'
    )
  },
  sonimCarrier: {
    label: 'Sonim (carrier)',
    rules: {
      'com.mcx.intent.action.CRITICAL_COMMUNICATION_CONTROL_KEY': ({
        extras
      }) => stateOf(extras?.state, 1, 0)
    }
  },
  unipro: {
    label: 'Unipro',
    rules: pair('unipro.hotkey.ptt.down', 'unipro.hotkey.ptt.up')
  },
  zello: {
    label: 'Zello style',
    rules: pair('com.zello.ptt.down', 'com.zello.ptt.up')
  }
};

/** Half a pair could key and never unkey. */
export const hasIntentPair = ({ intentDown, intentUp }) =>
  Boolean(intentDown && intentUp) && intentDown !== intentUp;

/** The rules that the operator has switched on. There are none by default. */
export const intentRules = settings => {
  const { intentPreset, intentDown, intentUp, intentAction } = settings;
  return new Map(
    Object.entries({
      ...(intentAction && {
        [intentAction]: ({ extras }) => stateOf(extras?.ptt, true, false)
      }),
      ...(hasIntentPair(settings) && pair(intentDown, intentUp)),
      ...INTENT_PRESETS[intentPreset]?.rules
    })
  );
};
