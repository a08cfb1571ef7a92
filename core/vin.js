/** VINs and chassis numbers lose their spaces and hyphens and are upper-cased. */
export const normalizeVin = (text) => text.replace(/[\s\-‐‑–]/g, '').toUpperCase();

/** No check digit is enforced: Indian makers do not use one. */
export const isVin = (text) => /^[A-HJ-NPR-Z0-9]{17}$/.test(text);
