import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {formatDate} from '../../../lib/Helpers/dateHelper';
import {useTheme, useThemeDrawings} from '../../../lib/Hooks/useThemes';
import type {RootScreenProps} from '../../../types/Navigation';
import Button from '../../Controls/Button';
import DrawingGrid from '../../Controls/DrawingGrid';
import EmptyState from '../../Controls/EmptyState';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import ThemeBanner from '../../Controls/ThemeBanner';

export default function ThemeDrawingsScreen({
  navigation,
  route,
}: RootScreenProps<'ThemeDrawings'>) {
  const {month} = route.params;
  const {data: theme, refetch} = useTheme(month);
  const drawings = useThemeDrawings(month);
  return (
    <Screen header={<ScreenHeader title={formatDate(month, 'monthYear')} />}>
      <DrawingGrid
        query={drawings}
        onRefresh={refetch}
        header={theme ? <ThemeBanner month={month} theme={theme} /> : null}
        emptyState={
          <EmptyState
            icon={faImages}
            title="No drawings here"
            message="Nobody has posted for this theme.">
            <Button
              label="See other themes"
              variant="secondary"
              onPress={() => navigation.popTo('PastThemes')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
