import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Idea } from '../../ideas/idea';
import { setTitle } from '../../ideas/ideaEdits';
import { makeStyles } from '../../theme/makeStyles';
import { SPACE, TOUCH_SIZE, useSideways } from '../../theme/metrics';
import Screen from '../Screen';
import Text from '../Text';
import TitleDialog from '../TitleDialog';
import Touchable from '../Touchable';
import ActionRow from './ActionRow';
import IdeaChips from './IdeaChips';
import IdeaMenu, { afterMenuCloses } from './IdeaMenu';
import RollArea from './RollArea';
import TransportButtons from './TransportButtons';
import UndoButtons from './UndoButtons';
import UnsureHint from './UnsureHint';
import { useEditing } from './useEditing';
import { useIdeaActions, type IdeaAction } from './useIdeaActions';
import { useSelection } from './useSelection';
import { useTransport } from './useTransport';

/** Sideways, the chips join the header and the bottom row moves into the menu. */
export default function IdeaGrid({ idea }: { idea: Idea }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sideways = useSideways();
  const insets = useSafeAreaInsets();
  const { editor, tryEdit } = useEditing(idea.id);
  const selection = useSelection(idea, editor, tryEdit);
  const transport = useTransport(idea);
  const [naming, setNaming] = useState<'rename' | 'saveToLibrary' | null>(null);
  const rename = () => setNaming('rename');
  const actions = useIdeaActions(idea, () => setNaming('saveToLibrary'));

  function submitTitle(title: string) {
    if (naming === 'rename') tryEdit(current => setTitle(current, title));
    else editor.fileInLibrary(title);
  }

  const menuActions: IdeaAction[] = [
    ...(sideways ? actions.map(afterMenuCloses) : []),
    { icon: 'rename', label: t('grid.rename'), onPress: rename },
    { icon: 'plus', label: t('grid.note.add'), onPress: selection.addNext },
  ];
  const chips = <IdeaChips idea={idea} tryEdit={tryEdit} />;
  const transportButtons = (
    <TransportButtons transport={transport} hasNotes={idea.notes.length > 0} />
  );

  return (
    <Screen
      bare
      leave="back"
      title={
        <Touchable
          label={idea.title}
          accessibilityHint={t('grid.rename')}
          onPress={rename}
          style={styles.title}
        >
          <Text variant="subheading" numberOfLines={1}>
            {idea.title}
          </Text>
        </Touchable>
      }
      actions={
        <>
          {sideways && <View style={styles.headerChips}>{chips}</View>}
          <UndoButtons editor={editor} />
          <IdeaMenu idea={idea} tryEdit={tryEdit} moreActions={menuActions} />
        </>
      }
    >
      {!sideways && chips}
      <UnsureHint idea={idea} />
      <View style={styles.middle}>
        <RollArea idea={idea} selection={selection} transport={transport} />
        {sideways && transportButtons}
      </View>
      <View
        style={[!sideways && styles.panel, { paddingBottom: insets.bottom }]}
      >
        {!sideways && transportButtons}
        {!sideways && <ActionRow actions={actions} />}
      </View>
      {naming && (
        <TitleDialog
          visible
          heading={t(`grid.${naming}`)}
          initialTitle={idea.title}
          onSubmit={submitTitle}
          onClose={() => setNaming(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(palette => ({
  title: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  headerChips: { maxWidth: '52%' },
  middle: { flex: 1, flexDirection: 'row' },
  panel: {
    paddingTop: SPACE.gap,
    borderTopWidth: 1,
    borderColor: palette.control,
    backgroundColor: palette.card,
  },
}));
