import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { chipKey, type RepeatChip } from '@/lib/domain/chips';
import type { Day, Month } from '@/lib/domain/days';
import { refOf } from '@/lib/domain/ledger';
import type { Skip } from '@/lib/domain/model';

import { escapeParam } from './useRouteParams';

/** Ids from a backup can be any text, so every parameter is escaped for the router. */
const escaped = <Params extends Record<string, string | number | undefined>>(params: Params) =>
  Object.fromEntries(
    Object.entries(params).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, escapeParam(String(value))]],
    ),
  ) as Record<keyof Params, string>;

export const goHome = () => router.dismissTo('/');
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
export const openPaywall = () => router.navigate('/paywall');
export const openBackup = () => router.navigate('/settings/backup');
export const openBlankRecord = () => router.navigate('/record');

export function openRecord(params: {
  amount?: number;
  category?: string;
  goal?: string;
  day?: Day;
}) {
  // The page stays under the sheet, and so would the keyboard of its field, over the pad.
  Keyboard.dismiss();
  router.navigate({ pathname: '/record', params: escaped(params) });
}

export const openSkip = (skip: Skip) =>
  router.navigate({ pathname: '/record', params: escaped(refOf(skip)) });

/**
 * Opens the sheet to record something like a chip, or to edit the chip itself. The note is looked
 * up by key: in a URL it would reach the browser's history and the web host.
 */
export const openChip = (chip: RepeatChip, as: 'like' | 'chip') =>
  router.navigate({ pathname: '/record', params: escaped({ [as]: chipKey(chip) }) });

export const openHeldItem = (params: { id?: string; amount?: number }) =>
  router.navigate({ pathname: '/later', params: escaped(params) });

export const openCategory = (id: string, month?: Month) =>
  router.navigate({ pathname: '/category/[id]', params: escaped({ id, month }) });
export const openCategoryForm = (id?: string) =>
  router.navigate({ pathname: '/settings/category', params: escaped({ id }) });
export const openCategoryMonth = (category: string, month: Month) =>
  router.navigate({ pathname: '/records', params: escaped({ category, month }) });

export const openGoal = (id: string) =>
  router.navigate({ pathname: '/goal/[id]', params: escaped({ id }) });
export const openGoalForm = (id?: string) =>
  router.navigate({ pathname: '/goal-form', params: escaped({ id }) });

export const openShare = (params: { badge: string } | { goal: string }) =>
  router.navigate({ pathname: '/share', params: escaped(params) });
export const replaceWithShare = (skip: Skip) =>
  router.replace({ pathname: '/share', params: escaped(refOf(skip)) });

/** Goes to a tab, closing any screens that cover the tabs. */
export const openTab = (tab: '/history' | '/calculator') =>
  router.canDismiss() ? router.dismissTo(tab) : router.navigate(tab);
