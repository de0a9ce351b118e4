from tangent.http.context import UserContext
from tangent.http.router import Router
from tangent.search import service
from tangent.search.schemas import SearchQuery, SearchResultList

router = Router("search")


@router.get("/search")
def search_catalog(context: UserContext, query: SearchQuery) -> SearchResultList:
    """Search the text that the user's tier may read. `q` is plain text without operators."""
    return service.search_catalog(context, query)
