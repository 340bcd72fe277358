import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {getErrorMessage} from '../../../lib/Helpers/errorMessageHelper';
import {TEXT_LIMITS} from '../../../lib/Helpers/textHelper';
import {useDiscardGuard} from '../../../lib/Hooks/useDiscardGuard';
import {useUpdateDrawing} from '../../../lib/Hooks/useDrawing';
import {useMediaUrl} from '../../../lib/Hooks/useMediaUrl';
import {radius} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import type {DrawingResponse} from '../../../types/ApiSchema';
import Artwork from '../../Controls/Artwork';
import Button from '../../Controls/Button';
import FormScreen from '../../Controls/FormScreen';
import FormTextField from '../../Controls/FormTextField';

interface Props {
  drawing: DrawingResponse;
}

export default function EditDrawingForm({drawing}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const getMediaUrl = useMediaUrl();
  const {error, isPending, mutate} = useUpdateDrawing(drawing.id);
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {title: drawing.title, caption: drawing.caption},
  });
  const disableGuard = useDiscardGuard(formState.isDirty);
  const saveChanges = handleSubmit(changes =>
    mutate(changes, {
      onSuccess() {
        disableGuard();
        navigation.goBack();
      },
    }),
  );

  return (
    <FormScreen
      title="Edit drawing"
      errorMessage={error && getErrorMessage(error)}
      submitButton={
        <Button label="Save" isLoading={isPending} onPress={saveChanges} />
      }>
      <Artwork
        uri={getMediaUrl(drawing.thumbnailKey)}
        resizeMode="contain"
        style={styles.preview}
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        characterLimit={TEXT_LIMITS.title}
      />
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        characterLimit={TEXT_LIMITS.caption}
        multiline
      />
    </FormScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: {
    aspectRatio: 1.9,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
