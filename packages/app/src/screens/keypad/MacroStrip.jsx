import { useNavigation } from '@react-navigation/native';
import { FlatList, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.jsx';
import { Chip } from '../../components/Chip.jsx';
import { Heading } from '../../components/Heading.jsx';
import { Label } from '../../components/Label.jsx';
import { useOverlays } from '../../components/Overlays.jsx';
import { themed } from '../../components/theme.js';
import { useItems, useRadio } from '../useRadio.js';

const useMacroChoices = () => {
  const { sendDigits } = useRadio();
  const navigation = useNavigation();
  return {
    edit: {
      title: 'Edit macros',
      onPress: () => navigation.navigate('Macros')
    },
    macros: useItems('macros').map(({ id, label, digits }) => ({
      id,
      title: label,
      detail: digits,
      onPress: () => sendDigits(digits)
    }))
  };
};

const renderChip = ({ item }) => (
  <Chip
    title={item.title}
    accessibilityHint={`Sends ${item.detail}`}
    onPress={item.onPress}
  />
);

export const MacroStrip = () => {
  const styles = useStyles();
  const { macros, edit } = useMacroChoices();
  return (
    <View>
      <Heading title="Macros" action={edit} />
      <FlatList
        horizontal
        initialNumToRender={5}
        windowSize={3}
        data={macros}
        renderItem={renderChip}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}
        ListEmptyComponent={
          <Label size="note" colour="quiet">
            No macros
          </Label>
        }
      />
    </View>
  );
};

/** A small screen has no room for the strip, so its contents are a menu. */
export const MacroMenuButton = ({
  keypad: { composing, mustCompose, setComposing },
  style
}) => {
  const { menu } = useOverlays();
  const { macros, edit } = useMacroChoices();
  const compose = {
    title: 'Compose, then send',
    detail: composing ? 'On' : 'Off',
    onPress: () => setComposing(!composing)
  };
  const items = [...macros, edit, ...(mustCompose ? [] : [compose])];
  return (
    <ActionButton
      kind="plain"
      title="Macros"
      style={style}
      onPress={() => menu({ title: 'Macros', items })}
    />
  );
};

const useStyles = themed(({ gutter }) => ({
  strip: { marginHorizontal: -gutter },
  chips: { paddingHorizontal: gutter, paddingBottom: 4, gap: 8 }
}));
