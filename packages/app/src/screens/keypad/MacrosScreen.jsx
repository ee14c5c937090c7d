import { useNavigation } from '@react-navigation/native';

import { ActionButton } from '../../components/ActionButton.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { List } from '../../components/List.jsx';
import { useOverlays } from '../../components/Overlays.jsx';
import { RoundButton } from '../../components/RoundButton.jsx';
import { Scroller } from '../../components/Scroller.jsx';
import { SwipeRow } from '../../components/SwipeRow.jsx';
import { Page } from '../shell/Page.jsx';
import { useItems, useRadio, useReport } from '../useRadio.js';

const MacroRow = ({ macro, isFirst, isLast }) => {
  const { macros } = useRadio();
  const navigation = useNavigation();
  const { ask, menu } = useOverlays();
  const report = useReport();
  const { id, label, digits } = macro;

  const edit = () => navigation.navigate('Macro', { macro });

  const askToDelete = () =>
    ask({
      title: `Delete ${label}?`,
      text: `It sends ${digits}.`,
      buttons: [
        {
          title: 'Delete',
          kind: 'danger',
          onPress: () => report(macros.remove(id))
        }
      ]
    });

  const items = [
    { title: 'Edit', icon: 'edit-2', onPress: edit },
    !isFirst && {
      title: 'Move up',
      icon: 'arrow-up',
      onPress: () => report(macros.move(id, -1))
    },
    !isLast && {
      title: 'Move down',
      icon: 'arrow-down',
      onPress: () => report(macros.move(id, 1))
    },
    { title: 'Delete', icon: 'trash-2', colour: 'alarm', onPress: askToDelete }
  ].filter(Boolean);

  return (
    <SwipeRow
      testID="macro"
      emblem={{ icon: 'hash' }}
      title={label}
      detail={digits}
      onPress={edit}
      onMenu={() => menu({ title: label, items })}
      onSwipe={askToDelete}
    />
  );
};

export const MacrosScreen = ({ navigation }) => {
  const macros = useItems('macros');
  const add = { icon: 'plus', onPress: () => navigation.navigate('Macro') };

  return (
    <Page
      title="Macros"
      top={
        macros.length > 0 && (
          <RoundButton {...add} fill="primary" label="Add macro" />
        )
      }
    >
      {macros.length ? (
        <List
          data={macros}
          renderItem={({ item, index }) => (
            <MacroRow
              macro={item}
              isFirst={!index}
              isLast={index === macros.length - 1}
            />
          )}
        />
      ) : (
        <Scroller footer={<ActionButton {...add} title="Add macro" />}>
          <EmptyState
            icon="hash"
            title="No macros"
            text="A macro sends a string of digits with one tap, such as *3 1998 to link a node."
          />
        </Scroller>
      )}
    </Page>
  );
};
