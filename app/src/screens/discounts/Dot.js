import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/tokens';

export const Dot = ({ colour }) => <View style={[styles.dot, { backgroundColor: colour }]} />;

const styles = StyleSheet.create({ dot: { width: space.ms, height: space.ms, borderRadius: radius.round } });
