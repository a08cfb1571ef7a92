import { errors } from '../errors/index.js';
import { media } from '../models/media.js';
import { ownOutlet } from '../models/outlets.js';
import { standardSheetPdf } from '../printing/index.js';
import { fieldPicture, sheetPicture } from '../services/sheetPictures.js';
import { Download } from './download.js';
import { getDsr } from './dsrViews.js';

export async function downloadDsrPicture(context, { dsrId, field }) {
  const { imageKey, reading } = await getDsr(context, dsrId);
  const path = context.mediaStore.pathOf(await media.get(context, imageKey));
  const rotation = reading?.rotation ?? 0;
  const box = reading?.fields[field]?.box;
  if (field && !box) throw errors.notFound('part of the sheet');
  const body = await (box ? fieldPicture(path, rotation, box) : sheetPicture(path, rotation)).catch(() => {
    throw errors.damagedPhoto();
  });
  return new Download({ type: 'image/jpeg', body });
}

export async function downloadStandardSheet(context, { outletId }) {
  const outlet = outletId && (await ownOutlet(context, outletId));
  const body = await standardSheetPdf({ outletName: outlet?.name });
  return new Download({ type: 'application/pdf', name: 'daily-sales-report.pdf', body });
}
