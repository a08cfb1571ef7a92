import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette, radius, space, widths } from '../constants/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export function Loading({ label = 'Loading…' }) {
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={palette.brand} aria-label={label} />
      <Text variant="small" tone="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

export function Blank({ icon = 'inbox', title, hint, action, children }) {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={space.xl} tone="charcoal" />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {Boolean(hint) && (
        <Text variant="small" tone="muted" align="center" style={styles.hint}>
          {hint}
        </Text>
      )}
      {action && <Button variant="outline" compact {...action} />}
      {children}
    </View>
  );
}

const FAILURES = {
  0: {
    icon: 'cloud-off',
    title: 'Cannot reach server',
    hint: 'This has not been opened on this device yet. Check your connection, then retry.',
  },
  403: { icon: 'lock-outline', title: 'Not open to your role' },
  404: { icon: 'search-off', title: 'Not found', hint: 'It may belong to another outlet.' },
};

export function Failure({ error, onRetry }) {
  const look = {
    icon: 'error-outline',
    title: 'This could not be loaded',
    hint: error.message,
    ...FAILURES[error.status],
  };
  return <Blank {...look} action={onRetry && { label: 'Retry', icon: 'refresh', onPress: onRetry }} />;
}

/** Calls `children(data)` once the query has some; until then shows that it is loading or has failed. */
export function Loaded({ query, children }) {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error && !query.isFetching) return <Failure error={query.error} onRetry={query.refetch} />;
  return <Loading />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.ms, padding: space.xl },
  disc: { padding: space.md, borderRadius: radius.round, backgroundColor: palette.border },
  hint: { maxWidth: widths.drawer },
});
