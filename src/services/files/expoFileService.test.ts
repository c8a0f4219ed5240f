import { Directory } from 'expo-file-system';

import { createExpoFileService } from './expoFileService';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), Paths: {} }));
jest.mock('expo-sharing', () => ({}));

/** Creates the service on a phone that holds an earlier export, and reports `user` from Auth. */
function reportUser(user) {
  const exportDirectory = { exists: true, delete: jest.fn() };
  Directory.mockReturnValue(exportDirectory);
  createExpoFileService({ subscribeToUser: (listener) => listener(user) });
  return exportDirectory;
}

it('deletes the exported log after a sign-out', () => {
  expect(reportUser(null).delete).toHaveBeenCalled();
});

it('keeps the exported log while its user is signed in', () => {
  expect(reportUser({ id: 'owner' }).delete).not.toHaveBeenCalled();
});
