import { useNavigation } from '@react-navigation/native';
import {
  memo,
  useEffect,
  useRef,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Idea } from '../../ideas/idea';
import { SPACE } from '../../theme/metrics';
import IconButton from '../IconButton';
import IdeaCard from '../IdeaCard';
import { useDayName } from './dayNames';
import { IDEA_ACTIONS, type IdeaAction, type IdeaRequest } from './ideaActions';

interface Props {
  idea: Idea;
  today: number;
  /** One row at a time shows its actions. */
  swiped: boolean;
  setSwipedId: Dispatch<SetStateAction<string | null>>;
  onRequest: (request: IdeaRequest) => void;
}

/** An idea's card, with its actions by swipe, long press and screen reader. */
export default memo(function IdeaRow({
  idea,
  today,
  swiped,
  setSwipedId,
  onRequest,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayName = useDayName(idea.createdAt, today);
  const swipeable = useRef<SwipeableMethods>(null);
  const actions = IDEA_ACTIONS.map(name => ({
    name,
    label: t(`library.action.${name}`),
  }));

  useEffect(() => {
    const row = swipeable.current;
    if (swiped) return () => row?.close();
  }, [swiped]);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.row}
      onSwipeableWillOpen={() => setSwipedId(idea.id)}
      onSwipeableWillClose={() =>
        setSwipedId(id => (id === idea.id ? null : id))
      }
      renderRightActions={() => (
        <View aria-hidden={!swiped} style={styles.actions}>
          {actions.map(({ name, label }) => (
            <IconButton
              key={name}
              icon={name}
              label={label}
              tone={name === 'delete' ? 'coral' : 'control'}
              onPress={() => onRequest({ idea, action: name })}
            />
          ))}
        </View>
      )}
    >
      <IdeaCard
        idea={idea}
        footnote={dayName}
        style={styles.card}
        onPress={() => navigation.navigate('Grid', { ideaId: idea.id })}
        onLongPress={() => onRequest({ idea, action: 'menu' })}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent }) =>
          onRequest({ idea, action: nativeEvent.actionName as IdeaAction })
        }
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: SPACE.gap },
  card: { marginHorizontal: SPACE.page },
  actions: {
    paddingRight: SPACE.page + SPACE.tight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
  },
});
