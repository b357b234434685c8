import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LOW_CONFIDENCE } from '../../capture/confidence';
import type { Idea } from '../../ideas/idea';
import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACE } from '../../theme/metrics';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';

/** For a take that was hard to hear. It does not return once the idea is edited. */
export default function UnsureHint({ idea }: { idea: Idea }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shown, setShown] = useState(
    idea.detectedConfidence < LOW_CONFIDENCE &&
      idea.updatedAt <= idea.createdAt,
  );
  if (!shown) return null;

  return (
    <View style={styles.hint}>
      <Icon name="hint" color="gold" size={18} />
      <Text
        variant="detail"
        color="gold"
        maxFontSizeMultiplier={1.3}
        style={styles.words}
      >
        {t('grid.unsure')}
      </Text>
      <IconButton
        icon="close"
        color="gold"
        label={t('grid.dismissHint')}
        onPress={() => setShown(false)}
      />
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  hint: {
    marginHorizontal: SPACE.page,
    marginTop: SPACE.tight,
    paddingLeft: SPACE.gap,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: palette.softGold,
  },
  words: { flex: 1, paddingLeft: SPACE.small, paddingVertical: SPACE.small },
}));
