/** Plain words for codes, where sentence case alone would not do. */
const LABELS = {
  pc: 'Process Consultant',
  tl: 'Team Leader',
  admin: 'Administrator',

  dmsBookings: 'DMS bookings',
  ndcCount: 'NDC count',
  ndcDate: 'NDC date',
  vin: 'VIN',
  chassisNo: 'Chassis number',
  bookingNo: 'Booking number',
  invoiceNo: 'Invoice number',
  proofRef: 'Proof reference',
  exShowroom: 'Ex-showroom',
  vasLines: 'Value added services',
  gateOutAt: 'Gate-out time',
  outletIds: 'Outlets',
  email: 'E-mail',

  ex_showroom: 'Ex-showroom',
  rsa: 'Roadside assistance',
  upi: 'UPI',
  bank: 'Bank transfer',
  vin_plate: 'VIN plate',

  dsr: 'DSR',
  dsr_mismatch: 'DSR mismatch',
  third_party_payment: 'Third-party payment',
  gate_out_without_delivery: 'Gate-out without delivery',
};

/** Turns a code such as `pending_review`, or a field name such as `cashTally`, into words for a screen. */
export function labelOf(code) {
  if (Object.hasOwn(LABELS, code)) return LABELS[code];
  const words = code.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
