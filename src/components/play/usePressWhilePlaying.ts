import { useRef } from 'react';
import { useSketchbook } from '../../context/SketchbookContext';
import { useFingers } from './useFingers';

/**
 * Lets the other hand work a button while notes are held. Android gives every
 * later finger to the first finger's view, so only a gesture sees that touch.
 * Put the gesture around the button, and give the button `onPress`.
 */
export function usePressWhilePlaying(action: () => void) {
  const { heldKeys, heldPads } = useSketchbook().instrument;
  const actedOnTouch = useRef(false);

  const gesture = useFingers({
    onLand: () => {
      actedOnTouch.current =
        heldKeys.getState().size + heldPads.getState().size > 0;
      if (actedOnTouch.current) action();
    },
  });

  function onPress() {
    if (!actedOnTouch.current) action();
    actedOnTouch.current = false;
  }

  return { gesture, onPress };
}
