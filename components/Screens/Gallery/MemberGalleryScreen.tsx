import type {RootScreenProps} from '../../../types/Navigation';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import Gallery from './Gallery';
import MemberMenuButton from './MemberMenuButton';

export default function MemberGalleryScreen({
  route,
}: RootScreenProps<'MemberGallery'>) {
  const {handle} = route.params;
  return (
    <Screen
      header={
        <ScreenHeader
          title="Gallery"
          trailing={<MemberMenuButton handle={handle} />}
        />
      }>
      <Gallery handle={handle} />
    </Screen>
  );
}
