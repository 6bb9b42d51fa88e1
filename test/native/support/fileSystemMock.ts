/** Stands in for `react-native-fs`. */
export const DocumentDirectoryPath = '/app/Documents';
export const CachesDirectoryPath = '/app/Caches';
export const TemporaryDirectoryPath = '/app/tmp';

export const exists = jest.fn();
export const getFSInfo = jest.fn();
export const readDir = jest.fn();
export const stat = jest.fn();
export const unlink = jest.fn();
