import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy.js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState.jsx';
import { Field } from '../../components/Field.jsx';
import { Heading } from '../../components/Heading.jsx';
import { List } from '../../components/List.jsx';
import { themed, useTheme } from '../../components/theme.js';
import { useAfterFrame } from '../../components/useAfterFrame.js';

const MOST_RESULTS = 100;

/**
 * A search field over what can be linked or tuned: nodes, or talkgroups.
 *
 * At rest it lists `rows` (each `{ id, Draw, props }`) and then `favourites`.
 * A search looks through those and the `imported` lists, after whatever
 * `readTyped(query)` makes of the text. Targets are drawn by `Target`.
 */
export const TargetList = ({
  list,
  imported,
  rows,
  favourites,
  readTyped,
  Target,
  hint,
  ...listProps
}) => {
  const navigation = useNavigation();
  const { compact } = useTheme();
  const styles = useStyles();
  const [text, setText] = useState('');
  const query = useAfterFrame(text).trim();
  const found = useMemo(
    () =>
      query ? imported.flatMap(each => each.search(query, MOST_RESULTS)) : [],
    [imported, query]
  );

  const section = (title, targets, empty) => [
    {
      id: title,
      Draw: Heading,
      props: {
        title,
        action: { title: 'Import', onPress: () => navigation.navigate('Lists') }
      }
    },
    ...targets.map(target => ({
      id: `${target.list}/${target.target}`,
      Draw: Target,
      props: { target }
    })),
    ...(targets.length ? [] : [{ id: 'empty', Draw: EmptyState, props: empty }])
  ];

  const results = () => {
    const { value, error } = readTyped(query);
    const matches = ({ target, label }) =>
      `${target} ${label}`.toLowerCase().includes(query.toLowerCase());
    const known = [
      ...favourites.filter(matches),
      ...found.map(entry => ({ list, ...entry }))
    ];
    const typed =
      value &&
      (known.find(each => each.list === list && each.target === value) ?? {
        list,
        target: value,
        label: ''
      });
    const all = uniqBy(
      [typed, ...known].filter(Boolean),
      each => `${each.list}/${each.target}`
    );
    return section('Results', all, {
      title: 'Nothing found',
      text: imported.length
        ? error
        : `${error} Import a list to search by name.`
    });
  };

  const atRest = () => [
    ...rows,
    ...section('Favourites', favourites, {
      title: 'No favourites',
      text: 'Search, then tap the star.'
    })
  ];

  return (
    <>
      <View style={styles.search}>
        <Field
          bare
          label="Search"
          placeholder={hint}
          testID="search"
          enterKeyHint="search"
          maxLength={128}
          maxFontSizeMultiplier={compact ? 1.15 : 1.5}
          value={text}
          onChangeText={setText}
        />
      </View>
      <List
        key={Boolean(query)}
        data={query ? results() : atRest()}
        getItemType={typeOf}
        renderItem={renderRow}
        {...listProps}
      />
    </>
  );
};

const typeOf = ({ Draw }) => Draw.name;
const renderRow = ({ item: { Draw, props } }) => <Draw {...props} />;

const useStyles = themed(({ gutter }) => ({
  search: { paddingHorizontal: gutter, paddingTop: 2 }
}));
