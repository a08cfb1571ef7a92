export const prompts = {
  front: 'Stand in front of the car and fit all of it in the picture.',
  rear: 'Stand behind the car and fit all of it in the picture.',
  left: 'Photograph the whole left side, with both wheels.',
  right: 'Photograph the whole right side, with both wheels.',
  odometer: 'Switch on the display and photograph the odometer reading.',
  vin_plate: 'Photograph the VIN plate so that all 17 characters can be read.',
  chassis_stamp: 'Photograph the number stamped on the chassis. The torch may help.',
};

export const placeText = ({ lat, lng, accuracyM }) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)} (±${Math.ceil(accuracyM)}\u00A0m)`;
