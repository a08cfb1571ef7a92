import { WORST_ACCURACY_M } from '#core/verification.js';
import * as Location from 'expo-location';

const PATIENCE_MS = 20_000;

/** 'allowed', or why photos cannot be placed: 'denied', 'approximate' or 'off'. */
export async function locationAccess({ ask }) {
  const { status, ios, android } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (status !== 'granted') return 'denied';
  // An approximate location is kilometres wide, so no retry would ever pass.
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.hasServicesEnabledAsync()) ? 'allowed' : 'off';
}

/** expo-location has no timeout of its own, and without `maximumAge` a browser repeats its first answer. */
function currentPosition() {
  let timer;
  return Promise.race([
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, maximumAge: 0 }).catch(() => null),
    new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS, null))),
  ]).finally(() => clearTimeout(timer));
}

/** Where the phone is now, as `{ place }`, or the `{ problem }` that calls for a retry. */
export async function findPlace() {
  const position = await currentPosition();
  if (!position) return { problem: 'Your location could not be found' };
  const { latitude, longitude, accuracy } = position.coords;
  // iOS gives a negative accuracy for a fix that is not valid.
  if (typeof accuracy !== 'number' || accuracy < 0)
    return { problem: 'The accuracy of your location is unknown' };
  if (accuracy > WORST_ACCURACY_M)
    return { problem: `Your location is only accurate to ${Math.ceil(accuracy)} m` };
  return { place: { lat: latitude, lng: longitude, accuracyM: accuracy } };
}
