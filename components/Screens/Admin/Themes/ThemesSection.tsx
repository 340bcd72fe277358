import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDate, getMonth} from '../../../../lib/Helpers/dateHelper';
import {
  describeIdeasAndPrize,
  listMonthsNeedingTheme,
} from '../../../../lib/Helpers/themeScheduleHelper';
import {useAdminRefresh} from '../../../../lib/Hooks/useAdminRefresh';
import {useAdminThemes} from '../../../../lib/Hooks/useAdminThemes';
import {useLocalDate} from '../../../../lib/Hooks/useLocalDate';
import {spacing} from '../../../../styles/layout';
import Button from '../../../Controls/Button';
import Callout from '../../../Controls/Callout';
import EmptyState from '../../../Controls/EmptyState';
import PagedList from '../../../Controls/PagedList';
import Screen from '../../../Controls/Screen';
import SkeletonStack from '../../../Controls/SkeletonStack';
import ThemeCard from '../../../Controls/ThemeCard';

interface Props {
  header: ReactNode;
}

export default function ThemesSection({header}: Props) {
  const navigation = useNavigation();
  const themes = useAdminThemes();
  const currentMonth = getMonth(useLocalDate());
  const monthsNeedingTheme = themes.items
    ? listMonthsNeedingTheme(themes.items, currentMonth)
    : [];

  const warnings = monthsNeedingTheme.map(month => (
    <View key={month} style={styles.warning}>
      <Callout
        icon={faTriangleExclamation}
        tone="warning"
        title={`${formatDate(month, 'month')} has no theme yet`}
        message="Without one, it's a free-draw month."
        onPress={() => navigation.navigate('ThemeForm', {month})}
      />
    </View>
  ));

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="New theme"
          icon={faPlus}
          // The form proposes the first month that the list lacks.
          isDisabled={!themes.items}
          onPress={() => navigation.navigate('ThemeForm')}
        />
      }>
      <PagedList
        query={themes}
        onRefresh={useAdminRefresh()}
        keyExtractor={theme => theme.id}
        renderItem={({item}) => (
          <ThemeCard
            key={item.id}
            theme={item}
            description={describeIdeasAndPrize(item)}
            accessibilityHint="Edits the theme"
            onPress={() =>
              navigation.navigate('ThemeForm', {month: item.month})
            }
          />
        )}
        ListHeaderComponent={<View>{warnings}</View>}
        skeleton={<SkeletonStack heights={[120, 120, 120]} />}
        emptyState={
          <EmptyState
            icon={faPalette}
            title="No themes yet"
            message="Give everyone something to draw this month."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: {marginBottom: spacing.gap},
});
