import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Button from './Button';
import IconCircle from './IconCircle';
import ListGroup from './ListGroup';
import ListRow from './ListRow';
import SamplePrints from './SamplePrints';
import ScreenScrollView from './ScreenScrollView';

interface Props {
  title: string;
  benefits: {icon: IconDefinition; label: string; description: string}[];
}

/** The body of a members-only tab for a visitor. */
export default function JoinPrompt({title, benefits}: Props) {
  const navigation = useNavigation();
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <SamplePrints />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <ListGroup>
        {benefits.map(({icon, label, description}) => (
          <ListRow
            key={label}
            leading={<IconCircle icon={icon} size={40} />}
            label={label}
            description={description}
          />
        ))}
      </ListGroup>
      <Button label="Join" onPress={() => navigation.navigate('SignIn')} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
});
