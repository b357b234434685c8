import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { TYPE } from '../../theme/typography';
import Icon from '../Icon';
import IconButton from '../IconButton';

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export default function SearchField({ query, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={t('library.search')}
        placeholder={t('library.search')}
        placeholderTextColor={palette.quiet}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        disableFullscreenUI
        maxFontSizeMultiplier={1.6}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" color="quiet" size={20} />
      </View>
      {query !== '' && (
        <IconButton
          icon="close"
          color="quiet"
          label={t('library.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  field: {
    marginHorizontal: SPACE.page,
    marginBottom: SPACE.gap,
    borderRadius: RADIUS.round,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palette.control,
  },
  // The icon lies over the input, so that a tap on it starts a search too.
  icon: { position: 'absolute', left: SPACE.page, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingLeft: TOUCH_SIZE,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
  },
}));
