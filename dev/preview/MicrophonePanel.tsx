import { useStore } from 'zustand';
import type { SwitchableMicrophone } from './switchableMicrophone';

export default function MicrophonePanel({
  microphone,
}: {
  microphone: SwitchableMicrophone;
}) {
  const usesDemo = useStore(microphone.usesDemo);
  return (
    <section>
      <h2>Microphone</h2>
      <label>
        <input
          type="checkbox"
          checked={usesDemo}
          disabled={!microphone.computerHasOne}
          onChange={() => microphone.usesDemo.setState(!usesDemo)}
        />{' '}
        Hear a generated demo hum
      </label>
      {!microphone.computerHasOne && <p>This computer has no microphone.</p>}
    </section>
  );
}
