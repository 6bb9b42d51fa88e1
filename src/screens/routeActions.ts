import { StackActions } from '@react-navigation/native';
import type { OpenedDocument } from '../document/archive';
import type { RootStackParams } from './routes';

/** Pushing leaves an Editor that is already open, and its undo history, beneath. */
function createPushAction<Name extends keyof RootStackParams>(
  name: Name,
  params: RootStackParams[Name],
) {
  return StackActions.push(name, params);
}

export function createOpenDocumentAction(document: OpenedDocument) {
  return document.kind === 'editable'
    ? createPushAction('Editor', { newProject: document.project })
    : createPushAction('ReadOnlyDocument', { document });
}
