/** The main flow, from a handwritten sheet in front of the camera, through the real reader. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReader } from '../server/recognition/index.js';
import { book, deliver } from '../server/testing/sales.js';
import { assertAccessible, button, DESKTOP, field, fixture, startApp, text } from './support/index.js';

test('a handwritten sheet goes from the camera to an observation', async (t) => {
  const app = await startApp(t, {
    camera: fixture('dsr/today-and-mtd.jpg'),
    reader: createReader({ threads: 1 }),
  });
  const { pc, tl, open, today } = app;
  for (let car = 0; car < 4; car += 1) await deliver(pc, await book(pc));
  const desk = await open(tl, { viewport: DESKTOP });

  await t.test(
    'acceptance 1: a PC captures and submits a sheet, and it waits for the outlet’s TL',
    async () => {
      const phone = await open(pc);
      await button(phone, 'Capture DSR').click();
      await button(phone, 'Take photo').click();
      await button(phone, 'Use photo').click();

      const written = {
        'DMS bookings': '9',
        'Cash tally': '2,02,000.50',
        Deliveries: '5',
        'NDC count': '24',
      };
      for (const [label, value] of Object.entries(written)) {
        assert.equal(await field(phone, label).inputValue(), value);
        await phone.getByAltText(`${label} as written`).waitFor();
      }
      await assertAccessible(phone);
      for (const yellow of await phone.getByRole('checkbox').all()) await yellow.click();
      await button(phone, 'Submit').click();
      await button(phone, /North Showroom.*Pending review/).waitFor();
      await phone.close();

      await button(desk, /DSRs pending review/).click();
      await button(desk, /North Showroom.*Pending review/).waitFor();
      await assertAccessible(desk);
      const [dsr] = (await tl.get('/dsrs?status=pending_review')).items;
      assert.deepEqual(
        [dsr.reportDate, dsr.extracted],
        [today(), { dmsBookings: 9, cashTally: 202000.5, deliveries: 5, ndcCount: 24 }],
      );
    },
  );

  await t.test(
    'acceptance 2: approving 5 deliveries against the system’s 4 opens a DSR mismatch',
    async () => {
      await button(desk, /North Showroom.*Pending review/).click();
      const deliveries = desk.getByRole('group', { name: 'Deliveries' });
      assert.match(await deliveries.innerText(), /1 over.*Read\s+5.*Submitted\s+5.*System\D+4/s);
      await assertAccessible(desk);

      const reason = 'Deliveries: the sheet says 5, the system has 4.';
      await button(desk, 'Approve').click();
      await text(desk, reason).waitFor();
      await button(desk, 'Approve and raise').click();
      await text(desk, 'Nothing waits for review').waitFor();

      const { items } = await tl.get('/observations?rule=dsr_mismatch&status=open');
      assert.equal(items.length, 1);
      assert.ok((await tl.get(`/observations/${items[0].id}`)).reasons.includes(reason));
    },
  );
});
