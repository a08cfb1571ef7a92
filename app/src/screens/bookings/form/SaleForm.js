import { findingsOf, summaryOf } from '#core/rules/index.js';
import { stageOf, withBufferCap } from '#core/sale.js';
import { useEffect } from 'react';
import { Button, FormScreen, Notice, Row, Section, TextField } from '../../../components';
import { useCorrection } from '../../../hooks';
import { DiscountSection } from './DiscountSection';
import { PriceSection } from './PriceSection';
import { RunningTotal, SaleCheck } from './SaleCheck';
import { VasSection } from './VasSection';

/** The server's own rules, run on what is typed. Once a car is delivered, its booked lines are not judged. */
function checkOf(typed, stage, policy) {
  if (!policy) return { sale: typed, stage };
  const sale = withBufferCap(typed, policy.thresholds);
  const audit = stage === stageOf(sale) ? summaryOf(sale, policy) : undefined;
  return { sale, stage, policy, audit, findings: findingsOf(sale, policy) };
}

/** `latest` is what the form would start from now. An untouched form takes it without asking. */
function ChangedMeanwhile({ form, latest }) {
  const hasEntries = Boolean(useCorrection()) || form.dirty || form.restored;
  function load() {
    form.discardDraft();
    form.resetForm({ values: latest });
  }
  useEffect(() => {
    if (!hasEntries) load();
  });
  if (!hasEntries) return null;

  return (
    <Notice tone="warning" title="This booking has changed since you began">
      <Row wrap>
        <Button compact variant="outline" label="Load latest" onPress={load} />
        <Button
          compact
          variant="outline"
          label="Keep mine"
          onPress={() => form.setFieldValue('revision', latest.revision)}
        />
      </Row>
    </Notice>
  );
}

/** What the booking and delivery forms share. `sale` is what saving would give. */
export function SaleForm({
  form,
  latest,
  sale,
  stage,
  policy,
  submitLabel,
  needsReason,
  afterLines,
  children,
}) {
  const check = checkOf(sale, stage, policy);
  const isOutdated = latest.revision !== form.values.revision && !form.isSubmitting;
  const summary = isOutdated ? <ChangedMeanwhile form={form} latest={latest} /> : <RunningTotal {...check} />;

  return (
    <FormScreen form={form} submitLabel={submitLabel} summary={summary}>
      {children}
      <PriceSection {...check} />
      <DiscountSection {...check} />
      <VasSection {...check} />
      {afterLines}
      <SaleCheck {...check} />
      {needsReason && (
        <Section
          title="Why is it being changed?"
          hint="The earlier revision and its observations stay on record."
        >
          <TextField name="reason" label="Reason" multiline />
        </Section>
      )}
    </FormScreen>
  );
}
