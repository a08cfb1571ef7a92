import { CROP_SHAPE } from '#core/dsr.js';
import { labelOf } from '#core/labels.js';
import { Image } from 'expo-image';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from '../../../components';
import { dimmed, palette, radius } from '../../../constants/tokens';
import { usePicture } from './usePicture';

/** The piece of paper that a value was read from. Pressing it finds the place on the whole sheet. */
export function FieldCrop({ dsr, field, height, onPress }) {
  const { source, onError, failed } = usePicture(dsr, field);
  const found = Boolean(dsr.reading?.fields[field].box);
  return (
    <Pressable
      role="button"
      aria-label={`See the sheet at ${labelOf(field)}`}
      onPress={() => onPress(field)}
      style={({ pressed }) => [styles.crop, { height, width: height * CROP_SHAPE }, pressed && dimmed]}
    >
      {found && !failed ? (
        <Image
          source={source}
          onError={onError}
          accessibilityLabel={`${labelOf(field)} as written`}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text variant="caption" tone="muted" align="center">
          See the sheet
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  crop: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
});
