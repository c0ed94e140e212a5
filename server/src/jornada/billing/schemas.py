from typing import Annotated

from pydantic import StringConstraints

from jornada.schema_types import WITHOUT_NUL, Schema


class PurchaseReceipt(Schema):
    receipt: Annotated[str, StringConstraints(min_length=1, max_length=100_000, pattern=WITHOUT_NUL)]
