import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../components/Card';
import BeatLights from '../components/metronome/BeatLights';
import TempoButtons from '../components/metronome/TempoButtons';
import { tempoMarking } from '../components/metronome/tempoMarking';
import Screen from '../components/Screen';
import Segmented from '../components/Segmented';
import TempoControl from '../components/TempoControl';
import { useSketchbook } from '../context/SketchbookContext';
import { useSetting } from '../context/useSetting';
import { METRES, TIME_SIGS } from '../music/beats';
import { SPACE, useSideways } from '../theme/metrics';

const TIME_SIG_CHOICES = TIME_SIGS.map(value => ({ value, label: value }));

export default function MetronomeScreen() {
  const { t } = useTranslation();
  const { metronome } = useSketchbook();
  const sideways = useSideways();
  const [bpm] = useSetting('metronomeBpm');
  const [timeSig] = useSetting('metronomeTimeSig');
  const { accents, pulseBeats } = METRES[timeSig];
  const pulse = pulseBeats === 1 ? 'quarters' : 'dottedQuarters';
  const lights = <BeatLights accents={accents} />;

  return (
    <Screen title={t('common.tab.Metronome')}>
      <View style={[styles.body, sideways && styles.sideBySide]}>
        <Card style={[styles.card, sideways && styles.half]}>
          {!sideways && lights}
          <TempoControl
            bpm={bpm}
            caption={t(`metronome.${pulse}`, { marking: tempoMarking(bpm) })}
            onChange={metronome.setBpm}
          />
        </Card>
        <View style={[styles.controls, sideways && styles.half]}>
          {sideways && lights}
          <Segmented
            label={t('music.timeSig')}
            choices={TIME_SIG_CHOICES}
            value={timeSig}
            onChoose={metronome.setTimeSig}
          />
          <TempoButtons />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: SPACE.gap },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  card: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACE.page + SPACE.tight,
    paddingVertical: SPACE.small,
    gap: SPACE.gap,
  },
  controls: { justifyContent: 'space-between', gap: SPACE.gap },
});
