import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that formats an ISO 8601 time as "Today, 9:38" or with its date. */
export function useStartTimeFormatter(): (startedAt: string) => string {
  const { t, i18n } = useTranslation();
  const formats = useMemo(
    () => ({
      time: new Intl.DateTimeFormat(i18n.language, { hour: 'numeric', minute: '2-digit' }),
      day: new Intl.DateTimeFormat(i18n.language, { month: 'short', day: 'numeric' }),
      dayWithYear: new Intl.DateTimeFormat(i18n.language, {
        year: 'numeric',
        month: 'short',
        day: 'numeric',
      }),
    }),
    [i18n.language],
  );

  function formatDay(date: Date): string {
    const today = new Date();
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
    if (date.toDateString() === today.toDateString()) return t('records.today');
    if (date.toDateString() === yesterday.toDateString()) return t('records.yesterday');
    return (date.getFullYear() === today.getFullYear() ? formats.day : formats.dayWithYear).format(
      date,
    );
  }

  return (startedAt) => {
    const date = new Date(startedAt);
    return t('records.startTime', { day: formatDay(date), time: formats.time.format(date) });
  };
}
