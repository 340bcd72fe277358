import {createTestServices, MEMBER_PROFILE} from '../../support/testServices';

const ARCHIVE_URI = 'file:///cache/export.zip';

/** Each download answers with the next of `statusCodes`. */
async function createExportServices(...statusCodes) {
  const services = await createTestServices({
    handlers: {
      'POST /auth/refresh': () => ({
        accessToken: 'access-2',
        refreshToken: 'refresh-2',
      }),
    },
  });
  for (const statusCode of statusCodes) {
    services.adapters.files.downloadFile.mockResolvedValueOnce({
      statusCode,
      uri: ARCHIVE_URI,
    });
  }
  return services;
}

test('a finished download opens the share sheet', async () => {
  const {adapters, dataExport} = await createExportServices(200);

  await dataExport.startExport(MEMBER_PROFILE);

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith(
    ARCHIVE_URI,
    'sketchtally-moss_ink-2027-01-13.zip',
    'application/zip',
  );
});

test('an expired access token is refreshed', async () => {
  const {adapters, dataExport} = await createExportServices(401, 200);

  await dataExport.startExport(MEMBER_PROFILE);

  expect(adapters.files.downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({headers: {Authorization: 'Bearer access-2'}}),
  );
});

test('an error response is never shared', async () => {
  const {adapters, dataExport} = await createExportServices(503);

  await dataExport.startExport(MEMBER_PROFILE);

  expect(adapters.sharing.shareFile).not.toHaveBeenCalled();
});

test('a download that finishes after sign-out is never shared', async () => {
  const {adapters, dataExport, session} = await createExportServices(200);

  await Promise.all([
    dataExport.startExport(MEMBER_PROFILE),
    session.signOut(),
  ]);

  expect(adapters.sharing.shareFile).not.toHaveBeenCalled();
});

test('sign-out deletes the downloaded archive', async () => {
  const {adapters, dataExport, session} = await createExportServices(200);
  await dataExport.startExport(MEMBER_PROFILE);

  await session.signOut();

  expect(adapters.files.deleteSharedFiles).toHaveBeenCalledTimes(1);
});
