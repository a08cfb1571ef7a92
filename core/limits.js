const MB = 1024 * 1024;

/** Every stated limit on input. */
export const limits = {
  bodyBytes: MB,
  uploadBytes: 15 * MB,
  photoPixels: 50_000_000,
  importBytes: 5 * MB,
  importRows: 10_000,
  linesPerList: 100,
  nameLength: 120,
  textLength: 1000,
  attachments: 5,
  pageSize: 500,
};

export const megabytes = (bytes) => `${bytes / MB} MB`;
