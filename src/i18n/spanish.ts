import capture from './es/capture';
import common from './es/common';
import grid from './es/grid';
import library from './es/library';
import metronome from './es/metronome';
import music from './es/music';
import play from './es/play';
import pro from './es/pro';
import settings from './es/settings';
import tuner from './es/tuner';
import usb from './es/usb';

export default {
  capture,
  common,
  grid,
  library,
  metronome,
  music,
  play,
  pro,
  settings,
  tuner,
  usb,
};
