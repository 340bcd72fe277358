import {act, renderHook} from '@testing-library/react-native';
import {queryKeys} from '../../../lib/Helpers/queryKeyHelper';
import {useViewerCacheSync} from '../../../lib/Hooks/useViewerCacheSync';
import {setCachedItems} from '../../support/cachedLists';
import {createWrapper} from '../../support/renderScreen';
import {createTestServices, MEMBER_PROFILE} from '../../support/testServices';

const FEED_KEY = queryKeys.drawingLists.feed('all');

test.each([
  [{timeZone: 'Asia/Tokyo'}, true],
  [{avatarUrl: '/media/avatar'}, true],
  [{isSuspended: true}, true],
  [{reminderTime: '18:00'}, false],
])(
  'the profile change %j refreshes the feed: %s',
  async (changes, expected) => {
    const services = await createTestServices();
    setCachedItems(services, FEED_KEY, []);
    renderHook(useViewerCacheSync, {wrapper: createWrapper(services)});

    await act(() =>
      services.session.updateProfile({...MEMBER_PROFILE, ...changes}),
    );

    expect(services.queryClient.getQueryState(FEED_KEY).isInvalidated).toBe(
      expected,
    );
  },
);
