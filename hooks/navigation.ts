import { router } from 'expo-router';

import { refOf } from '@/lib/domain/ledger';
import type { Skip } from '@/lib/domain/model';

export const goHome = () => router.dismissTo('/');
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
export const openPaywall = () => router.navigate('/paywall');
export const openBlankRecord = () => router.navigate('/record');

export const openRecord = (params: { amount?: number; category?: string; goal?: string }) =>
  router.navigate({ pathname: '/record', params });

export const openSkip = (skip: Skip) =>
  router.navigate({ pathname: '/record', params: refOf(skip) });

// The note is looked up by id: in a URL it would reach the browser's history and the web host.
export function openRecordLike(skip: Skip) {
  const { id, month } = refOf(skip);
  router.navigate({
    pathname: '/record',
    params: { amount: skip.amountYen, category: skip.categoryId, like: id, month },
  });
}

export const openCategory = (id: string) =>
  router.navigate({ pathname: '/category/[id]', params: { id } });
export const openCategoryForm = (id?: string) =>
  router.navigate({ pathname: '/settings/category', params: { id } });
export const openGoal = (id: string) => router.navigate({ pathname: '/goal/[id]', params: { id } });
export const openGoalForm = (id?: string) =>
  router.navigate({ pathname: '/goal-form', params: { id } });

export const openShare = (params: { badge: string } | { goal: string }) =>
  router.navigate({ pathname: '/share', params });

/** Goes to a tab, closing any screens that cover the tabs. */
export const openTab = (tab: '/history' | '/calculator' | '/goals') =>
  router.canDismiss() ? router.dismissTo(tab) : router.navigate(tab);
