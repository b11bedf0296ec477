import type { ReactElement } from 'react';
import { GlyphButton } from '../../components';
import { toggleBookmark } from '../../store/actions/preferences';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function BookmarkButton({ questionId }: { questionId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const isMarked = useAppSelector(state => state.records.bookmarks.find(questionId) !== undefined);
  return (
    <GlyphButton
      glyph="bookmark"
      label="ブックマーク"
      checked={isMarked}
      onPress={() => dispatch(toggleBookmark(questionId))}
    />
  );
}
