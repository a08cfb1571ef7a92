import { limits, megabytes } from '#core/limits.js';
import { useState } from 'react';
import { Blank, Button, Card, ChoiceInput, Loading, Notice, ProgressBar, Screen } from '../../components';
import { useChosenOutlet, useCorrection, useOutlets, useSubmit } from '../../hooks';
import { pickDocument } from '../../platform/pickDocument';
import { newId, showToast } from '../../utils';

const LARGEST = megabytes(limits.uploadBytes);

export function GatePassUploadScreen({ navigation }) {
  const submit = useSubmit();
  const correction = useCorrection();
  const outlets = useOutlets();
  const { defaultOutletId } = useChosenOutlet();
  const [outletId, setOutletId] = useState(correction?.body.outletId ?? defaultOutletId);
  const [{ uploaded, failure }, setAttempt] = useState({ failure: correction?.error });

  async function pickAndSend() {
    if (!outletId) throw new Error('Choose the outlet first.');
    const file = await pickDocument();
    if (!file) return;
    if (file.size > limits.uploadBytes)
      throw new Error(`${file.name} is too large. The limit is ${LARGEST}.`);
    setAttempt({ uploaded: 0 });
    const id = newId();
    const { sent, reply } = await submit({
      label: `Gate pass ${file.name}`,
      kind: 'gatePass',
      recordId: id,
      url: '/gatepasses',
      body: { id, outletId },
      files: { fileKey: file },
      correct: { screen: 'GatePassUpload' },
      onProgress: (fraction) => setAttempt({ uploaded: fraction }),
    });
    setAttempt({});
    if (!sent) showToast('Saved on this device. Confirm it once it has been read.');
    if (!navigation.isFocused()) return;
    // A file that was added before answers with the earlier gate pass.
    if (sent) navigation.replace('GatePassDetail', { id: reply.id });
    else navigation.popTo('GatePassList');
  }

  return (
    <Screen width="form">
      {outlets.options.length > 1 && (
        <Card>
          <ChoiceInput
            label="Outlet"
            options={outlets.options}
            value={outletId}
            onChange={setOutletId}
            disabled={uploaded !== undefined}
          />
        </Card>
      )}
      {failure && <Notice tone="danger" message={failure.message} />}
      <Card>
        {uploaded === undefined ? (
          <Blank
            icon="picture-as-pdf"
            title="Pick the gate pass PDF"
            hint={`Its VIN, chassis number, gate-out time and customer are read for you to confirm. Up to ${LARGEST}.`}
          >
            <Button
              icon="upload-file"
              label="Choose PDF"
              onPress={() => pickAndSend().catch((error) => setAttempt({ failure: error }))}
            />
          </Blank>
        ) : (
          <>
            <Loading label={uploaded < 1 ? 'Uploading the PDF…' : 'Reading the gate pass…'} />
            <ProgressBar label="Upload" fraction={uploaded} />
          </>
        )}
      </Card>
    </Screen>
  );
}
