import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import Screen from '../components/Screen';
import Checkout from '../components/upgrade/Checkout';
import FeatureList from '../components/upgrade/FeatureList';
import ProHeading from '../components/upgrade/ProHeading';
import { useSketchbook } from '../context/SketchbookContext';
import { SPACE, useSideways } from '../theme/metrics';

export default function UpgradeScreen() {
  const navigation = useNavigation();
  const sideways = useSideways();
  const insets = useSafeAreaInsets();
  const { pro } = useSketchbook();
  const isPro = useStore(pro.state, state => state.isPro);

  useEffect(() => {
    void pro.refresh();
  }, [pro]);

  useEffect(() => {
    if (isPro) navigation.goBack();
  }, [isPro, navigation]);

  if (sideways) {
    return (
      <Screen leave="close" bare>
        <View style={[styles.columns, { paddingBottom: insets.bottom }]}>
          <ScrollView
            style={styles.column}
            contentContainerStyle={styles.content}
          >
            <FeatureList />
          </ScrollView>
          <ScrollView
            style={styles.column}
            contentContainerStyle={styles.content}
          >
            <ProHeading />
            <Checkout />
          </ScrollView>
        </View>
      </Screen>
    );
  }

  return (
    <Screen leave="close" footer={<Checkout />}>
      <ProHeading />
      <FeatureList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: SPACE.page,
    gap: SPACE.page,
  },
  column: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: SPACE.gap, gap: SPACE.small },
});
