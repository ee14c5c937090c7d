import { SettingsList } from './SettingsList.jsx';
import { Page } from '../shell/Page.jsx';

export const AppSettingsScreen = () => (
  <Page title="Settings">
    <SettingsList />
  </Page>
);
