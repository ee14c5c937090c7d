import { LONGEST_TIMEOUT_SEC } from '@fullquiet/engine';

import { SettingRow } from './SettingRow.jsx';
import { Banner } from '../../components/Banner.jsx';
import { ChoiceRow } from '../../components/ChoiceRow.jsx';
import { Heading } from '../../components/Heading.jsx';
import { LinkRow } from '../../components/LinkRow.jsx';
import { Row } from '../../components/Row.jsx';
import { SliderRow } from '../../components/SliderRow.jsx';
import { ToggleRow } from '../../components/ToggleRow.jsx';

const UNBUILT = ['Headset button as PTT', 'Web portal login'];

const optionsOf = titles =>
  Object.entries(titles).map(([value, title]) => ({ value, title }));

const heading = title => [Heading, { title }];
const link = (title, detail, onPress) => [LinkRow, { title, detail, onPress }];
const setting = (As, name, title, detail, more) => [
  SettingRow,
  { As, name, title, detail, ...more }
];
const toggle = (...row) => setting(ToggleRow, ...row);
const tone = (part, title, detail) => toggle('tones', title, detail, { part });
const choice = (name, title, detail, titles, dropdown) =>
  setting(ChoiceRow, name, title, detail, {
    dropdown,
    options: optionsOf(titles)
  });

/** Settings as a table: each row is the component that draws it and its props. */
export const settingRows = ({ radio, account, isStatusHidden, go, report }) =>
  [
    heading('Push to talk'),
    setting(
      SliderRow,
      'pttTimeoutSec',
      'Transmit timeout',
      'Warns 10 s before. 0 turns it off.',
      {
        min: 0,
        max: LONGEST_TIMEOUT_SEC,
        step: 5,
        format: seconds => (seconds ? `${seconds} s` : 'Off')
      }
    ),
    choice('pttMode', 'Button', 'Hold, or tap on and off', {
      hold: 'Hold',
      toggle: 'Toggle'
    }),
    choice('keyFeedback', 'Key feedback', 'As you key and unkey', {
      haptic: 'Buzz',
      pip: 'Pip',
      off: 'Off'
    }),
    radio.hardware &&
      link('Hardware PTT', 'A side key, or a broadcast intent', () =>
        go('Hardware')
      ),
    toggle(
      'idReminder',
      'Remind me to identify',
      'Ten minutes after I first transmit'
    ),

    heading('Audio'),
    choice(
      'audioProfile',
      'Profile',
      'Voice call or music',
      { call: 'In-call', music: 'Music' },
      true
    ),
    tone('reg', 'Registration tone', 'When the node registers you'),
    tone('conn', 'Connection tone', 'When you or a node come or go'),
    tone('timeout', 'Timeout tone', 'Before and at the transmit timeout'),

    heading('Connection'),
    account && [
      ToggleRow,
      {
        title: 'Reconnect automatically',
        detail: `After signal loss, for ${account.name}`,
        value: account.autoReconnect,
        onChange: autoReconnect =>
          report(radio.accounts.save({ ...account, autoReconnect }))
      }
    ],
    toggle(
      'connectOnOpen',
      'Connect when the app opens',
      'To the account last used'
    ),
    toggle(
      'askBeforeStatus',
      'Ask before a status request',
      'The node answers on the air'
    ),
    toggle(
      'background',
      'Keep running in background',
      'When off, leaving the app disconnects'
    ),
    isStatusHidden && [
      Banner,
      {
        icon: 'bell-off',
        title: 'Lock screen status is hidden',
        text: 'Notifications are not allowed.',
        action: {
          title: 'Open settings',
          onPress: () => radio.openSettings('app')
        }
      }
    ],
    radio.hardware &&
      link('Battery settings', 'If calls drop with the screen off', () =>
        radio.openSettings('battery')
      ),

    heading('App'),
    choice('layoutLock', 'Layout', 'Follow the phone, or lock it', {
      auto: 'Auto',
      portrait: 'Portrait',
      landscape: 'Landscape',
      compact: 'Compact'
    }),
    link('Import lists', 'Node directory, favourites, talkgroups', () =>
      go('Lists')
    ),
    link('Connection log', 'For asking a node’s owner for help', () =>
      go('Log')
    ),

    ...(radio.comingSoon
      ? UNBUILT.map(title => [Row, { title, detail: 'Coming soon' }])
      : [])
  ].filter(Boolean);
