"""Public routes about the server itself."""

from typing import Literal
from urllib.parse import urljoin

from sqlalchemy import select

from tangent.http.context import PublicContext
from tangent.http.router import Router
from tangent.http.schemas import Schema
from tangent.users.models import User

router = Router("system")


class Health(Schema):
    status: Literal["ok"] = "ok"


class AppConfig(Schema):
    terms_url: str
    privacy_url: str


@router.get("/health")
def get_health(context: PublicContext) -> Health:
    """Answer 200 when the migrated database answers."""
    context.session.execute(select(User.id).limit(1)).all()
    return Health()


@router.get("/config")
def get_config(context: PublicContext) -> AppConfig:
    """Return the operator's settings that the app needs before sign-in."""
    return AppConfig(
        terms_url=urljoin(context.base_url, context.settings.terms_url),
        privacy_url=urljoin(context.base_url, context.settings.privacy_url),
    )
