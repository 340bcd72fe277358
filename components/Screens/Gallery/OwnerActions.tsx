import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {useNavigation} from '@react-navigation/native';
import {useShareGallery} from '../../../lib/Hooks/useGallery';
import type {GalleryResponse} from '../../../types/ApiSchema';
import Button from '../../Controls/Button';
import ButtonRow from '../../Controls/ButtonRow';

interface Props {
  gallery: GalleryResponse | undefined;
}

export default function OwnerActions({gallery}: Props) {
  const navigation = useNavigation();
  const shareGallery = useShareGallery();
  return (
    <ButtonRow>
      <Button
        label="Share"
        icon={faArrowUpFromBracket}
        isCompact
        isDisabled={!gallery}
        onPress={() => gallery && shareGallery(gallery)}
      />
      <Button
        label="Edit profile"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('EditProfile')}
      />
    </ButtonRow>
  );
}
