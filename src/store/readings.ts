import type { AppContext } from './appContext';

export function setBookmarked(
  app: AppContext,
  readingId: number,
  isBookmarked: boolean,
): Promise<void> {
  return app.records.updateUndated('bookmark', (bookmarks) => {
    const otherBookmarks = bookmarks.filter((bookmark) => bookmark.readingId !== readingId);
    return isBookmarked ? [...otherBookmarks, { readingId }] : otherBookmarks;
  });
}
