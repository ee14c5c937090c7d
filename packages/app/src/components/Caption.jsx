import { StyleSheet, View } from 'react-native';

import { Disc } from './Disc.jsx';
import { Label } from './Label.jsx';

/** A title over a quiet line of detail, which may begin with a status dot. */
export const Caption = ({
  title,
  detail,
  dot,
  colour,
  lines,
  maxScale,
  style
}) => (
  <View style={[styles.caption, style]}>
    <Label
      strong
      colour={colour}
      numberOfLines={lines}
      maxFontSizeMultiplier={maxScale}
    >
      {title}
    </Label>
    {Boolean(detail) && (
      <View style={styles.detail}>
        {dot && <Disc size={9} fill={dot} />}
        <Label
          size="caption"
          colour="quiet"
          numberOfLines={lines}
          maxFontSizeMultiplier={maxScale}
          style={styles.words}
        >
          {detail}
        </Label>
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 2 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 }
});
