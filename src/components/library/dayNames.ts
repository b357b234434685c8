import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSketchbook } from '../../context/SketchbookContext';

const DAY_MS = 24 * 60 * 60 * 1000;

function startOfDay(time = Date.now()): number {
  return new Date(time).setHours(0, 0, 0, 0);
}

/** When today began. It moves on if the user comes back after midnight. */
export function useToday(): number {
  const { device } = useSketchbook();
  const [today, setToday] = useState(startOfDay);
  useFocusEffect(
    useCallback(() => {
      const update = () => setToday(startOfDay());
      update();
      return device.onForeground(update);
    }, [device]),
  );
  return today;
}

/** "Today", "Yesterday", "3 Jan", or for another year "28 Dec 2026". */
export function useDayName(time: number, today: number): string {
  const { t, i18n } = useTranslation();
  // Rounded, since a day on which the clocks change is not 24 hours long.
  const daysAgo = Math.round((today - startOfDay(time)) / DAY_MS);
  if (daysAgo === 0) return t('library.today');
  if (daysAgo === 1) return t('library.yesterday');

  const date = new Date(time);
  const isThisYear = date.getFullYear() === new Date(today).getFullYear();
  return date.toLocaleDateString(i18n.language, {
    day: 'numeric',
    month: 'short',
    ...(!isThisYear && { year: 'numeric' }),
  });
}
