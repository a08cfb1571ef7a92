import { today } from '#core/days.js';
import { gatePassConfirmation, PAGES_READ } from '#core/schemas/gatePasses.js';
import { DateTimeField, FormScreen, Notice, Section, TextField } from '../../components';
import { useCorrection, useForm, useSubmit, useTimeZone } from '../../hooks';
import { DownloadPdf } from './DownloadPdf';

const PROBLEMS = {
  locked: 'This PDF is locked with a password',
  broken: 'This PDF is damaged and cannot be read',
  no_vin: 'No VIN could be read in this PDF',
  too_long: `No VIN could be read in the first ${PAGES_READ} pages`,
  failed: 'This PDF could not be read',
};

const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false };
const FIELDS = Object.keys(gatePassConfirmation.shape);

const mapFields = (valueOf) => Object.fromEntries(FIELDS.map((name) => [name, valueOf(name)]));

/** The values as read, to confirm, correct or type. `onDone` gets the server's answer, if it came at once. */
export function ConfirmGatePass({ pass, onDone }) {
  const submit = useSubmit();
  const given = useCorrection()?.body ?? pass;
  const timeZone = useTimeZone(pass.outletId);

  const form = useForm({
    initialValues: mapFields((name) => given[name] ?? ''),
    schema: gatePassConfirmation,
    toBody: (values) => mapFields((name) => values[name].trim() || null),
    validate: ({ vin, chassisNo }) => ({
      vin: !(vin + chassisNo).trim() && 'Enter the VIN or the chassis number',
    }),
    async onSubmit(body) {
      const { reply } = await submit({
        label: `Gate pass ${body.vin ?? body.chassisNo}`,
        kind: 'gatePassConfirmation',
        recordId: pass.id,
        url: `/gatepasses/${pass.id}/confirm`,
        body,
        correct: { screen: 'GatePassDetail', params: { id: pass.id } },
      });
      await onDone(reply);
    },
  });

  return (
    <FormScreen form={form} submitLabel="Confirm">
      {pass.problem ? (
        <Notice
          tone="warning"
          title={PROBLEMS[pass.problem]}
          message="Type the values from the paper. The gate pass will be flagged as manual."
        />
      ) : (
        <Notice message="Check these against the paper. Changing a value flags the gate pass as manual." />
      )}
      <Section title="Gate-out details" action={<DownloadPdf pass={pass} />}>
        <TextField name="vin" label="VIN" hint="17 letters and digits, without I, O or Q" {...CODE_INPUT} />
        <TextField name="chassisNo" label="Chassis number" optional {...CODE_INPUT} />
        <DateTimeField name="gateOutAt" label="Gate-out" timeZone={timeZone} max={today(timeZone)} />
        <TextField name="customerName" label="Customer name" optional autoCapitalize="words" />
      </Section>
    </FormScreen>
  );
}
