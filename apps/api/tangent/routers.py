"""Every feature's routes."""

from tangent.activity.routes import router as activity_router
from tangent.assistant.routes import router as assistant_router
from tangent.auth.routes import router as auth_router
from tangent.billing.routes import router as billing_router
from tangent.catalog.routes import router as catalog_router
from tangent.downloads.routes import router as downloads_router
from tangent.editor.routes import router as editor_router
from tangent.events.routes import router as events_router
from tangent.export.routes import router as export_router
from tangent.feed.routes import router as feed_router
from tangent.library.routes import router as library_router
from tangent.review.routes import router as review_router
from tangent.search.routes import router as search_router
from tangent.sharing.routes import router as sharing_router
from tangent.sources.routes import router as sources_router
from tangent.system import router as system_router
from tangent.users.routes import router as users_router

ROUTERS = [
    activity_router,
    assistant_router,
    auth_router,
    billing_router,
    catalog_router,
    downloads_router,
    editor_router,
    events_router,
    export_router,
    feed_router,
    library_router,
    review_router,
    search_router,
    sharing_router,
    sources_router,
    system_router,
    users_router,
]
