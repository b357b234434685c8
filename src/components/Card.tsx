import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS } from '../theme/metrics';

export default function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = makeStyles(palette => ({
  card: {
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
}));
