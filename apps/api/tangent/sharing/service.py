"""Share links. A link is resolved on each visit, so it stops working when its content does."""

import secrets
from urllib.parse import quote

from sqlalchemy import select

from tangent.catalog.cards import build_card
from tangent.catalog.service import get_published_item
from tangent.errors import NotFoundError
from tangent.http.context import PublicContext, UserContext
from tangent.library.models import Highlight
from tangent.sharing.models import HighlightLink
from tangent.sharing.schemas import SharedContent, SharedPassage, ShareLink, ShareLinkRequest
from tangent.users.models import User

TOKEN_BYTE_COUNT = 16


def create_share_link(context: UserContext, request: ShareLinkRequest) -> ShareLink:
    item = get_published_item(context.session, request.item_id)
    token = item.id
    if request.highlight_id:
        token = _get_or_create_highlight_token(context, item.id, str(request.highlight_id))
    return ShareLink(token=token, url=context.base_url + build_share_path(token))


def build_share_path(token: str) -> str:
    """The path is the same on this server and in the app."""
    return f"/shared/{quote(token, safe='')}"


def resolve_share_link(context: PublicContext, token: str) -> SharedContent:
    """Raise the same `ItemUnavailableError` for an unknown token and for removed content."""
    highlight = context.session.scalar(
        select(Highlight)
        .join(HighlightLink)
        .join(User, User.id == Highlight.user_id)
        .where(
            HighlightLink.token == token, Highlight.deleted.is_(False), User.deleted_at.is_(None)
        )
    )
    item_id = highlight.item_id if highlight and highlight.item_id else token
    return SharedContent(
        item=build_card(context, get_published_item(context.session, item_id)),
        passage=SharedPassage.model_validate(highlight) if highlight else None,
    )


def _get_or_create_highlight_token(context: UserContext, item_id: str, highlight_id: str) -> str:
    session, user_id = context.session, context.user.id
    highlight = session.get(Highlight, (user_id, highlight_id))
    if highlight is None or highlight.deleted or highlight.item_id != item_id:
        raise NotFoundError("highlight_not_found", "This highlight no longer exists.")
    link = session.scalar(
        select(HighlightLink).filter_by(user_id=user_id, highlight_id=highlight_id)
    )
    if link is None:
        token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
        link = HighlightLink(token=token, user_id=user_id, highlight_id=highlight_id)
        session.add(link)
    return link.token
