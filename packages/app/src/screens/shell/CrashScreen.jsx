import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { OnAirBar } from './PttBar.jsx';
import { ActionButton } from '../../components/ActionButton.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Scroller } from '../../components/Scroller.jsx';

export const CrashScreen = ({ resetErrorBoundary }) => (
  <SafeAreaView style={styles.page}>
    <Scroller
      footer={
        <ActionButton
          title="Back to the radio"
          testID="recover"
          onPress={resetErrorBoundary}
        />
      }
    >
      <EmptyState
        icon="alert-triangle"
        title="This screen failed"
        text="Any transmission was stopped. If you were connected, you still are."
      />
    </Scroller>
    <OnAirBar />
  </SafeAreaView>
);

const styles = StyleSheet.create({ page: { flex: 1 } });
