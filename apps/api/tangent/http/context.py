"""The first argument of every route handler. Its class decides who may call the route."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from tangent.billing.access import has_premium_access
from tangent.runtime import Runtime, Services
from tangent.settings import Settings
from tangent.users.models import User


@dataclass
class PublicContext:
    """Anyone may call the route."""

    runtime: Runtime
    session: Session
    now: datetime
    # The origin for absolute links, without a trailing slash.
    base_url: str

    @property
    def settings(self) -> Settings:
        return self.runtime.settings

    @property
    def services(self) -> Services:
        return self.runtime.services


@dataclass
class UserContext(PublicContext):
    """The route needs a valid token."""

    user: User
    auth_session_id: str

    @property
    def has_premium(self) -> bool:
        return has_premium_access(self.user.entitlement, self.now)


class EditorContext(UserContext):
    """The route needs an editor's token."""
