import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {useOpenDrawingForm} from '../../../lib/Hooks/useOpenDrawingForm';
import {useThemes} from '../../../lib/Hooks/useThemes';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';
import PagedList from '../../Controls/PagedList';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import SkeletonStack from '../../Controls/SkeletonStack';
import ThemeCard from './ThemeCard';

export default function PastThemesScreen() {
  const themes = useThemes();
  const openDrawingForm = useOpenDrawingForm();
  return (
    <Screen header={<ScreenHeader title="Past themes" />}>
      <PagedList
        query={themes}
        keyExtractor={theme => theme.id}
        // The key stops a recycled cell from showing its previous cover.
        renderItem={({item}) => <ThemeCard key={item.id} theme={item} />}
        skeleton={<SkeletonStack heights={[128, 128, 128]} />}
        emptyState={
          <EmptyState
            icon={faPenNib}
            title="No themes yet"
            message="The first one is on its way. Until then, draw anything you like.">
            <Button label="Post a drawing" onPress={openDrawingForm} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
