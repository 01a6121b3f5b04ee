import { createContext, use } from 'react';

import type { AppContext } from '../store/appContext';

export const CurrentAppContext = createContext<AppContext | null>(null);

export function useApp(): AppContext {
  const app = use(CurrentAppContext);
  if (!app) throw new Error('useApp requires an AppProvider');
  return app;
}
