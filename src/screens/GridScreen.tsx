import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import IdeaGrid from '../components/grid/IdeaGrid';
import Screen from '../components/Screen';
import { useSketchbook } from '../context/SketchbookContext';

export default function GridScreen({
  route,
}: StaticScreenProps<{ ideaId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ideas } = useSketchbook();
  const { ideaId } = route.params;
  const idea = useStore(ideas.state, state => state.byId[ideaId]);

  // The key gives each idea its own history, selection and view.
  if (idea) return <IdeaGrid key={ideaId} idea={idea} />;

  return (
    <Screen leave="back">
      <EmptyState
        icon="noMatch"
        title={t('grid.goneTitle')}
        body={t('grid.goneBody')}
      >
        <Button label={t('grid.goBack')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
