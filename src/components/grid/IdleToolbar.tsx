import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import Chip from '../Chip';
import type { Selection } from './useSelection';

interface Props {
  hasNotes: boolean;
  selection: Selection;
}

/** With no note selected: the ways in that need no aiming. */
export default function IdleToolbar({ hasNotes, selection }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {hasNotes && (
        <Chip
          icon="rename"
          label={t('grid.note.edit')}
          onPress={() => selection.selectNeighbour(1)}
        />
      )}
      <Chip
        icon="plus"
        label={t('grid.note.add')}
        onPress={selection.addNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: SPACE.tight,
  },
});
