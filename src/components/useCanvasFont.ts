import figtree from '@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf';
import { useFont } from '@shopify/react-native-skia';

/** Figtree for a Skia canvas. It has no ♯ or ♭, and Skia has no fallback font. */
export function useCanvasFont(size: number) {
  return useFont(figtree, size);
}
