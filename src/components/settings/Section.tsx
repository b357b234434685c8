import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import Card from '../Card';
import Text from '../Text';

interface Props {
  title: string;
  children: ReactNode;
}

export default function Section({ title, children }: Props) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="quiet" style={styles.title}>
        {title}
      </Text>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.small },
  title: { paddingHorizontal: SPACE.small },
  card: { paddingVertical: SPACE.tight },
});
