import { useState } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { palette, radius, sizes, space } from '../../constants/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Input } from './Field';

const SEARCH_FROM = 8;
const folded = (text) => text.trim().toLowerCase();

function Choice({ option, chosen, multiple, onPress }) {
  const [on, off] = multiple
    ? ['check-box', 'check-box-outline-blank']
    : ['radio-button-checked', 'radio-button-unchecked'];
  return (
    <Pressable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      onPress={onPress}
      style={({ pressed }) => [styles.choice, chosen && styles.chosen, pressed && styles.pressed]}
    >
      <Icon
        name={option.icon ?? (chosen ? on : off)}
        tone={chosen ? 'brand' : 'muted'}
        size={sizes.iconLarge}
      />
      <View style={styles.texts}>
        <Text variant={chosen ? 'strong' : 'body'}>{option.label}</Text>
        {Boolean(option.hint) && (
          <Text variant="small" tone="charcoal">
            {option.hint}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

/** With `onSearch` the caller finds the options (on the server, say); otherwise they are filtered here. */
export function ChoiceSheet({ title, options, chosen, onChoose, onClose, multiple, allowTyped, onSearch }) {
  const [search, setSearch] = useState('');
  const searchable = Boolean(allowTyped || onSearch) || options.length >= SEARCH_FROM;
  const found = onSearch
    ? options
    : options.filter(({ label, hint = '' }) => folded(`${label} ${hint}`).includes(folded(search)));
  const isNew =
    allowTyped && folded(search) && !options.some(({ label }) => folded(label) === folded(search));
  const shown = isNew
    ? [...found, { value: search.trim(), label: `Use “${search.trim()}”`, icon: 'add' }]
    : found;

  const choice = (option) => (
    <Choice
      key={option.value}
      option={option}
      multiple={multiple}
      chosen={chosen.includes(option.value)}
      onPress={() => onChoose(option.value)}
    />
  );
  function changeSearch(text) {
    setSearch(text);
    onSearch?.(text);
  }
  const emptyText = allowTyped ? 'Type it above.' : 'Nothing to choose from.';
  const empty = (
    <Text tone="muted" align="center">
      {search ? 'Nothing matches.' : emptyText}
    </Text>
  );

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      scroll={!searchable}
      footer={multiple && <Button grow label="Done" onPress={onClose} />}
    >
      {searchable ? (
        <>
          <Input
            hideLabel
            label={allowTyped ? 'Search or type' : 'Search'}
            placeholder={allowTyped ? 'Search or type' : 'Search'}
            left={<Icon name="search" />}
            value={search}
            onChange={changeSearch}
            autoCorrect={false}
            autoFocus={allowTyped}
            onSubmitEditing={() => shown.length === 1 && onChoose(shown[0].value)}
          />
          <FlatList
            data={shown}
            keyExtractor={({ value }) => String(value)}
            renderItem={({ item }) => choice(item)}
            ListEmptyComponent={empty}
            keyboardShouldPersistTaps="handled"
          />
        </>
      ) : (
        <View>{shown.length > 0 ? shown.map(choice) : empty}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.sm,
    borderRadius: radius.sm,
  },
  chosen: { backgroundColor: palette.brandTint },
  pressed: { backgroundColor: palette.pressed },
  texts: { flex: 1 },
});
