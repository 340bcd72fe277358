import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useViewer} from '../../../lib/Hooks/useViewer';
import {spacing} from '../../../styles/layout';
import Button from '../../Controls/Button';
import TabHeader from '../../Controls/TabHeader';
import ActivityButton from './ActivityButton';
import Logo from './Logo';
import StreakChip from './StreakChip';

export default function FeedHeader() {
  const navigation = useNavigation();
  const isMember = useViewer() !== null;
  return (
    <TabHeader
      title="Sketchtally"
      leading={<Logo size={28} />}
      trailing={
        isMember ? (
          <View style={styles.memberActions}>
            <StreakChip />
            <ActivityButton />
          </View>
        ) : (
          <Button
            label="Join"
            isCompact
            onPress={() => navigation.navigate('SignIn')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  memberActions: {flexDirection: 'row', gap: spacing.tight},
});
