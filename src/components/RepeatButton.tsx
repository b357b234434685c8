import { useEffect, useEffectEvent, useState } from 'react';
import IconButton, { type IconButtonProps } from './IconButton';

const HOLD_MS = 400;
const REPEAT_MS = 70;

interface Props extends IconButtonProps {
  onStep: () => void;
}

/** Steps once on a tap, and keeps stepping while it is held. */
export default function RepeatButton({ onStep, ...button }: Props) {
  const [held, setHeld] = useState(false);
  const step = useEffectEvent(onStep);

  // A button disabled under the finger may never hear the finger lift.
  if (held && button.disabled) setHeld(false);

  useEffect(() => {
    if (!held) return;
    const timer = setInterval(step, REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  return (
    <IconButton
      onPress={onStep}
      delayLongPress={HOLD_MS}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      {...button}
    />
  );
}
