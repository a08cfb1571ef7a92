export { filledSheetPhoto } from './filled-photo.js';
export { standardSheetPdf } from './standard-sheet.js';
