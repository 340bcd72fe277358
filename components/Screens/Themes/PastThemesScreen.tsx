import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {useNavigation} from '@react-navigation/native';
import {useThemes} from '../../../lib/Hooks/useThemes';
import EmptyState from '../../Controls/EmptyState';
import PagedList from '../../Controls/PagedList';
import PostDrawingButton from '../../Controls/PostDrawingButton';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import SkeletonStack from '../../Controls/SkeletonStack';
import ThemeCard from '../../Controls/ThemeCard';

export default function PastThemesScreen() {
  const themes = useThemes();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Past themes" />}>
      <PagedList
        query={themes}
        keyExtractor={theme => theme.id}
        // The key stops a recycled cell from showing its previous cover.
        renderItem={({item}) => (
          <ThemeCard
            key={item.id}
            theme={item}
            description={item.prompt}
            accessibilityHint="Opens its drawings"
            onPress={() =>
              navigation.navigate('ThemeDrawings', {month: item.month})
            }
          />
        )}
        skeleton={<SkeletonStack heights={[120, 120, 120]} />}
        emptyState={
          <EmptyState
            icon={faPenNib}
            title="No themes yet"
            message="The first one is on its way. Until then, draw anything you like.">
            <PostDrawingButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
