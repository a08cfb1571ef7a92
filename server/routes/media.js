import { z } from 'zod';
import { limits } from '#core/limits.js';
import { oneOf } from '#core/schemas/fields.js';
import { downloadMedia, recordUpload, storeUpload } from '../controllers/media.js';
import { route } from './route.js';

const thumbnail = z.object({ width: oneOf(['160', '480', '1280']).optional() });

export default [
  route(
    'POST /media',
    {
      summary: 'Upload a photo or PDF',
      may: 'read',
      upload: limits.uploadBytes,
      prepare: storeUpload,
      creates: true,
    },
    recordUpload,
  ),
  route(
    'GET /media/:key',
    { summary: 'Download a file or its thumbnail', may: 'read', query: thumbnail },
    downloadMedia,
  ),
];
