import {StyleSheet, View} from 'react-native';
import {useOpenServerPage} from '../../../lib/Hooks/useOpenServerPage';
import {spacing} from '../../../styles/layout';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';

export default function PolicyLinks() {
  const openPage = useOpenServerPage();
  return (
    <View style={styles.container}>
      <AppText variant="secondary" color="textSecondary" align="center">
        By continuing you accept our
      </AppText>
      <View style={styles.links}>
        <Button
          label="Terms"
          variant="link"
          isCompact
          onPress={() => openPage('/terms')}
        />
        <AppText variant="secondary" color="textSecondary">
          and
        </AppText>
        <Button
          label="Privacy policy"
          variant="link"
          isCompact
          onPress={() => openPage('/privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginTop: 'auto', paddingTop: spacing.gap},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    marginTop: -spacing.small,
  },
});
