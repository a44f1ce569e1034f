import type { CalendarDate } from '@allone/domain/calendar';
import { router } from 'expo-router';

export function openDay(userId: string, date: CalendarDate) {
  router.push({ pathname: '/attendance/day', params: { userId, date } });
}
