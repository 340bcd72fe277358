import {useNavigation} from '@react-navigation/native';
import {useViewer} from '../../../lib/Hooks/useViewer';
import ActivityButton from '../../Controls/ActivityButton';
import Button from '../../Controls/Button';
import Logo from '../../Controls/Logo';
import TabHeader from '../../Controls/TabHeader';
import StreakChip from './StreakChip';

export default function FeedHeader() {
  const navigation = useNavigation();
  const isMember = useViewer() !== null;
  return (
    <TabHeader
      title="Sketchtally"
      leading={<Logo size={30} />}
      trailing={
        isMember ? (
          <>
            <StreakChip />
            <ActivityButton />
          </>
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
