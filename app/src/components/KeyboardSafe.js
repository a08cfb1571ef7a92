import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Shrinks above the keyboard. It measures its own top, since headers, tabs and the offline strip all move it. */
export function KeyboardSafe({ style, children }) {
  const [frame, setFrame] = useState(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={setFrame}
      collapsable={false}
      style={styles.fill}
      onLayout={() => frame?.measureInWindow((_, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={[styles.fill, style]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
