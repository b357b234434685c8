import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import Text from '../Text';
import { signed } from '../signed';

const HZ_FORMAT: Intl.NumberFormatOptions = {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
  useGrouping: false,
};

/** The cents and the frequency. */
export default function Figures() {
  const { t, i18n } = useTranslation();
  const { tuner } = useSketchbook();
  const reading = useStore(tuner.readout);
  const hzFormat = useMemo(
    () => new Intl.NumberFormat(i18n.language, HZ_FORMAT),
    [i18n.language],
  );

  return (
    <View style={styles.row}>
      <Figure
        value={reading && signed(reading.cents)}
        unit={t('tuner.cents')}
      />
      <Figure
        value={reading && hzFormat.format(reading.hz)}
        unit={t('tuner.hz')}
      />
    </View>
  );
}

function Figure({ value, unit }: { value: string | null; unit: string }) {
  return (
    <View
      accessible
      aria-label={value ? `${value} ${unit}` : unit}
      style={styles.figure}
    >
      <Text variant="heading" color={value ? 'text' : 'quiet'} tabular>
        {value ?? '—'}
      </Text>
      <Text variant="detail" color="quiet">
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center' },
});
