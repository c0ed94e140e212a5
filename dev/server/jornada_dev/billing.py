"""A stand-in for an app store's verification service. `dev/app/fakeBilling.ts` issues its receipts."""

from datetime import timedelta
from uuid import UUID

from jornada.database import get_current_time
from jornada.services import VerifiedPurchase

VALID_RECEIPT_PREFIX = "test-store:"
SUBSCRIPTION_PERIOD = timedelta(days=30)


class FakePurchaseVerifier:
    def verify_purchase(self, workspace_id: UUID, receipt: str) -> VerifiedPurchase | None:
        if not receipt.startswith(VALID_RECEIPT_PREFIX):
            return None
        return VerifiedPurchase(purchase_id=receipt, expires_at=get_current_time() + SUBSCRIPTION_PERIOD)
