import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CLEAR, fieldOf, headingFit, understand } from './meaning.js';

const list = (text) => text.split('|').map((wording) => wording.trim());

function clearField(text, wordings) {
  const named = fieldOf(understand(text), wordings);
  return named?.strength >= CLEAR ? named.field : null;
}

const WORDINGS = {
  dmsBookings:
    list(`DMS Bookings | Bookings (DMS) | Bookings Punched | DMS Bkgs. | Bkgs in DMS | Bookings | New Bookings |
    No. of Bookings | Today's Bookings | Booking Count | Bookings Taken | Bookings Received | Order Intake | Fresh Orders |
    Orders Punched in DMS | Bookings logged in system | Bookings keyed into DMS | GDMS Bookings | Bookings on Portal |
    Total bookings for the day | Cars Booked | Vehicles Booked Today | D.M.S. Bookings (Nos.) | DMS Booking Qty |
    Number of bookings entered in the DMS today | Bookings - Dealer Management System | Retail Bookings | Gross Bookings |
    DMS Bookings (excl. manual) | Bookings thru DMS | Confirmed Bookings | Customer Orders (DMS) | Booking FTD |
    3. Bookings as per D.M.S. | DMS Booking Entries | Bookings posted in DMS | DMS Bkng Count | Sales Orders in DMS |
    Bookings Captured in DMS | OBF Punched in DMS | Bookings Opened in DMS | DMS Bks`),
  deliveries:
    list(`Deliveries | Delivery | Vehicles Delivered | Cars Delivered | Retail Deliveries | Delivered Today |
    Dlvry | Dlvy Nos. | Del. Count | Total Delivery | Deliveries Completed | Deliveries Effected | Units Delivered |
    Vehicles Handed Over | Customer Handovers | Keys handed over | New Car Deliveries | Physical Deliveries | Veh. Delivered |
    No. of cars delivered to customers | Actual Deliveries | Deliveries (Retail) | Delivery Qty. | Delv. Done |
    Day's Deliveries | Deliveries (Gate Out) | Deliveries incl. corporate | Hand-overs | How many cars were delivered`),
  ndcCount:
    list(`NDC | NDCs | N.D.C. Count | NDC Issued | NDC Recd. | No Dues Certificates | No Due Certificate | No-Dues |
    No Dues Certs. Issued | Nil Dues Certificates | NDCs Signed | NDC Generated | No. of NDC | NDC's | NDC Qty |
    No Dues Clearance | Dues Cleared (NDC) | NDC from Accounts | NDC Obtained | No Due Slips | NDCs Prepared |
    No. of No Dues Certificates | NDC Done Today | NDCs Approved | No Dues (NDC) | NDC Collected | NDCs Cleared |
    NDC Papers Issued | NDCs Provided | NDCs Sent | NDC Processed | NDC as per register | No Dues Cft.`),
  cashTally:
    list(`Cash | Cash Tally | Total Cash | Cash Collection | Cash Recd. | Cash Rcvd (₹) | Cash in Hand | Cash Counted |
    Closing Cash | Cash Balance | Physical Cash | Cash at Counter | Cash in Drawer | Day's Cash | Cash Colln. | Cash Amt |
    Net Cash Collection | Cash received from customers | Received in Cash | By Cash | Cash (INR) | Cash Total Rs. |
    Cash Tally (excl. UPI) | Cash net of refunds | Cash Inflow | Cash Takings | EOD Cash | Cash at close of day |
    Total as per denomination | Cash Verified | Hard Cash | Cash Payments Received | Amount collected in cash | Cash on Hand`),
  reportDate: list('Date | Dated | Dt. | Report Date | DSR Date | Date of Report | For the day of | DSR for'),
};

const NEAR_MISSES =
  list(`Manual Bookings | Bookings (Manual) | Pending Bookings | Bookings Cancelled | Booking Cancellations |
  Non-DMS Bookings | Bookings not punched | Unpunched Bookings | Bookings outside DMS | Bookings to be punched | Lost Bookings |
  Booking Amount | Booking Advance | Booking Target | MTD Bookings | Bookings till date | Opening Bookings | Closing Bookings |
  Bookings in Hand | Live Bookings | Back Orders | Open Orders | Service Bookings | Test Drive Bookings | Booking Date |
  Total Bookings (DMS + Manual) | Bookings (Register) | Yesterday's Bookings | Bookings LM | Paper Bookings | Bkgs Cxl |
  Pending Deliveries | Deliveries Pend. | Deliveries Awaited | Planned Deliveries | Deliveries for Tomorrow | Delivery Date |
  Ready for Delivery | Undelivered Vehicles | Not Delivered | Balance Deliveries | Deliveries Missed | Delivery Charges |
  Deliveries Rescheduled | Delivery Challans | Used Car Deliveries | Delayed Deliveries | Cum. Deliveries | To be delivered |
  NDC Pending | NDC Awaited | NDCs Outstanding | NDC Due | NDC not received | NDC in process | NDC Balance | NDC WIP |
  NDC Rejected | No Dues Pending | Deliveries without NDC | NDC Applied | NDC Requested | NOC | NDCs yet to be issued |
  Opening Cash | Opening Cash Balance | Op. Cash | Cash B/F | Cash c/f | Petty Cash | Cash Deposited | Cash Banked | Cash Paid Out |
  Cash Expenses | Cash Refund | Cash Discount | Cash Shortage | Cash Difference | Non-Cash Collection | Cashless | Cashier |
  Cash Out | Cash handed over | Cash + Card | Card Collection | UPI Collection | Cheque / DD | Total Collection | Cash Target |
  Cash Float | Previous Day Cash | Cash to Bank | Cashback | Retail Invoices | Enquiries | Test Drives | Sales Manager |
  Off-DMS Bookings | Token Bookings | Order Book | Bookings to Punch | NDC To Issue | NDC O/S | Cash Issued | Other than Cash`);

for (const [field, wordings] of Object.entries(WORDINGS)) {
  test(`ordinary wordings name ${field}`, () => {
    assert.deepEqual(
      wordings.filter((text) => clearField(text) !== field),
      [],
    );
  });
}

test('no near miss names a field clearly', () => {
  assert.deepEqual(
    NEAR_MISSES.filter((text) => clearField(text)),
    [],
  );
});

test('letter case and lost spaces change nothing', () => {
  for (const text of [...Object.values(WORDINGS).flat(), ...NEAR_MISSES]) {
    assert.equal(clearField(text.toUpperCase().replaceAll(' ', '')), clearField(text), text);
  }
});

test('a misread letter in a long word is forgiven', () => {
  assert.deepEqual(
    list('DMS B0okings | Dellveries | Cash Taly | No Dues Certifcates').map((text) => clearField(text)),
    ['dmsBookings', 'deliveries', 'cashTally', 'ndcCount'],
  );
});

test('a near miss with one letter misread or lost is still not taken', () => {
  const words = list('Pending | Manual | Cancelled | Awaited | Opening | Target | Planned | Deposited');
  const subjects = list('Bookings | Deliveries | NDC | Cash');
  fc.assert(
    fc.property(
      fc.constantFrom(...words),
      fc.constantFrom(...subjects),
      fc.nat(8),
      fc.constantFrom('', ...'aceilnorstu'),
      fc.boolean(),
      (word, subject, place, letter, first) => {
        const at = place % word.length;
        const garbled = word.slice(0, at) + letter + word.slice(at + 1);
        assert.equal(clearField(first ? `${garbled} ${subject}` : `${subject} ${garbled}`), null);
      },
    ),
    { seed: 3, numRuns: 1500 },
  );
});

test('a label with a word that the reader does not know is used, but not clearly', () => {
  const { field, strength } = fieldOf(understand('Dhanteras Deliveries'));
  assert.equal(field, 'deliveries');
  assert.ok(strength < CLEAR);
});

test('a label that may count only some of a field is used, but a sure near miss never is', () => {
  const { field, strength } = fieldOf(understand('Deliveries as per Gate Pass'));
  assert.equal(field, 'deliveries');
  assert.ok(strength < CLEAR);
  assert.equal(fieldOf(understand('Deliveries Pending for Gate Pass')), null);
});

test("an outlet's own wording wins, even over a near miss", () => {
  const wordings = [{ field: 'deliveries', text: 'Gate Passes Issued' }];
  assert.equal(clearField('GATE PASSES ISSUED :'), null);
  assert.equal(clearField('GATE PASSES ISSUED :', wordings), 'deliveries');
  assert.equal(clearField('Gate Passes Unissued', wordings), null);
});

test("only the day's column suits", () => {
  const fit = (text) => headingFit(understand(text), 'deliveries');
  assert.deepEqual(
    list("Today | FTD | For the Day | Actual | Achieved | Today's Nos. | Done").filter(
      (text) => fit(text) <= 0,
    ),
    [],
  );
  assert.deepEqual(
    list('MTD | Target | Day Target | Yesterday | Prev. Day | Cum. | Till Date | Remarks | % Ach.').filter(
      (text) => fit(text) >= 0,
    ),
    [],
  );
});
