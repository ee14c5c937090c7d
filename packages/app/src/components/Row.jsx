import { View } from 'react-native';

import { Caption } from './Caption.jsx';
import { Control } from './Control.jsx';
import { Disc } from './Disc.jsx';
import { Readable } from './Readable.jsx';
import { RADIUS, themed, useTheme } from './theme.js';

/**
 * A line of a list. With `onPress`, the emblem, caption and `mark` are one
 * control; `before` and `children` are controls of their own, on either side.
 */
export const Row = ({
  emblem,
  title,
  detail,
  dot,
  colour,
  lines,
  mark,
  before,
  children,
  bare,
  ...control
}) => {
  const { compact } = useTheme();
  const styles = useStyles();
  const Body = control.onPress ? Control : Readable;
  return (
    <View style={[styles.row, !bare && styles.ruled]}>
      {before}
      <Body {...control} style={[styles.body, !bare && styles.roomy]}>
        {emblem && !compact && <Disc {...emblem} />}
        <Caption {...{ title, detail, dot, colour, lines }} />
        {mark}
      </Body>
      {children}
    </View>
  );
};

const useStyles = themed(({ colours, compact, target }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colours.page
  },
  ruled: { borderBottomWidth: 1, borderBottomColor: colours.line },
  body: {
    flex: 1,
    minHeight: target,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: compact ? 6 : 12,
    // Room for the focus ring, with the words still on the margin.
    paddingHorizontal: 5,
    marginHorizontal: -5
  },
  roomy: { minHeight: compact ? 46 : 62, paddingVertical: compact ? 4 : 8 }
}));
