/** The seven photos of a physical verification, in the order they are taken. */
export const VERIFICATION_STEPS = [
  'front',
  'rear',
  'left',
  'right',
  'odometer',
  'vin_plate',
  'chassis_stamp',
];

export const WORST_ACCURACY_M = 100;

export const complianceLabel = (step, bookingNo) => `VERIFIED-${step}-${bookingNo}`;

/** The first step with no photo, or undefined once all seven are taken. */
export const nextStep = (photos) =>
  VERIFICATION_STEPS.find((step) => !photos.some((photo) => photo.step === step));
