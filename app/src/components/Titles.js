import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A bold line over a grey one, filling the rest of a row. */
export function Titles({ title, subtitle }) {
  return (
    <View style={styles.titles}>
      <Text variant="strong">{title}</Text>
      {Boolean(subtitle) && (
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
