export const DOCUMENT_EXTENSION = 'huefold';

/** With `application/zip`, Android's file providers append `.zip` to the name. */
export const DOCUMENT_MIME_TYPE = 'application/octet-stream';
