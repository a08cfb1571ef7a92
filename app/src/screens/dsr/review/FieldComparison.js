import { isConfident } from '#core/dsr.js';
import { labelOf } from '#core/labels.js';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Icon, IconRow, Row, Stack, Text } from '../../../components';
import { dimmed, palette, radius, sizes, space, tones, widths } from '../../../constants/tokens';
import { FieldCrop } from '../sheet/FieldCrop';
import { figure, gapIn } from '../wording';

// Three figures longer than this fit across a phone only in smaller type.
const ROOMY_FIGURE = '₹10,00,000'.length;

function Value({ caption, text, variant, tone, children }) {
  return (
    <>
      <Row gap="xs">
        <Text variant="caption" tone={tone ?? 'muted'}>
          {caption}
        </Text>
        {children}
      </Row>
      <Text variant={variant} tone={tone}>
        {text}
      </Text>
    </>
  );
}

/** What the PC did with the reading, where the TL should know. */
function remarkOn({ reading, readingOutcomes, note }, field) {
  const why = note ? `: “${note}”` : '.';
  return {
    unread: { icon: 'keyboard', tone: 'info', text: 'Not read. Typed by the PC.' },
    corrected: { icon: 'edit', tone: 'info', text: `PC changed a doubtful reading${why}` },
    overruled: { icon: 'edit', tone: 'warning', text: `PC changed a clear reading${why}` },
    kept: !isConfident(reading, field) && {
      icon: 'done',
      tone: 'info',
      text: 'Doubtful reading, confirmed by the PC.',
    },
  }[readingOutcomes[field]];
}

/** One figure as written, read, submitted and recorded. */
export function FieldComparison({ dsr, field, onShow, onOpenRecords }) {
  const [submitted, system] = [dsr.extracted[field], dsr.system[field]];
  const differs = dsr.differences.includes(field);
  const tone = differs ? 'danger' : undefined;
  const narrow = useWindowDimensions().width < widths.page;
  const variant = narrow && figure(field, submitted).length > ROOMY_FIGURE ? 'tag' : 'label';
  const remark = remarkOn(dsr, field);

  return (
    <Card role="group" aria-label={labelOf(field)} style={[styles.card, differs && styles.differs]}>
      <Row spread>
        <Stack gap="xs" grow>
          <Text variant="strong">{labelOf(field)}</Text>
          {differs ? (
            <IconRow icon="error" tone="danger" text={gapIn(dsr, field)} />
          ) : (
            <IconRow icon="check-circle" tone="success" text="Matches" />
          )}
        </Stack>
        <FieldCrop dsr={dsr} field={field} height={sizes.input} onPress={onShow} />
      </Row>
      <Row gap="xs" align="stretch" wrap>
        <View style={styles.value}>
          <Value caption="Read" variant={variant} text={figure(field, dsr.reading?.[field])} />
        </View>
        <View style={[styles.value, differs && styles.highlighted]}>
          <Value caption="Submitted" variant={variant} text={figure(field, submitted)} tone={tone} />
        </View>
        <Pressable
          role="button"
          aria-label={`System ${figure(field, system)}. Show the records of ${labelOf(field)}`}
          onPress={() => onOpenRecords(field)}
          style={({ pressed }) => [styles.value, differs && styles.highlighted, pressed && dimmed]}
        >
          <Value caption="System" variant={variant} text={figure(field, system)} tone={tone}>
            <Icon name="chevron-right" size={sizes.iconSmall} tone="brand" />
          </Value>
        </Pressable>
      </Row>
      {remark && <IconRow {...remark} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.ms,
  },
  differs: { borderColor: tones.danger.solid },
  value: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: palette.page,
  },
  highlighted: { backgroundColor: tones.danger.tint },
});
