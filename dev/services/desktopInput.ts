import type { DesktopInput } from '../../src/services/desktopInput';

// SCAFFOLD(editor)
export function createDesktopInput(): DesktopInput {
  return {} as DesktopInput;
}
