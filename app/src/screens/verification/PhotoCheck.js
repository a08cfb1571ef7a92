import { labelOf } from '#core/labels.js';
import { WORST_ACCURACY_M } from '#core/verification.js';
import { useEffect, useState } from 'react';
import { Button, IconRow, Notice, Row, TakenPhoto } from '../../components';
import { showError, showToast } from '../../utils';
import { findPlace } from './location';
import { placeText } from './wording';

// A location found much later says little about where the photo was taken.
const RETRY_WITHIN_MS = 2 * 60_000;

/** Shows the photo just taken while its location is found. It cannot be used without a good one. */
export function PhotoCheck({ shot, onUse, onRetake }) {
  const [{ place, problem }, setFix] = useState({});
  const [saving, setSaving] = useState(false);
  useEffect(() => {
    findPlace().then(setFix);
  }, []);

  function retry() {
    if (Date.now() - Date.parse(shot.takenAt) > RETRY_WITHIN_MS) {
      showToast('That took too long. Take the photo again.', 'info');
      return onRetake();
    }
    setFix({});
    return findPlace().then(setFix);
  }
  async function keep() {
    setSaving(true);
    await onUse({ ...shot, ...place }).catch(showError);
    setSaving(false);
  }

  const footer = (
    <>
      {problem ? (
        <Notice
          role="alert"
          tone="warning"
          title={problem}
          message={`It must be within ${WORST_ACCURACY_M} m. Move towards open sky, then retry.`}
        />
      ) : (
        <IconRow
          icon={place ? 'my-location' : 'location-searching'}
          text={place ? placeText(place) : 'Finding your location…'}
        />
      )}
      <Row gap="ms">
        <Button grow variant="secondary" label="Retake" disabled={saving} onPress={onRetake} />
        {problem ? (
          <Button grow label="Retry" onPress={retry} />
        ) : (
          <Button grow label="Use photo" disabled={!place} busy={saving} onPress={keep} />
        )}
      </Row>
    </>
  );
  return <TakenPhoto file={shot.file} label={`${labelOf(shot.step)} photo`} footer={footer} />;
}
