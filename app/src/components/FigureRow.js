import { StyleSheet, View } from 'react-native';
import { widths } from '../constants/tokens';
import { Row } from './Layout';
import { Text } from './Text';

/** A few figures side by side, each under its label. A figure's `share` of the width lines it up from card to card. */
export function FigureRow({ figures }) {
  return (
    <Row wrap align="flex-start" style={styles.row}>
      {figures.filter(Boolean).map(({ label, value, tone, share = 0 }) => (
        <View key={label} style={[styles.figure, { minWidth: `${share * 100}%` }]}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="label" tone={tone}>
            {value}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { maxWidth: widths.dialog }, figure: { flexGrow: 1 } });
