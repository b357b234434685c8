import { View, type ViewProps } from 'react-native';

const ACTIONS = [{ name: 'activate' }];

interface Props extends ViewProps {
  label: string;
  onActivate: () => void;
}

/** A key or pad as a screen reader meets it. Fingers belong to the surface. */
export default function Playable({ label, onActivate, ...viewProps }: Props) {
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      // TalkBack's double tap arrives as the action, and VoiceOver's as the tap.
      accessibilityActions={ACTIONS}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      {...viewProps}
    />
  );
}
