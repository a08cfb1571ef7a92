import { formatDay } from '#core/days.js';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, sizes, space } from '../../constants/tokens';
import { useWide } from '../../hooks/useWide';
import { Button, IconButton } from '../Button';
import { ChoiceInput, PillInput, SwitchInput } from '../fields/ChoiceFields';
import { DateInput } from '../fields/DateFields';
import { Input } from '../fields/Field';
import { Pill, Pills } from '../fields/Pills';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { centred } from '../Screen';
import { Sheet } from '../Sheet';

const TYPING_PAUSE_MS = 300;
const MOST_PILLS = 6;

/** Calls `onSearch` once typing pauses. */
function SearchBox({ value = '', onSearch, placeholder = 'Search', grow }) {
  const [typed, setTyped] = useState(value);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  function change(text) {
    setTyped(text);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onSearch(text.trim()), TYPING_PAUSE_MS);
  }
  return (
    <Input
      hideLabel
      grow={grow}
      label={placeholder}
      placeholder={placeholder}
      value={typed}
      onChange={change}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      left={<Icon name="search" />}
      right={typed ? <IconButton icon="close" label="Clear search" onPress={() => change('')} /> : null}
    />
  );
}

function Filter({ filter: { label, type, options }, value = '', onChange }) {
  if (type === 'date') return <DateInput optional label={label} value={value} onChange={onChange} />;
  if (type === 'switch')
    return (
      <SwitchInput
        label={label}
        value={String(value) === 'true'}
        onChange={(on) => onChange(on ? 'true' : '')}
      />
    );
  const Control = options.length > MOST_PILLS ? ChoiceInput : PillInput;
  return (
    <Control
      label={label}
      options={[{ value: '', label: 'All' }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}

/** A phone has no room for the word: it goes to the search box or the pills. */
function FilterOpener({ tall, onPress }) {
  const action = { icon: 'filter-list', label: 'Filter', onPress };
  if (useWide()) return <Button compact={!tall} variant="outline" {...action} />;
  return <IconButton tone="brand" style={[styles.filter, tall && styles.tall]} {...action} />;
}

function describe({ label, type, options }, value) {
  if (type === 'date') return `${label}: ${formatDay(value)}`;
  return options?.find((option) => option.value === value)?.label ?? label;
}

/** The white bar over a list: a search box, one filter as pills, and the rest in a sheet. */
export function ListFilters({ values, onChange, search, pills, filters = [], children }) {
  const [open, setOpen] = useState(false);
  const offered = filters.filter((filter) => filter && (!filter.options || filter.options.length > 1));
  const applied = offered.filter(({ name }) => values[name]);
  const clearAll = () => onChange(Object.fromEntries(offered.map(({ name }) => [name, ''])));

  const pillRow = pills && (
    <Pills
      scroll
      label={pills.label ?? 'Show'}
      options={pills.options}
      value={values[pills.name]}
      onChange={(value) => onChange({ [pills.name]: value })}
    />
  );
  const footer = (
    <>
      <Button grow variant="secondary" label="Clear" onPress={clearAll} />
      <Button grow label="Done" onPress={() => setOpen(false)} />
    </>
  );
  return (
    <View style={styles.bar}>
      <View style={[styles.content, centred('list')]}>
        <Row spread align="stretch">
          {search ? (
            <SearchBox grow placeholder={search} value={values.q} onSearch={(q) => onChange({ q })} />
          ) : (
            (pillRow ?? <View />)
          )}
          {offered.length > 0 && <FilterOpener tall={Boolean(search)} onPress={() => setOpen(true)} />}
        </Row>
        {Boolean(search) && pillRow}
        {applied.length > 0 && (
          <Row wrap style={styles.applied}>
            {applied.map((filter) => (
              <Pill
                key={filter.name}
                role="button"
                icon="close"
                label={describe(filter, values[filter.name])}
                onPress={() => onChange({ [filter.name]: '' })}
              />
            ))}
          </Row>
        )}
        {children}
      </View>
      <Sheet visible={open} title="Filter" onClose={() => setOpen(false)} footer={footer}>
        {offered.map((filter) => (
          <Filter
            key={filter.name}
            filter={filter}
            value={values[filter.name]}
            onChange={(value) => onChange({ [filter.name]: value })}
          />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.card, borderBottomWidth: 1, borderColor: palette.border },
  content: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  applied: { rowGap: 0 },
  filter: { alignSelf: 'center', borderRadius: radius.md, borderWidth: 1, borderColor: palette.brand },
  tall: { width: sizes.input, height: sizes.input },
});
