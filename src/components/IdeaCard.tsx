import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSketchbook } from '../context/SketchbookContext';
import { useMusicNames } from '../i18n/useMusicNames';
import type { Idea } from '../ideas/idea';
import { SPACE } from '../theme/metrics';
import Card from './Card';
import IconButton from './IconButton';
import MelodyPicture from './MelodyPicture';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'label'> {
  idea: Idea;
  heading?: string;
  /** A third line, such as the date. */
  footnote?: string;
}

/** Without an `onPress`, a tap anywhere on the card plays the idea. */
export default function IdeaCard({
  idea,
  heading = idea.title,
  footnote,
  style,
  ...touchable
}: Props) {
  const { t } = useTranslation();
  const { keyName } = useMusicNames();
  const { playback } = useSketchbook();
  const playing = useStore(playback.state, state => state.ideaId === idea.id);
  const summary = `${keyName(idea)} · ${t('music.bpm', { bpm: idea.bpm })}`;
  const togglePlaying = () => (playing ? playback.stop() : playback.play(idea));

  return (
    <Card style={[styles.card, style]}>
      <Touchable
        label={[heading, summary, footnote].filter(Boolean).join(', ')}
        onPress={togglePlaying}
        style={styles.body}
        {...touchable}
      >
        <MelodyPicture notes={idea.notes} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {heading}
          </Text>
          <Text variant="detail" color="quiet">
            {summary}
          </Text>
          {footnote ? (
            <Text variant="caption" color="quiet">
              {footnote}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <IconButton
        icon={playing ? 'stop' : 'play'}
        tone={playing ? 'green' : 'control'}
        label={`${t(playing ? 'common.stopIdea' : 'common.playIdea')} ${heading}`}
        disabled={idea.notes.length === 0}
        onPress={togglePlaying}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.gap },
  body: {
    flex: 1,
    padding: SPACE.gap,
    paddingRight: SPACE.tight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
  },
  words: { flex: 1 },
});
