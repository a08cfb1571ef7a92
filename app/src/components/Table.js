import { isValidElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { palette, sizes, space, tones, widths } from '../constants/tokens';
import { useLargeText } from '../hooks/useLargeText';
import { Text } from './Text';

const cellStyle = ({ flex = 1, align }) => [
  styles.cell,
  { flex },
  align === 'right' && styles.right,
  align === 'center' && styles.centre,
];

function Cells({ columns, row, role }) {
  return columns.map((column) => {
    const content = column.render ? column.render(row) : row[column.key];
    return (
      <View key={column.key} role={role} style={cellStyle(column)}>
        {isValidElement(content) ? (
          content
        ) : (
          <Text variant="small" align={column.align}>
            {content ?? '—'}
          </Text>
        )}
      </View>
    );
  });
}

/** A short table. With `minWidth`, or in large text, it scrolls sideways on a narrower screen. */
export function Table({
  columns,
  rows,
  keyOf = (row, index) => row.id ?? index,
  onRowPress,
  toneOf,
  minWidth: least,
}) {
  const crowded = useLargeText() && columns.length > 2;
  const minWidth = least ?? (crowded ? widths.dialog : undefined);
  // Rows that can be pressed are buttons, which a table may not hold.
  const role = (name) => (onRowPress ? undefined : name);
  const table = (
    <View role={role('table')} style={[styles.table, { minWidth }]}>
      <View role={role('row')} style={styles.head}>
        {columns.map((column) => (
          <View key={column.key} role={role('columnheader')} style={cellStyle(column)}>
            <Text variant="tag" tone="muted" align={column.align}>
              {column.title}
            </Text>
          </View>
        ))}
      </View>
      {rows.map((row, index) => {
        const look = [styles.row, { backgroundColor: tones[toneOf?.(row)]?.tint }];
        const cells = <Cells columns={columns} row={row} role={role('cell')} />;
        return onRowPress ? (
          <Pressable
            key={keyOf(row, index)}
            role="button"
            onPress={() => onRowPress(row)}
            style={({ pressed }) => [look, pressed && styles.pressed]}
          >
            {cells}
          </Pressable>
        ) : (
          <View key={keyOf(row, index)} role="row" style={look}>
            {cells}
          </View>
        );
      })}
    </View>
  );
  if (!minWidth) return table;
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.scroller}>
      {table}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1 },
  scroller: { flexGrow: 1 },
  head: { flexDirection: 'row', alignItems: 'flex-end' },
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  pressed: { backgroundColor: palette.pressed },
  cell: { paddingVertical: space.sm, paddingHorizontal: space.xs },
  right: { alignItems: 'flex-end' },
  centre: { alignItems: 'center' },
});
