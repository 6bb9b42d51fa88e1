export function isDomException(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}
