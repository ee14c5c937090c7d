import { View } from 'react-native';

import { Label } from '../../components/Label.jsx';
import { RoundButton } from '../../components/RoundButton.jsx';
import { Row } from '../../components/Row.jsx';
import { themed } from '../../components/theme.js';
import { favouriteKey } from '../../store/favourites.js';
import { joined } from '../format.js';
import { useRadio, useReport, useWatch } from '../useRadio.js';

/** What stands in a row in place of its buttons. */
export const RowState = ({ text }) => (
  <Label size="note" colour="quiet" maxFontSizeMultiplier={1.3}>
    {text}
  </Label>
);

/** A node or talkgroup, with the star that makes it a favourite. */
export const TargetRow = ({ target, ...row }) => {
  const { favourites } = useRadio();
  const report = useReport();
  const styles = useStyles();
  const key = favouriteKey(target);
  const starred = useWatch('favourites', ({ items }) =>
    items.some(item => favouriteKey(item) === key)
  );

  const toggle = () => {
    const { label, detail, ...rest } = target;
    report(
      starred
        ? favourites.remove(target)
        : favourites.add([{ ...rest, label: joined(label, detail) }])
    );
  };

  const star = (
    <View style={styles.star}>
      <RoundButton
        role="switch"
        icon="star"
        label={`Favourite ${row.title}`}
        aria-checked={starred}
        fill={starred ? 'primary' : 'surface'}
        onPress={toggle}
      />
    </View>
  );

  return <Row testID="target" lines={2} before={star} {...row} />;
};

const useStyles = themed(({ gap }) => ({ star: { marginRight: gap } }));
