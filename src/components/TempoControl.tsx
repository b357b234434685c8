import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BPM, MIN_BPM } from '../music/beats';
import { TOUCH_SIZE } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import RepeatButton from './RepeatButton';
import Text from './Text';

interface Props {
  bpm: number;
  /** The words under the number. */
  caption: string;
  /** Fires for each step, and once when the slider is let go. */
  onChange: (bpm: number) => void;
}

export default function TempoControl({ bpm, caption, onChange }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [draggedBpm, setDraggedBpm] = useState<number | null>(null);

  function finishDrag(value: number) {
    setDraggedBpm(null);
    onChange(value);
  }

  return (
    <View>
      <View style={styles.spread}>
        <RepeatButton
          icon="minus"
          tone="control"
          size={54}
          label={t('music.slower')}
          disabled={bpm <= MIN_BPM}
          onStep={() => onChange(bpm - 1)}
        />
        <Text variant="hero" tabular maxFontSizeMultiplier={1}>
          {draggedBpm ?? bpm}
        </Text>
        <RepeatButton
          icon="plus"
          tone="control"
          size={54}
          label={t('music.faster')}
          disabled={bpm >= MAX_BPM}
          onStep={() => onChange(bpm + 1)}
        />
      </View>
      <Text variant="detail" color="quiet" centered>
        {caption}
      </Text>
      <Slider
        aria-label={t('music.tempo')}
        minimumValue={MIN_BPM}
        maximumValue={MAX_BPM}
        step={1}
        value={bpm}
        onSlidingStart={setDraggedBpm}
        // A screen reader changes the value without starting a drag.
        onValueChange={draggedBpm === null ? onChange : setDraggedBpm}
        onSlidingComplete={finishDrag}
        minimumTrackTintColor={palette.green}
        maximumTrackTintColor={palette.line}
        thumbTintColor={palette.green}
        style={styles.slider}
      />
      <View aria-hidden style={styles.spread}>
        <Text variant="caption" color="quiet">
          {MIN_BPM}
        </Text>
        <Text variant="caption" color="quiet">
          {MAX_BPM}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  slider: { height: TOUCH_SIZE },
});
