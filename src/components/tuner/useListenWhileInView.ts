import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSketchbook } from '../../context/SketchbookContext';

export function useListenWhileInView() {
  const { tuner, device } = useSketchbook();

  useFocusEffect(
    useCallback(() => {
      void tuner.start();
      const stopWatching = device.onForeground(inForeground => {
        if (inForeground) void tuner.resume();
      });
      return () => {
        stopWatching();
        void tuner.stop();
      };
    }, [tuner, device]),
  );
}
