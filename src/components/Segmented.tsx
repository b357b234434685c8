import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS, SPACE, TOUCH_SIZE } from '../theme/metrics';
import type { ChoiceProps } from './ChoiceGrid';
import Text from './Text';
import Touchable from './Touchable';

export default function Segmented<Value extends string | number>({
  label,
  choices,
  value,
  onChoose,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map(choice => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            label={choice.label}
            onPress={() => onChoose(choice.value)}
            style={styles.segment}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              <Text variant="label" color={chosen ? 'onSoftGreen' : 'quiet'}>
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.round,
    backgroundColor: palette.card,
  },
  segment: { flex: 1, minHeight: TOUCH_SIZE, padding: SPACE.tight },
  face: {
    flexGrow: 1,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.softGreen },
}));
