import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {ScrollView, StatusBar, View} from 'react-native';
import Animated, {
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import {SafeAreaView} from 'react-native-safe-area-context';
import {spacing} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import Button from './Button';
import Confetti from './Confetti';

const HERO_DELAY_MS = 200;
const HERO_SPRING = {duration: 600, dampingRatio: 0.55};

interface Props {
  /** The image that the confetti bursts from. */
  hero: ReactNode;
  children: ReactNode;
}

/** A full-screen celebration on the banner color. */
export default function CelebrationScreen({hero, children}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const scale = useSharedValue(0.7);

  useEffect(() => {
    scale.set(withDelay(HERO_DELAY_MS, withSpring(1, HERO_SPRING)));
  }, [scale]);

  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView indicatorStyle="white" contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <Confetti />
          <Animated.View style={{transform: [{scale}]}}>{hero}</Animated.View>
        </View>
        {children}
      </ScrollView>
      <Button
        label="Done"
        variant="streak"
        onPress={navigation.goBack}
        style={styles.button}
      />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.banner},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    overflow: 'hidden',
    paddingHorizontal: spacing.section,
    paddingBottom: spacing.small,
  },
  hero: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.section,
  },
  button: {marginHorizontal: spacing.section, marginVertical: spacing.gap},
}));
