import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import Artwork from '../../../components/Controls/Artwork';
import {renderScreen} from '../../support/renderScreen';
import {createTestServices} from '../../support/testServices';

test('an image that failed offline is mounted again after a reconnect', async () => {
  const services = await createTestServices();
  services.adapters.network.setConnected(false);
  renderScreen(<Artwork uri="https://example.com/media/key" />, services);
  const failedImage = screen.UNSAFE_getByType(Image);
  fireEvent(failedImage, 'error');

  await act(async () => services.adapters.network.setConnected(true));

  const isRemounted = screen.UNSAFE_getByType(Image) !== failedImage;
  expect(isRemounted).toBe(true);
});
