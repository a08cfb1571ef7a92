import { table } from './table.js';

export const verifications = table('verifications', {
  entity: 'verification',
  unlogged: ['startedBy', 'submittedAt'],
});

export const verificationPhotos = table('verificationPhotos', {
  entity: 'verification_photo',
  unlogged: ['verificationId'],
});

/** Every photo of these verifications, retaken ones included, oldest first. */
export async function photosOf(context, verificationIds) {
  if (verificationIds.length === 0) return [];
  const query = verificationPhotos.visible(context).where('verificationId', 'in', verificationIds);
  return verificationPhotos.all(query.orderBy('seq'));
}
