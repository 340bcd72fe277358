import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Button from './Button';
import FeatureRow, {type Feature} from './FeatureRow';
import ListGroup from './ListGroup';
import SamplePrints from './SamplePrints';
import ScreenScrollView from './ScreenScrollView';

interface Props {
  title: string;
  benefits: Feature[];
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
      <Button label="Join" onPress={() => navigation.navigate('SignIn')} />
      <ListGroup>
        {benefits.map(benefit => (
          <FeatureRow key={benefit.label} {...benefit} />
        ))}
      </ListGroup>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
});
