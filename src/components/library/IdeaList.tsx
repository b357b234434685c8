import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { useSketchbook } from '../../context/SketchbookContext';
import type { Idea } from '../../ideas/idea';
import { searchIdeas } from '../../ideas/search';
import { SPACE } from '../../theme/metrics';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Text from '../Text';
import { useToday } from './dayNames';
import type { IdeaRequest } from './ideaActions';
import IdeaPrompt from './IdeaPrompt';
import IdeaRow from './IdeaRow';
import SearchField from './SearchField';
import UnreadableBanner from './UnreadableBanner';

/** Each row carries gestures, so only the screens nearest the view are mounted. */
const SCREENS_MOUNTED = 5;

export default function IdeaList({ filed }: { filed: Idea[] }) {
  const { t } = useTranslation();
  const { ideas, playback } = useSketchbook();
  const today = useToday();
  const list = useRef<FlatList<Idea>>(null);
  const [query, setQuery] = useState('');
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const [prompt, setPrompt] = useState<IdeaRequest | null>(null);
  const found = useMemo(() => searchIdeas(filed, query), [filed, query]);

  // A card that is out of sight has no Stop button to press.
  useFocusEffect(useCallback(() => () => playback.stop(), [playback]));

  const handleRequest = useCallback(
    (request: IdeaRequest) => {
      Keyboard.dismiss();
      setSwipedId(null);
      if (request.action === 'duplicate') {
        ideas.duplicate(request.idea.id);
        setPrompt(null);
      } else {
        setPrompt(request);
      }
    },
    [ideas],
  );

  function search(typed: string) {
    setQuery(typed);
    setSwipedId(null);
    playback.stop();
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <SearchField query={query} onChange={search} />
      <FlatList
        ref={list}
        data={found}
        renderItem={({ item }) => (
          <IdeaRow
            idea={item}
            today={today}
            swiped={item.id === swipedId}
            setSwipedId={setSwipedId}
            onRequest={handleRequest}
          />
        )}
        ListHeaderComponent={UnreadableBanner}
        ListEmptyComponent={
          <EmptyState
            icon="noMatch"
            title={t('library.noMatch.title')}
            body={t('library.noMatch.body')}
          >
            <Button
              tone="control"
              label={t('library.noMatch.action')}
              onPress={() => search('')}
            />
          </EmptyState>
        }
        ListFooterComponent={
          query === '' ? (
            <Text variant="detail" color="quiet" centered style={styles.hint}>
              {t('library.actionHint')}
            </Text>
          ) : undefined
        }
        windowSize={SCREENS_MOUNTED}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => setSwipedId(null)}
      />
      {prompt && (
        <IdeaPrompt
          request={prompt}
          onRequest={handleRequest}
          onClose={() => setPrompt(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 2 * SPACE.wide, paddingBottom: SPACE.page },
});
