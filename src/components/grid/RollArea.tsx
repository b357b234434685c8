import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { Idea, NoteEvent } from '../../ideas/idea';
import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../theme/metrics';
import Text from '../Text';
import { useLayoutSize } from '../useLayoutSize';
import IdleToolbar from './IdleToolbar';
import NoteToolbar from './NoteToolbar';
import PianoRoll from './roll/PianoRoll';
import { useNoteDescription } from './useNoteDescription';
import type { Selection } from './useSelection';
import type { Transport } from './useTransport';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ONE_ROW_OF_TOOLS = TOUCH_SIZE + SPACE.small;

interface Props {
  idea: Idea;
  selection: Selection;
  transport: Transport;
}

/** The roll with its floating toolbar. A screen reader swipes through its notes. */
export default function RollArea({ idea, selection, transport }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, onLayout] = useLayoutSize();
  const [toolbarSize, onToolbarLayout] = useLayoutSize();
  const description = useNoteDescription(idea, selection);
  const count = idea.notes.length;

  // The toolbar steps aside, so that it hides no note that is being dragged.
  const carried = useSharedValue<NoteEvent | null>(null);
  const asideWhileDragging = useAnimatedStyle(() => ({
    opacity: carried.get() ? 0 : 1,
  }));

  return (
    <View style={styles.area}>
      <View
        accessible
        role="slider"
        aria-label={t('grid.roll', { count })}
        aria-valuetext={description}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selection.selectNeighbour(
            nativeEvent.actionName === 'increment' ? 1 : -1,
          )
        }
        onLayout={onLayout}
        style={StyleSheet.absoluteFill}
      >
        {size && (
          <PianoRoll
            idea={idea}
            size={size}
            coveredHeight={toolbarSize?.height ?? ONE_ROW_OF_TOOLS}
            carried={carried}
            selection={selection}
            transport={transport}
          />
        )}
      </View>
      {count === 0 && (
        <View style={styles.empty}>
          <Text variant="strong" centered>
            {t('grid.emptyTitle')}
          </Text>
          <Text variant="detail" color="quiet" centered>
            {t('grid.emptyBody')}
          </Text>
        </View>
      )}
      <View onLayout={onToolbarLayout} style={styles.dock}>
        <Animated.View
          style={[
            styles.toolbar,
            selection.note && styles.fullWidth,
            asideWhileDragging,
          ]}
        >
          {selection.note ? (
            <NoteToolbar
              idea={idea}
              note={selection.note}
              selection={selection}
            />
          ) : (
            <IdleToolbar hasNotes={count > 0} selection={selection} />
          )}
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  empty: {
    maxWidth: 260,
    padding: SPACE.page,
    gap: SPACE.tight,
    borderRadius: RADIUS.card,
    backgroundColor: palette.control,
    pointerEvents: 'none',
  },
  dock: {
    position: 'absolute',
    left: SPACE.small,
    right: SPACE.small,
    bottom: 0,
    paddingBottom: SPACE.small,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toolbar: {
    maxWidth: '100%',
    borderRadius: RADIUS.card,
    backgroundColor: palette.control,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.22)',
  },
  fullWidth: { width: 720 },
}));
