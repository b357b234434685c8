export default {
  notice: {
    unlocked: 'Pro is unlocked. Thank you!',
    purchaseFailed: 'The purchase didn’t go through. Try again.',
    restored: 'Pro is restored.',
    nothingToRestore: 'This store account hasn’t bought Pro.',
    storeUnreachable: 'The store can’t be reached. Try again later.',
    ended: 'The store no longer lists Pro as yours. Your ideas are kept.',
    saveFailed: 'Couldn’t save your Pro status. Free up some space.',
  },
};
