import {StyleSheet, View} from 'react-native';
import {Spinner} from '~components/Common';
import {BrandHeader, Screen} from '~components/Layout';

const LoadingScreen = () => (
  <Screen header={<BrandHeader />}>
    <View style={styles.content}>
      <Spinner label="Opening your bids" />
    </View>
  </Screen>
);

const styles = StyleSheet.create({content: {flexGrow: 1, justifyContent: 'center'}});

export default LoadingScreen;
