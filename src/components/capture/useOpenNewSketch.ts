import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';

/** Opens the grid when a take becomes the sketch: at once, on Replace, or after buying Pro. */
export function useOpenNewSketch(): void {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { ideas } = useSketchbook();
  const sketchId = useStore(ideas.state, state => state.sketchId);
  const seenId = useRef(sketchId);

  useEffect(() => {
    if (!focused || sketchId === null || sketchId === seenId.current) return;
    seenId.current = sketchId;
    navigation.navigate('Grid', { ideaId: sketchId });
  }, [navigation, focused, sketchId]);
}
