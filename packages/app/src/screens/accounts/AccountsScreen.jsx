import { AccountRow } from './AccountRow.jsx';
import { ActionButton } from '../../components/ActionButton.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { List } from '../../components/List.jsx';
import { RoundButton } from '../../components/RoundButton.jsx';
import { Scroller } from '../../components/Scroller.jsx';
import { Page } from '../shell/Page.jsx';
import { StorageBanners } from '../shell/StorageBanners.jsx';
import { useItems } from '../useRadio.js';

const renderAccount = ({ item }) => <AccountRow account={item} />;

export const AccountsScreen = ({ navigation }) => {
  const accounts = useItems('accounts');
  const add = {
    icon: 'plus',
    testID: 'add-account',
    onPress: () => navigation.navigate('Wizard')
  };

  const top = (
    <>
      <RoundButton
        icon="settings"
        label="Settings"
        testID="open-settings"
        onPress={() => navigation.navigate('Settings')}
      />
      {accounts.length > 0 && (
        <RoundButton {...add} fill="primary" label="Add account" />
      )}
    </>
  );

  const ways = (
    <>
      <ActionButton {...add} title="Add account" />
      <ActionButton
        kind="outline"
        icon="clipboard"
        title="Paste settings"
        onPress={() => navigation.navigate('Paste')}
      />
    </>
  );

  return (
    <Page title="Fullquiet" onBack={null} top={top}>
      {accounts.length ? (
        <List
          data={accounts}
          renderItem={renderAccount}
          ListHeaderComponent={StorageBanners}
        />
      ) : (
        <Scroller footer={ways}>
          <StorageBanners />
          <EmptyState
            icon="radio"
            title="No accounts yet"
            text="Add your AllStarLink node or USRP bridge. It takes about a minute."
          />
        </Scroller>
      )}
    </Page>
  );
};
