import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import Screen from '../components/Screen';
import Checkout from '../components/upgrade/Checkout';
import FeatureList from '../components/upgrade/FeatureList';
import ProHeading from '../components/upgrade/ProHeading';
import { useSketchbook } from '../context/SketchbookContext';

export default function UpgradeScreen() {
  const navigation = useNavigation();
  const { pro } = useSketchbook();
  const isPro = useStore(pro.state, state => state.isPro);

  useEffect(() => {
    void pro.refresh();
  }, [pro]);

  useEffect(() => {
    if (isPro) navigation.goBack();
  }, [isPro, navigation]);

  return (
    <Screen leave="close" footer={<Checkout />}>
      <ProHeading />
      <FeatureList />
    </Screen>
  );
}
