// Gate passes as dealers might print them. A layout answers `[text, x, y]` for each piece, in points.

export const PASS = {
  vin: 'MA3EWDE1STB482913',
  chassisNo: 'TB482913',
  gateOutAt: '2027-01-05T11:05:00.000Z',
  customerName: 'Anita R. Joshi',
};
export const OLD_VIN = 'MALA351ALFM204417';
// As long as a VIN, and as valid.
export const ENGINE = 'K15CN9920317A4410';

export const lines = (texts, x, y, pitch = 20) => texts.map((text, row) => [text, x, y + row * pitch]);
export const row = (texts, xs, y) => texts.map((text, column) => [text, xs[column], y]);
export const rows = (table, xs, y, pitch = 20) =>
  table.flatMap((texts, index) => row(texts, xs, y + index * pitch));
export const list = (...texts) => lines(texts, 40, 120);

export const LETTERHEAD = [
  ['Sample Motors Pvt. Ltd.', 220, 50],
  ['Vehicle Gate Pass', 235, 72],
  ...row(['Customer Signature', 'Security', 'Authorised Signatory'], [40, 260, 430], 400),
];
