"""Accounts and profiles."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from tangent.assistant.quota import get_quota_status
from tangent.billing.access import has_premium_access
from tangent.billing.models import Entitlement
from tangent.billing.schemas import build_entitlement_status
from tangent.http.context import PublicContext
from tangent.users.models import User
from tangent.users.schemas import MAX_DISPLAY_NAME_LENGTH, Profile, ProfileUpdate


def find_user(session: Session, email: str) -> User | None:
    """`email` is normalized, as `EmailAddress` does."""
    return session.scalar(select(User).where(User.auth_id == email))


def get_or_create_user(session: Session, email: str, now: datetime) -> User:
    user = find_user(session, email)
    if user is None:
        user = User(
            auth_id=email,
            display_name=email.partition("@")[0][:MAX_DISPLAY_NAME_LENGTH],
            created_at=now,
            entitlement=Entitlement(updated_at=now),
        )
        session.add(user)
        session.flush()
    return user


def update_profile(user: User, update: ProfileUpdate) -> None:
    if update.display_name is not None:
        user.display_name = update.display_name
    if update.interests is not None:
        user.interests = update.interests


def build_profile(context: PublicContext, user: User) -> Profile:
    has_premium = has_premium_access(user.entitlement, context.now)
    return Profile(
        id=user.id,
        email=user.auth_id,
        display_name=user.display_name,
        interests=user.interests,
        role=user.role,
        created_at=user.created_at,
        entitlement=build_entitlement_status(user.entitlement, context.now),
        quota=get_quota_status(context.session, user.id, context.now, has_premium=has_premium),
        early_access_features=context.settings.early_access_features if has_premium else [],
        premium_early_access_features=context.settings.early_access_features,
    )
