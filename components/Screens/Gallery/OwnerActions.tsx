import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useShareGallery} from '../../../lib/Hooks/useGallery';
import {spacing} from '../../../styles/layout';
import type {GalleryResponse} from '../../../types/ApiSchema';
import Button from '../../Controls/Button';

interface Props {
  gallery: GalleryResponse | undefined;
}

export default function OwnerActions({gallery}: Props) {
  const navigation = useNavigation();
  const shareGallery = useShareGallery();
  return (
    <View style={styles.actions}>
      <Button
        label="Share"
        icon={faArrowUpFromBracket}
        isCompact
        isDisabled={!gallery}
        onPress={() => gallery && shareGallery(gallery)}
        style={styles.action}
      />
      <Button
        label="Edit profile"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('EditProfile')}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.small},
  action: {flex: 1},
});
