import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSketchbook } from '../../context/SketchbookContext';
import { SPACE } from '../../theme/metrics';
import Dialog from '../Dialog';
import Row from '../Row';
import Sheet from '../Sheet';
import TitleDialog from '../TitleDialog';
import { IDEA_ACTIONS, type IdeaRequest } from './ideaActions';

interface Props {
  request: IdeaRequest;
  onRequest: (request: IdeaRequest) => void;
  onClose: () => void;
}

/** The menu or dialog that a request leads to. */
export default function IdeaPrompt({ request, onRequest, onClose }: Props) {
  const { t } = useTranslation();
  const { ideas, playback } = useSketchbook();
  const { idea } = request;

  function deleteIdea() {
    if (playback.state.getState().ideaId === idea.id) playback.stop();
    ideas.remove(idea.id);
    onClose();
  }

  return (
    <>
      <Sheet
        visible={request.action === 'menu'}
        title={idea.title}
        onClose={onClose}
      >
        <View style={styles.menu}>
          {IDEA_ACTIONS.map(action => (
            <Row
              key={action}
              icon={action}
              label={t(`library.action.${action}`)}
              trailing={null}
              onPress={() => onRequest({ idea, action })}
            />
          ))}
        </View>
      </Sheet>
      <TitleDialog
        visible={request.action === 'rename'}
        heading={t('library.renameHeading')}
        initialTitle={idea.title}
        onSubmit={title => ideas.rename(idea.id, title)}
        onClose={onClose}
      />
      <Dialog
        visible={request.action === 'delete'}
        title={t('library.confirmDelete.title', { title: idea.title })}
        body={t('library.confirmDelete.body')}
        onDismiss={onClose}
        actions={[
          { label: t('common.cancel'), onPress: onClose },
          {
            label: t('library.action.delete'),
            onPress: deleteIdea,
            tone: 'coral',
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Lines the rows' icons up with the sheet's title.
  menu: { marginHorizontal: -SPACE.small },
});
