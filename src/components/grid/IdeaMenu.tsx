import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Idea } from '../../ideas/idea';
import { countOutOfScale, snapToScale, transpose } from '../../ideas/ideaEdits';
import { SPACE } from '../../theme/metrics';
import IconButton from '../IconButton';
import Row from '../Row';
import Sheet from '../Sheet';
import type { TryEdit } from './useEditing';
import type { IdeaAction } from './useIdeaActions';

const OCTAVE = 12;
const CLOSING_MS = 200;

/** On iOS a share sheet opened over the menu would close along with it. */
export function afterMenuCloses(action: IdeaAction): IdeaAction {
  return { ...action, onPress: () => setTimeout(action.onPress, CLOSING_MS) };
}

interface Props {
  idea: Idea;
  tryEdit: TryEdit;
  /** Listed before the edits to the whole idea. */
  moreActions: IdeaAction[];
}

export default function IdeaMenu(props: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        icon="more"
        label={t('grid.menu.open')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={props.idea.title} onClose={close}>
        <Rows {...props} onChosen={close} />
      </Sheet>
    </>
  );
}

function Rows({
  idea,
  tryEdit,
  moreActions,
  onChosen,
}: Props & { onChosen: () => void }) {
  const { t } = useTranslation();
  const count = countOutOfScale(idea);
  const actions: IdeaAction[] = [
    ...moreActions,
    {
      icon: 'octaveUp',
      label: t('grid.menu.octaveUp'),
      onPress: () => tryEdit(current => transpose(current, OCTAVE)),
    },
    {
      icon: 'octaveDown',
      label: t('grid.menu.octaveDown'),
      onPress: () => tryEdit(current => transpose(current, -OCTAVE)),
    },
    {
      icon: 'snap',
      label: t('grid.menu.snap'),
      detail:
        count > 0
          ? t('grid.menu.outOfScale', { count })
          : t('grid.menu.allInScale'),
      disabled: count === 0,
      onPress: () => tryEdit(snapToScale),
    },
  ];

  return (
    <View style={styles.rows}>
      {actions.map(action => (
        <Row
          key={action.icon}
          {...action}
          trailing={null}
          onPress={() => {
            onChosen();
            action.onPress();
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACE.gap },
});
