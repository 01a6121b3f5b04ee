import { useState } from 'react';

import { findIncompleteIndex, isItemComplete, type SessionItem } from '../../domain/sessionItems';

export interface ActiveItem {
  /** -1 when every item is complete and none is pinned. */
  index: number;
  /** Keeps the item active even if it is complete. */
  pinAt: (index: number) => void;
  /** Keeps the item active until it is complete, then advances. */
  resumeAt: (index: number) => void;
}

function findLatestLoggedIndex(items: readonly SessionItem[]): number {
  const latestTimes = items.map(({ setLogs }) =>
    Math.max(0, ...setLogs.map(({ loggedAt }) => loggedAt)),
  );
  return latestTimes.indexOf(Math.max(...latestTimes));
}

function listIncompleteIds(items: readonly SessionItem[]): string[] {
  return items.filter((item) => !isItemComplete(item)).map(({ target }) => target.exerciseId);
}

/** An exercise that gains sets to do, as when it is added or swapped in, becomes active. */
export function useActiveItem(items: readonly SessionItem[]): ActiveItem {
  const [cursor, setCursor] = useState(() => ({
    index: findLatestLoggedIndex(items),
    isPinned: false,
  }));
  const incompleteIds = listIncompleteIds(items);
  const [previousIds, setPreviousIds] = useState(incompleteIds);
  if (incompleteIds.join() !== previousIds.join()) {
    setPreviousIds(incompleteIds);
    const newId = incompleteIds.find((id) => !previousIds.includes(id));
    const index = items.findIndex(({ target }) => target.exerciseId === newId);
    if (index >= 0) setCursor({ index, isPinned: false });
  }

  const isPinned = cursor.isPinned && cursor.index < items.length;
  return {
    index: isPinned ? cursor.index : findIncompleteIndex(items, cursor.index),
    pinAt: (index) => setCursor({ index, isPinned: true }),
    resumeAt(index) {
      // Every logged set calls this, and an equal cursor would cause a redundant render.
      if (index !== cursor.index || cursor.isPinned) setCursor({ index, isPinned: false });
    },
  };
}
