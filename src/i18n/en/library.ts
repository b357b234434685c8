export default {
  notice: {
    saveFailed: 'Couldn’t save. Free up some space before you close Zunzun.',
    sketchUnreadable: 'Couldn’t open your sketch. It is still on this phone.',
    filed: 'Saved to the Library.',
    earlierSketchFiled: 'Your earlier sketch moved to the Library.',
    filedOnUpgrade: 'Pro is unlocked. Your sketch is in the Library.',
    duplicated: 'Copy added to the top of the Library.',
    deleted: 'Idea deleted.',
  },
};
