import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import IdeaCard from '../IdeaCard';

export default function CurrentSketch() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ideas } = useSketchbook();
  const sketch = useStore(ideas.state, ({ byId, sketchId }) =>
    sketchId ? byId[sketchId] : null,
  );
  if (!sketch) return null;

  return (
    <IdeaCard
      idea={sketch}
      heading={t('capture.currentSketch')}
      onPress={() => navigation.navigate('Grid', { ideaId: sketch.id })}
    />
  );
}
