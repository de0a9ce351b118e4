from flask import send_file
from werkzeug import Response

from tangent.http.context import PublicContext, UserContext
from tangent.http.router import Router
from tangent.sharing import page, service
from tangent.sharing.schemas import SharedContent, ShareLink, ShareLinkRequest

LOGO_CACHE_SEC = 24 * 60 * 60

router = Router("sharing")


@router.post("/share-links")
def create_share_link(context: UserContext, body: ShareLinkRequest) -> ShareLink:
    """Return the link of an item or a highlight. Sharing again returns the same link."""
    return service.create_share_link(context, body)


@router.get("/share-links/<token>")
def resolve_share_link(context: UserContext, token: str) -> SharedContent:
    """Return the item and the passage that a link opens."""
    return service.resolve_share_link(context, token)


@router.get("/shared/<token>", media_type="text/html")
def get_share_page(context: PublicContext, token: str) -> Response:
    """Serve a link's public page, with preview tags."""
    return page.render_share_page(context, token)


@router.get(page.LOGO_ROUTE, media_type="image/png")
def get_logo(context: PublicContext) -> Response:
    """Serve the logo, which is the preview image of an item without a cover."""
    return send_file(page.LOGO_FILE, max_age=LOGO_CACHE_SEC)
