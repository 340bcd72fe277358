import {CROPPED_IMAGE} from './fakeAdapters';
import {MEMBER_PROFILE} from './testServices';

export function buildDraft(overrides = {}) {
  return {
    ownerId: MEMBER_PROFILE.id,
    localDate: '2027-01-13',
    title: 'Fern',
    caption: '',
    themeTicked: true,
    challengeIds: [],
    image: {...CROPPED_IMAGE, cropRect: null},
    ...overrides,
  };
}

/** Queues a draft and runs its first attempt. Requires fake timers. */
export async function queueDraft({uploadQueue}, overrides) {
  const addedUpload = await uploadQueue.addUpload(buildDraft(overrides));
  await jest.advanceTimersByTimeAsync(0);
  return addedUpload;
}

export function getUploads({uploadQueue}) {
  return uploadQueue.store.getState().uploads;
}
