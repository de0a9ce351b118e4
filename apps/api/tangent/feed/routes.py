from tangent.feed import service
from tangent.feed.schemas import FeaturedList, FeedPage, FeedQuery
from tangent.http.context import UserContext
from tangent.http.router import Router

router = Router("feed")


@router.get("/feed")
def get_feed(context: UserContext, query: FeedQuery) -> FeedPage:
    """Return one page of the user's ranked feed."""
    return service.build_feed_page(context, query)


@router.get("/feed/featured")
def list_featured_items(context: UserContext) -> FeaturedList:
    """List the featured items that the user's tier shows, newest first."""
    return service.list_featured_items(context)
