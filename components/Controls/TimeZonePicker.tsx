import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  searchTimeZones,
  sortTimeZones,
} from '../../lib/Helpers/timeZoneSearchHelper';
import {useHardwareBack} from '../../lib/Hooks/useHardwareBack';
import {useServices} from '../../lib/Hooks/useServices';
import {useTimeZones} from '../../lib/Hooks/useTimeZones';
import {spacing} from '../../styles/layout';
import EmptyState from './EmptyState';
import PagedList from './PagedList';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import SkeletonStack from './SkeletonStack';
import TextField from './TextField';
import TimeZoneRow from './TimeZoneRow';

interface Props {
  value: string;
  /** The zone that is being saved. */
  pendingZone?: string | null;
  onSelect(timeZone: string): void;
  onClose(): void;
}

export default function TimeZonePicker({
  value,
  pendingZone,
  onSelect,
  onClose,
}: Props) {
  const {clock} = useServices().adapters;
  const query = useTimeZones();
  const [searchText, setSearchText] = useState('');
  const currentTime = clock.getCurrentTime();
  const deviceZone = clock.getDeviceTimeZone();
  const items =
    query.items &&
    searchTimeZones(
      sortTimeZones(query.items, [value, deviceZone], currentTime),
      searchText,
    );
  useHardwareBack(useIsFocused() ? onClose : undefined);

  return (
    <Screen
      header={<ScreenHeader title="Time zone" isModal onBack={onClose} />}>
      <View style={styles.search}>
        <TextField
          label="City or country"
          placeholder="Search"
          value={searchText}
          autoCorrect={false}
          enterKeyHint="search"
          clearButtonMode="while-editing"
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        // Each search starts at the top of its results.
        key={searchText}
        query={{...query, items}}
        keyboardDismissMode="on-drag"
        keyExtractor={zone => zone.name}
        renderItem={({item}) => (
          <TimeZoneRow
            zone={item}
            currentTime={currentTime}
            isDeviceZone={item.name === deviceZone}
            isSelected={item.name === value}
            isPending={item.name === pendingZone}
            onPress={() => pendingZone || onSelect(item.name)}
          />
        )}
        skeleton={<SkeletonStack heights={Array(8).fill(48)} />}
        emptyState={
          <EmptyState
            icon={faMagnifyingGlass}
            title="No match"
            message="Try your country, or a large city that keeps the same time."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.small},
});
