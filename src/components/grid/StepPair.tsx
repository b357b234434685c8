import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Direction } from '../../ideas/noteEdits';
import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACE } from '../../theme/metrics';
import type { IconName } from '../icons';
import RepeatButton from '../RepeatButton';
import Text from '../Text';

interface Props {
  name: 'pitch' | 'position' | 'length';
  icons: [less: IconName, more: IconName];
  onStep: (direction: Direction) => void;
}

/** Two buttons that step one thing about a note, with its name under them. */
export default function StepPair({ name, icons, onStep }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <Text
        aria-hidden
        variant="caption"
        color="quiet"
        centered
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        {t(`grid.step.${name}.name`)}
      </Text>
      <RepeatButton
        icon={icons[0]}
        label={t(`grid.step.${name}.less`)}
        onStep={() => onStep(-1)}
        style={styles.button}
      />
      <RepeatButton
        icon={icons[1]}
        label={t(`grid.step.${name}.more`)}
        onStep={() => onStep(1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  pair: {
    flexGrow: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.card - SPACE.tight,
    backgroundColor: palette.card,
  },
  name: { position: 'absolute', left: 0, right: 0, bottom: 3 },
  button: { flexGrow: 1, width: 44, paddingBottom: SPACE.page },
}));
