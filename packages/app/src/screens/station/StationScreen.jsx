import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { StationHeader } from './StationHeader.jsx';
import { TabStrip } from '../../components/TabStrip.jsx';
import { useAnnouncement } from '../../components/announcements.js';
import { useTheme } from '../../components/theme.js';
import { useAfterFrame } from '../../components/useAfterFrame.js';
import { callLabel } from '../../radio/wording.js';
import { isBridge } from '../accountLook.js';
import { KeypadScreen } from '../keypad/KeypadScreen.jsx';
import { MessagesScreen } from '../messages/MessagesScreen.jsx';
import { NodesScreen } from '../nodes/NodesScreen.jsx';
import { TalkgroupsScreen } from '../nodes/TalkgroupsScreen.jsx';
import { SettingsList } from '../settings/SettingsList.jsx';
import { Page } from '../shell/Page.jsx';
import { TalkScreen } from '../talk/TalkScreen.jsx';
import { useCall, useStationAccount, useWatch } from '../useRadio.js';

const NODES = {
  name: 'nodes',
  title: 'Nodes',
  icon: 'share-2',
  Body: NodesScreen
};
const TALKGROUPS = {
  name: 'nodes',
  title: 'Talkgroups',
  icon: 'users',
  Body: TalkgroupsScreen
};

const tabsFor = (account, hasUnread) => [
  { name: 'talk', title: 'Talk', icon: 'mic', Body: TalkScreen },
  { name: 'keypad', title: 'Keypad', icon: 'grid', Body: KeypadScreen },
  isBridge(account) ? TALKGROUPS : NODES,
  {
    name: 'messages',
    title: 'Messages',
    icon: 'message-square',
    Body: MessagesScreen,
    marked: hasUnread
  },
  { name: 'settings', title: 'Settings', icon: 'settings', Body: SettingsList }
];

/** The selected account's five tabs, which share one route. */
export const StationScreen = ({ route }) => {
  const account = useStationAccount();
  const { layout } = useTheme();
  const hasUnread = useWatch('messages', ({ items }) =>
    items.some(message => message.unread && message.accountId === account.id)
  );
  useAnnouncement(
    useCall(call => call.callState !== 'idle' && callLabel(call))
  );

  const [chosen, choose] = useState(route.params?.tab ?? 'talk');
  // The strip answers a tap at once, and the tab follows when it is drawn.
  const tab = useAfterFrame(chosen);
  usePreventRemove(tab !== 'talk', () => choose('talk'));

  const tabs = tabsFor(account, hasUnread);
  const { Body } = tabs.find(({ name }) => name === tab);
  const body = useMemo(() => <Body account={account} />, [Body, account]);
  const top = useMemo(() => <StationHeader account={account} />, [account]);
  const isCompactKeypad = tab === 'keypad' && layout === 'compact';

  return (
    <Page
      {...(tab === 'settings' ? { title: 'Settings' } : { top })}
      topless={isCompactKeypad}
      ownPtt={tab === 'talk' || isCompactKeypad}
      tabs={<TabStrip tabs={tabs} current={chosen} onSelect={choose} />}
    >
      {body}
    </Page>
  );
};
