import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {getErrorMessage} from '../../lib/Helpers/errorMessageHelper';
import {TEXT_LIMITS} from '../../lib/Helpers/textHelper';
import {useDiscardGuard} from '../../lib/Hooks/useDiscardGuard';
import {useDrawing, useUpdateDrawing} from '../../lib/Hooks/useDrawing';
import {useMediaUrl} from '../../lib/Hooks/useMediaUrl';
import {radius} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import type {DrawingResponse} from '../../types/ApiSchema';
import type {RootScreenProps} from '../../types/Navigation';
import Artwork from '../Controls/Artwork';
import Button from '../Controls/Button';
import FormTextField from '../Controls/FormTextField';
import InlineError from '../Controls/InlineError';
import Screen from '../Controls/Screen';
import ScreenHeader from '../Controls/ScreenHeader';
import ScreenScrollView from '../Controls/ScreenScrollView';
import DrawingFallback from '../Screens/Drawing/DrawingFallback';

interface FormProps {
  drawing: DrawingResponse;
}

function EditDrawingForm({drawing}: FormProps) {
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
    <Screen
      header={<ScreenHeader isModal title="Edit drawing" />}
      footer={
        <>
          <InlineError message={error && getErrorMessage(error)} />
          <Button label="Save" isLoading={isPending} onPress={saveChanges} />
        </>
      }>
      <ScreenScrollView>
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
      </ScreenScrollView>
    </Screen>
  );
}

export default function EditDrawingModal({
  route,
}: RootScreenProps<'EditDrawing'>) {
  const query = useDrawing(route.params.drawingId);
  return query.drawing ? (
    <EditDrawingForm drawing={query.drawing} />
  ) : (
    <DrawingFallback query={query} />
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: {
    aspectRatio: 1.9,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
