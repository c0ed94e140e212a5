from uuid import UUID

from jornada.services import VerifiedPurchase


class FakePurchaseVerifier:
    def verify_purchase(self, workspace_id: UUID, receipt: str) -> VerifiedPurchase | None:
        return None
