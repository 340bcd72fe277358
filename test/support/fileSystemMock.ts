/** The part of @dr.pogodin/react-native-fs that the adapters call. */
export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/cache';
export const ExternalDirectoryPath = '/external';
export const copyFile = jest.fn();
export const downloadFile = jest.fn();
export const exists = jest.fn(async () => true);
export const mkdir = jest.fn();
export const moveFile = jest.fn();
export const readdir = jest.fn(async () => []);
export const stopDownload = jest.fn();
export const unlink = jest.fn();
