import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useMusicNames } from '../../i18n/useMusicNames';
import type { Idea, NoteEvent } from '../../ideas/idea';
import {
  mergeWithNext,
  removeNote,
  splitNote,
  stepLength,
  stepPitch,
  stepStart,
  type Direction,
} from '../../ideas/noteEdits';
import { SPACE } from '../../theme/metrics';
import IconButton from '../IconButton';
import Text from '../Text';
import StepPair from './StepPair';
import { useNoteDescription } from './useNoteDescription';
import type { Selection } from './useSelection';

interface Props {
  idea: Idea;
  note: NoteEvent;
  selection: Selection;
}

/** Two rows on an upright phone, and one where there is room. */
export default function NoteToolbar({ idea, note, selection }: Props) {
  const { pitchName } = useMusicNames();
  const description = useNoteDescription(idea, selection);
  const { change, selectNeighbour } = selection;

  useEffect(() => {
    if (description) AccessibilityInfo.announceForAccessibility(description);
  }, [description]);

  const stepping = (step: typeof stepPitch) => (direction: Direction) =>
    change((current, selected) => step(current, selected, direction));

  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <Tool name="previous" onPress={() => selectNeighbour(-1)} />
        <Text
          aria-label={description}
          variant="strong"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {pitchName(note.pitch, idea)}
        </Text>
        <Tool name="next" onPress={() => selectNeighbour(1)} />
        <Tool name="split" onPress={() => change(splitNote)} />
        <Tool name="merge" onPress={() => change(mergeWithNext)} />
        <Tool name="delete" onPress={() => change(removeNote)} />
      </View>
      <View style={[styles.row, styles.pairs]}>
        <StepPair
          name="pitch"
          icons={['down', 'up']}
          onStep={stepping(stepPitch)}
        />
        <StepPair
          name="position"
          icons={['back', 'right']}
          onStep={stepping(stepStart)}
        />
        <StepPair
          name="length"
          icons={['minus', 'plus']}
          onStep={stepping(stepLength)}
        />
      </View>
    </View>
  );
}

interface ToolProps {
  name: 'previous' | 'next' | 'split' | 'merge' | 'delete';
  onPress: () => void;
}

function Tool({ name, onPress }: ToolProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={name}
      color={name === 'delete' ? 'coral' : 'text'}
      label={t(`grid.note.${name}`)}
      onPress={onPress}
      style={styles.tool}
    />
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap' },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  pairs: { padding: SPACE.tight, gap: SPACE.tight },
  name: { minWidth: 52 },
  tool: { flexGrow: 1, width: 44 },
});
