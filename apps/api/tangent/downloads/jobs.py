from sqlalchemy import or_, select, update

from tangent.billing.models import Entitlement, Tier
from tangent.clock import get_current_time
from tangent.downloads.models import Download, DownloadState
from tangent.downloads.service import VALIDATION_LIFETIME
from tangent.runtime import Runtime


def expire_downloads(runtime: Runtime) -> None:
    """Expire the rows of free users, and rows not validated within `VALIDATION_LIFETIME`."""
    now = get_current_time()
    has_premium = (
        select(Entitlement.user_id)
        .where(
            Entitlement.user_id == Download.user_id,
            Entitlement.tier != Tier.FREE,
            Entitlement.expires_at > now,
        )
        .exists()
    )
    with runtime.open_transaction() as session:
        session.execute(
            update(Download)
            .where(
                Download.state != DownloadState.EXPIRED,
                or_(Download.validated_at <= now - VALIDATION_LIFETIME, ~has_premium),
            )
            .values(state=DownloadState.EXPIRED)
            .execution_options(synchronize_session=False)
        )
