import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS, SPACE } from '../theme/metrics';
import Icon from './Icon';
import LockBadge from './LockBadge';
import Text from './Text';
import Touchable from './Touchable';

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly { value: Value; label: string; locked?: boolean }[];
  value: Value | null;
  onChoose: (value: Value) => void;
}

/** With more columns than this, a tile has room for its label alone. */
const MOST_ROOMY_COLUMNS = 2;

export default function ChoiceGrid<Value extends string | number>({
  label,
  choices,
  value,
  onChoose,
  columns,
}: ChoiceProps<Value> & { columns: number }) {
  const styles = useStyles();
  const roomy = columns <= MOST_ROOMY_COLUMNS;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {choices.map(choice => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            label={choice.label}
            locked={choice.locked}
            onPress={() => onChoose(choice.value)}
            style={[styles.cell, { width: `${Math.floor(100 / columns)}%` }]}
          >
            <View
              style={[
                styles.tile,
                roomy && styles.roomy,
                chosen && styles.chosen,
              ]}
            >
              <Text
                variant="label"
                color={chosen ? 'onSoftGreen' : 'text'}
                style={styles.label}
              >
                {choice.label}
              </Text>
              {choice.locked && <LockBadge />}
              {roomy && chosen && (
                <Icon name="check" color="onSoftGreen" size={18} />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.tight },
  cell: { flexGrow: 1, padding: SPACE.tight },
  tile: {
    flexGrow: 1,
    minHeight: 44,
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: palette.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.control,
  },
  roomy: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.gap,
    gap: SPACE.tight,
  },
  chosen: { borderColor: palette.green, backgroundColor: palette.softGreen },
  label: { flexShrink: 1 },
}));
