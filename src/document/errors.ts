import { UserFacingError } from '../utils/errors';

export const CANNOT_OPEN_HEADLINE = "Can't open this file";
export const NEWER_VERSION_HEADLINE = 'Made with a newer version';
export const DAMAGED_DOCUMENT_DETAIL =
  'It is damaged or incomplete. Try copying or downloading it again.';

export class InvalidDocumentError extends UserFacingError {
  constructor(detail: string) {
    super(CANNOT_OPEN_HEADLINE, detail);
  }
}
