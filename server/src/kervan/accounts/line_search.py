from sqlalchemy import ColumnElement, and_, func, or_, true

from kervan.common.searched_amounts import build_amount_match
from kervan.common.text import fold_for_search
from kervan.ledger.models import Posting


def build_line_match(text: str) -> ColumnElement[bool]:
    """Match postings that contain every word of `text`, or whose amount matches `text`."""
    # INSTR has no wildcards, so `%` and `_` match only themselves.
    words = [func.instr(Posting.search_text, word) > 0 for word in fold_for_search(text).split()]
    return or_(and_(true(), *words), build_amount_match(func.abs(Posting.amount), text))
