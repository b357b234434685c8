import capture from './en/capture';
import common from './en/common';
import grid from './en/grid';
import library from './en/library';
import metronome from './en/metronome';
import music from './en/music';
import play from './en/play';
import pro from './en/pro';
import settings from './en/settings';
import tuner from './en/tuner';
import usb from './en/usb';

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
