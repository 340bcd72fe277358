import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from '../../lib/Hooks/useAnnouncement';
import type {MenuAction} from '../../lib/Services/dialogService';
import {spacing} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import AppText from '../Controls/AppText';
import Button from '../Controls/Button';
import ListGroup from '../Controls/ListGroup';
import ListRow from '../Controls/ListRow';

interface Props {
  title: string;
  actions: MenuAction[];
  onClose(): void;
}

export default function ActionMenu({title, actions, onClose}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <View
      role="dialog"
      aria-label={title}
      style={[styles.sheet, {paddingBottom: insets.bottom}]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <AppText
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}>
          {title}
        </AppText>
        <ListGroup>
          {actions.map(action => (
            <ListRow
              key={action.label}
              {...action}
              trailing={false}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
        </ListGroup>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    maxHeight: '85%',
    marginTop: 'auto',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.surfaceMuted,
  },
  content: {gap: spacing.gap, padding: spacing.gutter},
}));
