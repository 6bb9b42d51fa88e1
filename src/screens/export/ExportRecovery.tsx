/** Mounted once at launch: removes leftover export files and reports an interrupted export. */
export function ExportRecovery() {
  // SCAFFOLD(export)
  return null;
}
