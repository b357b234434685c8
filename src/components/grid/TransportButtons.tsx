import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { makeStyles } from '../../theme/makeStyles';
import { SPACE, useSideways } from '../../theme/metrics';
import Button from '../Button';
import IconButton from '../IconButton';
import type { IconName } from '../icons';
import type { Transport } from './useTransport';

const BUTTON_SIZE = 52;

interface Props {
  transport: Transport;
  hasNotes: boolean;
}

/** Loop, play and click: a row under the roll, or sideways a column beside it. */
export default function TransportButtons({ transport, hasNotes }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sideways = useSideways();
  const { playback } = useSketchbook();
  const { loop, click } = useStore(playback.state);

  const playOrStop = {
    icon: transport.playing ? 'stop' : 'play',
    label: t(transport.playing ? 'common.stopIdea' : 'common.playIdea'),
    disabled: !hasNotes && !transport.playing,
    onPress: transport.toggle,
  } as const;

  return (
    <View style={sideways ? styles.column : styles.row}>
      <Toggle
        icon="loop"
        label={t('grid.loop')}
        on={loop}
        onChange={playback.setLoop}
      />
      {sideways ? (
        <IconButton
          tone="green"
          size={BUTTON_SIZE}
          style={styles.grown}
          {...playOrStop}
        />
      ) : (
        <Button style={styles.grown} {...playOrStop} />
      )}
      <Toggle
        icon="metronome"
        label={t('grid.click')}
        on={click}
        onChange={playback.setClick}
      />
    </View>
  );
}

interface ToggleProps {
  icon: IconName;
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

function Toggle({ on, onChange, ...button }: ToggleProps) {
  const styles = useStyles();
  return (
    <IconButton
      role="switch"
      aria-checked={on}
      tone={on ? 'soft' : 'control'}
      size={BUTTON_SIZE}
      style={on && styles.ringed}
      onPress={() => onChange(!on)}
      {...button}
    />
  );
}

const useStyles = makeStyles(palette => ({
  row: {
    flexDirection: 'row',
    gap: SPACE.small,
    paddingHorizontal: SPACE.page,
  },
  column: { gap: SPACE.small, padding: 6, paddingBottom: SPACE.small },
  grown: { flexGrow: 1 },
  ringed: { borderWidth: 1.5, borderColor: palette.green },
}));
