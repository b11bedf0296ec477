/** Every route and its params. Params carry ids, never records. */
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MemoTarget } from '../data/records';

export type TabRoutes = {
  Home: undefined;
  Practice: undefined;
  Textbook: undefined;
  Review: { segment: 'due' | 'mistakes' } | undefined;
  Me: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Session: undefined;
  Summary: { sessionId: number };
  Explanation: { questionId: string; attemptId?: number };
  Citation: { citation: string };
  Quick: undefined;
  Bookmarks: undefined;
  Unit: { unitId: string; query?: string };
  MemoBook: undefined;
  MemoEditor: MemoTarget;
  MockList: undefined;
  Mock: undefined;
  MockResult: { sessionId: number };
  MockGrading: { sessionId: number };
  Plan: undefined;
  Analysis: undefined;
  Goal: undefined;
  Backup: undefined;
  Recovery: undefined;
  Paywall: { reason: 'quota' | 'mock' } | undefined;
  Document: { name: 'terms' | 'privacy' | 'content' | 'seller' };
  Licences: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
