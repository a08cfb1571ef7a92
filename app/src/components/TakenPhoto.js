import { StyleSheet } from 'react-native';
import { palette } from '../constants/tokens';
import { Photo } from './Photo';
import { Screen } from './Screen';

/** The photo just taken, where the camera was, over a `footer` that keeps or retakes it. */
export function TakenPhoto({ footer, ...photo }) {
  return (
    <Screen scroll={false} width="form" footer={footer}>
      <Photo fit="contain" style={styles.photo} {...photo} />
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, borderRadius: 0, backgroundColor: palette.black } });
