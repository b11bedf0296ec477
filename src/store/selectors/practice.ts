/** The lists that practice draws from. */
import { questionIdsOf } from '../../study/lists';
import { selectOffered } from './access';
import { derived, inBank, record } from './base';

/** A question has a card from its first answer. */
export const selectAnsweredIds = derived([record('cards')], cards => new Set(questionIdsOf(cards.all())));

export const selectUnanswered = derived([selectOffered, selectAnsweredIds], (offered, answered) =>
  offered.filter(question => !answered.has(question.id)),
);

/** Newest first. */
export const selectBookmarkedIds = derived([record('bookmarks')], bookmarks =>
  questionIdsOf(inBank(bookmarks.all()).sort((a, b) => b.createdAt - a.createdAt)),
);
