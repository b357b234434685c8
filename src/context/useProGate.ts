import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import type { ProFeature } from '../pro/unlocks';
import { useSketchbook } from './SketchbookContext';

/** For a Pro control: whether to show its lock, and where the lock leads. */
export function useProGate(feature: ProFeature) {
  const navigation = useNavigation();
  const { pro } = useSketchbook();
  const locked = useStore(pro.state, () => !pro.allows(feature));
  return { locked, openUpgrade: () => navigation.navigate('Upgrade') };
}
