import {faUserSlash} from '@fortawesome/free-solid-svg-icons/faUserSlash';
import {useNavigation} from '@react-navigation/native';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';
import ScreenScrollView from '../../Controls/ScreenScrollView';

export default function GalleryNotFound() {
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={faUserSlash}
        tone="neutral"
        title="Not found"
        message="There's no gallery here. The member may have left Sketchtally.">
        <Button
          label="Browse the feed"
          onPress={() =>
            navigation.navigate('Tabs', {screen: 'Feed'}, {pop: true})
          }
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
